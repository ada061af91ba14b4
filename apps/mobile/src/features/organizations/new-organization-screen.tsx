import { endpoints, organizationInputSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useOrganizationMutation } from './queries';

export function NewOrganizationScreen(): ReactNode {
  const createOrganization = useOrganizationMutation(endpoints.createOrganization);
  const form = useSchemaForm({
    schema: organizationInputSchema,
    defaultValues: { name: '' },
    onSubmit: (body) => createOrganization.mutateAsync({ body }),
  });

  return (
    <FormScreen title="New organization" submitLabel="Create" form={form}>
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        placeholder="Your company or team"
        hint="You’ll be its owner. The meetings and clients you already have stay private."
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
