import { endpoints, passwordChangeSchema } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../../api/use-api-mutation';
import { TextButton } from '../../../ui/button';
import { FormTextField } from '../../../ui/form-fields';
import { FormScreen } from '../../../ui/form-screen';
import { Text } from '../../../ui/text';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useCurrentUser } from '../../auth/current-user';
import { CURRENT_PASSWORD_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../../auth/input-props';
import { useChangePasswordMutation } from '../queries';
import { PasswordResetForm, type CodeRequest } from './password-reset-form';

function PasswordChangeForm({ codeRequest }: { codeRequest: CodeRequest }): ReactNode {
  // The initial value keeps the form unchanged while it closes after the first password is set.
  const [hasPassword] = useState(useCurrentUser().hasPassword);
  const changePassword = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: (body) => changePassword.mutateAsync({ body }),
  });

  return (
    <FormScreen title={hasPassword ? 'Change password' : 'Set a password'} form={form}>
      <Text color="textMuted">
        Saving signs you out on your other phones. You can always sign in with an emailed code too.
      </Text>
      {hasPassword && (
        <FormTextField
          {...CURRENT_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="currentPassword"
          label="Current password"
          labelAction={<TextButton label="Forgot it?" size="small" {...codeRequest} />}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="newPassword"
        autoFocus={!hasPassword}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}

export function PasswordEditor(): ReactNode {
  const { email } = useCurrentUser();
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const { mutate, isPending } = useApiMutation(endpoints.requestVerification, {
    onSuccess: () => setSentCodeCount((count) => count + 1),
  });
  const codeRequest = { isLoading: isPending, onPress: () => mutate({ body: { email, purpose: 'password_reset' } }) };

  if (sentCodeCount === 0) return <PasswordChangeForm codeRequest={codeRequest} />;
  // The key discards the previous code and its verification.
  return <PasswordResetForm key={sentCodeCount} codeRequest={codeRequest} />;
}
