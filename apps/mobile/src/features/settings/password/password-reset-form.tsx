import { endpoints, newPasswordSchema, verificationCodeSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { getErrorText } from '../../../api/error-texts';
import { hasErrorCode } from '../../../api/request-error';
import { useApiMutation } from '../../../api/use-api-mutation';
import { TextButton } from '../../../ui/button';
import { FormTextField } from '../../../ui/form-fields';
import { FormScreen } from '../../../ui/form-screen';
import { Text } from '../../../ui/text';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useCurrentUser } from '../../auth/current-user';
import { CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../../auth/input-props';
import { useResetPasswordMutation } from '../queries';

/** The props of a button that emails a password reset code. */
export interface CodeRequest {
  isLoading: boolean;
  onPress: () => void;
}

const resetFormSchema = v.object({ code: verificationCodeSchema, password: newPasswordSchema });

/** Replaces a forgotten password with an emailed code, and keeps the user signed in. */
export function PasswordResetForm({ codeRequest }: { codeRequest: CodeRequest }): ReactNode {
  const { email } = useCurrentUser();
  const verifyCode = useApiMutation(endpoints.verifyCode);
  const resetPassword = useResetPasswordMutation();
  const form = useSchemaForm({
    schema: resetFormSchema,
    defaultValues: { code: '', password: '' },
    async onSubmit({ code, password }) {
      // A code works once, so a retry after a failed reset reuses its result.
      const result =
        verifyCode.data ?? (await verifyCode.mutateAsync({ body: { email, code } }, { onError: showCodeError }));
      if (result.status !== 'password_required') throw new Error(`unexpected verification status=${result.status}`);
      await resetPassword.mutateAsync({ body: { verificationToken: result.verificationToken, password } });
    },
  });

  function showCodeError(error: Error): void {
    if (hasErrorCode(error, 'invalid_code')) form.setError('code', { message: getErrorText(error).message });
  }

  return (
    <FormScreen title="Reset password" form={form}>
      <Text color="textMuted">We sent a code to {email}. Saving signs you out on your other phones.</Text>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        labelAction={<TextButton label="Send a new code" size="small" {...codeRequest} />}
      />
      <FormTextField {...NEW_PASSWORD_INPUT_PROPS} control={form.control} name="password" enterKeyHint="done" />
    </FormScreen>
  );
}
