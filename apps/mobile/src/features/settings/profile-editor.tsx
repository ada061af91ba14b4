import { profileFieldsSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Card } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { ListRow } from '../../ui/list-row';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useCurrentUser } from '../auth/current-user';
import { HandleSection } from './handle-section';
import { useUpdateProfileMutation } from './queries';

const profileFormSchema = v.pick(profileFieldsSchema, ['displayName', 'handle']);

export function ProfileEditor(): ReactNode {
  const { displayName, handle, email, profileUrl } = useCurrentUser();
  const updateProfile = useUpdateProfileMutation();
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: { displayName, handle },
    onSubmit: (body) => updateProfile.mutateAsync({ body }),
  });

  return (
    <FormScreen title="Profile" form={form}>
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          variant="row"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <ListRow title="Signed in as" subtitle={email} />
      </Card>
      <HandleSection title="Your booking page" control={form.control} name="handle" profileUrl={profileUrl} />
    </FormScreen>
  );
}
