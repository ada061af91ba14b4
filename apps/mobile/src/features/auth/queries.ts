import { endpoints, type VerificationResult } from '@repo/contracts';
import { router } from 'expo-router';
import { useApi } from '../../api/api-context';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function useCurrentUserQuery(): ApiQuery<typeof endpoints.getCurrentUser> {
  return useApiQuery('currentUser', endpoints.getCurrentUser, {}, { isPersisted: true });
}

type SignInEndpoint = (typeof endpoints)['signInWithPassword' | 'signUp' | 'resetPassword'];
type VerifyEndpoint = (typeof endpoints)['verifyCode' | 'verifyLink'];

/** For the endpoints whose response starts a session. */
export function useSignInMutation<Definition extends SignInEndpoint>(endpoint: Definition): ApiMutation<Definition> {
  const { sessionStore } = useApi();
  return useApiMutation(endpoint, { onSuccess: sessionStore.startSession, hasOwnErrorDisplay: true });
}

export function useRequestVerificationMutation(): ApiMutation<typeof endpoints.requestVerification> {
  return useApiMutation(endpoints.requestVerification, { hasOwnErrorDisplay: true });
}

/** Verifies an email address, then signs in or opens the step that is still needed. */
export function useVerifyMutation<Definition extends VerifyEndpoint>(endpoint: Definition): ApiMutation<Definition> {
  const { sessionStore } = useApi();

  async function continueSignIn(result: VerificationResult): Promise<void> {
    if (result.status === 'signed_in') return sessionStore.startSession(result);
    const pathname = result.status === 'profile_required' ? '/create-profile' : '/new-password';
    router.replace({ pathname, params: { verificationToken: result.verificationToken } });
  }

  return useApiMutation(endpoint, { onSuccess: continueSignIn, hasOwnErrorDisplay: true });
}
