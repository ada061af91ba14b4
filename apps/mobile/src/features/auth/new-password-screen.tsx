import { endpoints } from '@repo/contracts';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/request-error';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AuthScreen } from './auth-screen';
import { ExpiredLink } from './expired-link';
import { NEW_PASSWORD_INPUT_PROPS } from './input-props';
import { useSignInMutation } from './queries';

export function NewPasswordScreen({ verificationToken }: { verificationToken: string }): ReactNode {
  const resetPassword = useSignInMutation(endpoints.resetPassword);
  const form = useSchemaForm({
    schema: endpoints.resetPassword.body,
    defaultValues: { verificationToken, password: '' },
    onSubmit: (body) => resetPassword.mutateAsync({ body }),
  });

  if (hasErrorCode(resetPassword.error, 'link_expired')) return <ExpiredLink />;
  return (
    <AuthScreen
      title="Choose a password"
      subtitle="This signs you out on your other phones."
      error={resetPassword.error}
    >
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT_PROPS}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button label="Save and sign in" isLoading={form.formState.isSubmitting} onPress={form.submit} />
    </AuthScreen>
  );
}
