import { endpoints } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { hasErrorCode } from '../../api/request-error';
import { useDeviceServices } from '../../device/device-services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { TimeZoneRow } from '../../ui/time-zone-row';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AuthScreen } from './auth-screen';
import { ExpiredLink } from './expired-link';
import { NEW_PASSWORD_INPUT_PROPS } from './input-props';
import { useSignInMutation } from './queries';

export function CreateProfileScreen({ verificationToken }: { verificationToken: string }): ReactNode {
  const { timeZone } = useDeviceServices().getLocale();
  const signUp = useSignInMutation(endpoints.signUp);
  const form = useSchemaForm({
    schema: endpoints.signUp.body,
    defaultValues: { verificationToken, displayName: '', timeZone, password: '' },
    onSubmit: (body) => signUp.mutateAsync({ body }),
  });

  if (hasErrorCode(signUp.error, 'link_expired')) return <ExpiredLink />;
  return (
    <AuthScreen
      title="Set up your profile"
      subtitle="People see your name when they book with you."
      error={signUp.error}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field }) => (
          <Card>
            <TimeZoneRow value={field.value} onChange={field.onChange} />
          </Card>
        )}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT_PROPS}
        label="Password (optional)"
        hint="Without one, you sign in with an emailed code."
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button label="Create account" isLoading={form.formState.isSubmitting} onPress={form.submit} />
    </AuthScreen>
  );
}
