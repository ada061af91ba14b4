import { endpoints } from '@repo/contracts';
import { useEffect, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/request-error';
import { Button } from '../../ui/button';
import { AuthScreen } from './auth-screen';
import { ExpiredLink } from './expired-link';
import { useVerifyMutation } from './queries';

export function MagicLinkScreen({ token }: { token: string }): ReactNode {
  const { mutate, error } = useVerifyMutation(endpoints.verifyLink);
  useEffect(() => mutate({ body: { token } }), [mutate, token]);

  if (hasErrorCode(error, 'link_expired', 'validation_failed')) return <ExpiredLink />;
  return (
    <AuthScreen hasLogo title="Signing you in" subtitle="This only takes a moment." error={error}>
      <Button
        label={error ? 'Retry' : 'Checking your link'}
        isLoading={!error}
        onPress={() => mutate({ body: { token } })}
      />
    </AuthScreen>
  );
}
