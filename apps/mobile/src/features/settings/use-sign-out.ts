import { endpoints } from '@repo/contracts';
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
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

/** Ends the local session even when the server is unreachable. The server's session then expires unused. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { sendApiRequest } = useApi();
  const endLocalSession = useEndLocalSession();
  return useMutation({
    async mutationFn() {
      if (onlineManager.isOnline()) await sendApiRequest(endpoints.signOut, {}).catch(() => undefined);
      await endLocalSession();
    },
  });
}
