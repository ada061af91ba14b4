import { endpoints } from '@repo/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { EMAIL_INPUT_PROPS } from '../../ui/text-field';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AuthScreen } from './auth-screen';
import { useRequestVerificationMutation } from './queries';

const HEADINGS = {
  sign_up: { title: 'Create an account', subtitle: 'We’ll email you a code to confirm your address.' },
  sign_in: { title: 'Sign in by email', subtitle: 'We’ll email you a link and a code. No password needed.' },
  password_reset: {
    title: 'Reset your password',
    subtitle: 'We’ll email you a code, and then you can choose a new one.',
  },
};

export type EnterEmailParams = { intent: keyof typeof HEADINGS; email: string };

export function EnterEmailScreen({ intent = 'sign_in', email = '' }: Partial<EnterEmailParams>): ReactNode {
  const requestVerification = useRequestVerificationMutation();
  const form = useSchemaForm({
    schema: endpoints.requestVerification.body,
    defaultValues: { email, purpose: intent === 'password_reset' ? intent : 'sign_in' },
    async onSubmit(body) {
      await requestVerification.mutateAsync({ body });
      router.push({ pathname: '/enter-code', params: body });
    },
  });

  return (
    <AuthScreen {...HEADINGS[intent]} error={requestVerification.error}>
      <FormTextField
        control={form.control}
        name="email"
        label="Your email"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button label="Send code" isLoading={form.formState.isSubmitting} onPress={form.submit} />
    </AuthScreen>
  );
}
