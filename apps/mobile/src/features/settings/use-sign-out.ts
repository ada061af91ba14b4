import { endpoints } from '@repo/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
import { assertOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';

/** Returns a function that removes the session, its offline cache and its push token from the device. */
export function useEndLocalSession(): () => Promise<void> {
  const { sessionStore } = useApi();
  const { push, reportError } = useDeviceServices();
  return () => {
    push.unregisterDevice().catch(reportError);
    return sessionStore.endSession();
  };
}

/** Ends the local session even when the server is unreachable. The server's session then ends on a later resume. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { sendApiRequest, sessionStore, sessionRevoker } = useApi();
  const { reportError } = useDeviceServices();
  const endLocalSession = useEndLocalSession();
  return useMutation({
    async mutationFn() {
      try {
        assertOnline();
        await sendApiRequest(endpoints.signOut, {});
      } catch {
        const session = sessionStore.getSession();
        if (session) await sessionRevoker.enqueueRevocation(session.refreshToken).catch(reportError);
      }
      await endLocalSession();
    },
  });
}
