import { endpoints, type User } from '@repo/contracts';
import { useApi } from '../../api/api-context';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { buildQueryKey } from '../../api/use-api-query';
import { showToast } from '../../ui/toast';
import { useRegisterPushToken } from '../notifications/use-push-registration';
import { useEndLocalSession } from './use-sign-out';

export const CURRENT_USER_KEY = buildQueryKey('currentUser', endpoints.getCurrentUser, {});

/** Returns a function that changes the cached current user without waiting for a refetch. */
export function useSetCurrentUser(): (getChanges: (user: User) => Partial<User>) => void {
  const { queryClient } = useApi();
  return (getChanges) =>
    queryClient.setQueryData<User>(CURRENT_USER_KEY, (user) => user && { ...user, ...getChanges(user) });
}

export function useUpdateProfileMutation(): ApiMutation<typeof endpoints.updateProfile> {
  const setCurrentUser = useSetCurrentUser();
  return useApiMutation(endpoints.updateProfile, {
    onSuccess: (user) => setCurrentUser(() => user),
    invalidates: ['currentUser', 'meetingTypes', 'organization', 'bookings'],
  });
}

export function useUpdateNotificationSettingsMutation(): ApiMutation<typeof endpoints.updateNotificationSettings> {
  const setCurrentUser = useSetCurrentUser();
  return useApiMutation(endpoints.updateNotificationSettings, {
    // Applies only `body`, because the response may predate a concurrent change of another setting.
    onSuccess: (_user, { body }) =>
      setCurrentUser((user) => ({ notificationSettings: { ...user.notificationSettings, ...body } })),
    invalidates: ['currentUser'],
  });
}

export function useChangePasswordMutation(): ApiMutation<typeof endpoints.changePassword> {
  const setCurrentUser = useSetCurrentUser();
  return useApiMutation(endpoints.changePassword, {
    onSuccess(user) {
      setCurrentUser(() => user);
      showToast({ title: 'Password saved' });
    },
  });
}

/** A reset ends every server session, so this device continues in the session that the response starts. */
export function useResetPasswordMutation(): ApiMutation<typeof endpoints.resetPassword> {
  const { sessionStore } = useApi();
  const registerPushToken = useRegisterPushToken();
  return useApiMutation(endpoints.resetPassword, {
    async onSuccess(tokens) {
      const session = sessionStore.getSession();
      await (session ? sessionStore.replaceTokens(session.id, tokens) : sessionStore.startSession(tokens));
      // `usePushRegistration` retries a failure on the next resume.
      registerPushToken().catch(() => undefined);
      showToast({ title: 'Password saved' });
    },
  });
}

export function useDeleteAccountMutation(): ApiMutation<typeof endpoints.deleteAccount> {
  const endLocalSession = useEndLocalSession();
  return useApiMutation(endpoints.deleteAccount, {
    async onSuccess({ isComplete }) {
      await endLocalSession();
      showToast({
        title: 'Account deleted',
        message: isComplete ? undefined : 'The rest of your data will be gone in a few minutes.',
      });
    },
  });
}
