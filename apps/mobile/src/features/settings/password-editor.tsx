import { LIMITS, passwordChangeSchema } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { Text } from '../../ui/text';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useCurrentUser } from '../auth/current-user';
import { useChangePasswordMutation } from './queries';

export function PasswordEditor(): ReactNode {
  // The initial value keeps the form unchanged while it closes after the first password is set.
  const [hasPassword] = useState(useCurrentUser().hasPassword);
  const changePassword = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: (body) => changePassword.mutateAsync({ body }),
  });
  const fieldProps = { control: form.control, secureTextEntry: true, autoCapitalize: 'none' } as const;

  return (
    <FormScreen title={hasPassword ? 'Change password' : 'Set a password'} form={form}>
      <Text color="textMuted">
        Saving signs you out on your other phones. You can always sign in with an emailed code too.
      </Text>
      {hasPassword && (
        <FormTextField
          {...fieldProps}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out and reset it by email."
          autoFocus
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="newPassword"
        label="New password"
        hint={`At least ${LIMITS.minPasswordLength} characters.`}
        autoFocus={!hasPassword}
        autoComplete="new-password"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
