import { endpoints, verificationCodeSchema, type VerificationPurpose } from '@repo/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { getErrorText } from '../../api/error-texts';
import { hasErrorCode } from '../../api/request-error';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { FONT_FAMILIES } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AuthScreen } from './auth-screen';
import { CODE_INPUT_PROPS } from './input-props';
import { useRequestVerificationMutation, useVerifyMutation } from './queries';

export type EnterCodeParams = { email: string; purpose: VerificationPurpose };

export function EnterCodeScreen({ email, purpose }: EnterCodeParams): ReactNode {
  const verifyCode = useVerifyMutation(endpoints.verifyCode);
  const requestVerification = useRequestVerificationMutation();
  const form = useSchemaForm({
    schema: endpoints.verifyCode.body,
    defaultValues: { email, code: '' },
    onSubmit: (body) => verifyCode.mutateAsync({ body }, { onError: showCodeError }),
  });

  function showCodeError(error: Error): void {
    if (hasErrorCode(error, 'invalid_code')) form.setError('code', { message: getErrorText(error).message });
    if (hasErrorCode(error, 'rate_limited'))
      form.setError('code', { message: 'Too many wrong codes. Use the button in the email instead.' });
  }

  function changeCode(code: string): void {
    form.setValue('code', code);
    form.clearErrors('code');
    if (v.is(verificationCodeSchema, code)) void form.submit();
  }

  function resendCode(): void {
    requestVerification.mutate(
      { body: { email, purpose } },
      { onSuccess: () => showToast({ title: 'New code sent' }) },
    );
  }

  const verifyError = hasErrorCode(verifyCode.error, 'invalid_code', 'rate_limited') ? null : verifyCode.error;
  return (
    <AuthScreen
      title="Check your email"
      subtitle={`We sent a code to ${email}. Enter it here, or tap the button in the email.`}
      error={requestVerification.error ?? verifyError}
    >
      <FormTextField
        control={form.control}
        name="code"
        {...CODE_INPUT_PROPS}
        onChangeText={changeCode}
        style={styles.code}
      />
      <Button label="Continue" isLoading={form.formState.isSubmitting} onPress={form.submit} />
      <Button label="Send a new code" variant="plain" isLoading={requestVerification.isPending} onPress={resendCode} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.semibold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
