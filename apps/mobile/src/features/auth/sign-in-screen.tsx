import { emailSchema, endpoints } from '@repo/contracts';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { getErrorText } from '../../api/error-texts';
import { hasErrorCode } from '../../api/request-error';
import { Button, TextButton } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EMAIL_INPUT_PROPS } from '../../ui/text-field';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AuthScreen } from './auth-screen';
import type { EnterEmailParams } from './enter-email-screen';
import { CURRENT_PASSWORD_INPUT_PROPS } from './input-props';
import { useRequestVerificationMutation, useSignInMutation } from './queries';

export function SignInScreen(): ReactNode {
  const signIn = useSignInMutation(endpoints.signInWithPassword);
  const requestVerification = useRequestVerificationMutation();
  const form = useSchemaForm({
    schema: endpoints.signInWithPassword.body,
    defaultValues: { email: '', password: '' },
    onSubmit(body) {
      requestVerification.reset();
      return signIn.mutateAsync({ body }, { onError: showCredentialsError });
    },
  });

  function showCredentialsError(error: Error): void {
    if (hasErrorCode(error, 'invalid_credentials')) form.setError('password', { message: getErrorText(error).message });
  }

  function openEmailScreen(intent: EnterEmailParams['intent']): void {
    router.push({ pathname: '/enter-email', params: { intent, email: form.getValues('email') } });
  }

  function requestSignInLink(): void {
    const { success, output: email } = v.safeParse(emailSchema, form.getValues('email'));
    if (!success) return openEmailScreen('sign_in');
    const params = { email, purpose: 'sign_in' } as const;
    requestVerification.mutate({ body: params }, { onSuccess: () => router.push({ pathname: '/enter-code', params }) });
  }

  const signInError = hasErrorCode(signIn.error, 'invalid_credentials') ? null : signIn.error;
  return (
    <AuthScreen
      hasLogo
      title="Welcome back"
      subtitle="Your meetings, clients and team in one place."
      error={requestVerification.error ?? signInError}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        labelAction={<TextButton label="Forgot it?" size="small" onPress={() => openEmailScreen('password_reset')} />}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Column gap="md">
        <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={form.submit} />
        <Button
          label="Email me a sign-in link"
          variant="secondary"
          icon={Mail}
          isLoading={requestVerification.isPending}
          onPress={requestSignInLink}
        />
      </Column>
      <Row gap="xs" isWrapping style={{ justifyContent: 'center' }}>
        <Text color="textMuted">New here?</Text>
        <TextButton label="Create an account" onPress={() => openEmailScreen('sign_up')} />
      </Row>
    </AuthScreen>
  );
}
