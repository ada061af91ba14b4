import { endpoints } from '@repo/contracts';
import { useCallback, useEffect } from 'react';
import { useApi } from '../../api/api-context';
import { subscribeToResume } from '../../api/subscribe-to-resume';
import { useDeviceServices } from '../../device/device-services';
import { usePushPermission } from './push-permission';

/** Returns a function that attaches the push token to the current server session, if the permission is granted. */
export function useRegisterPushToken(): () => Promise<void> {
  const { push } = useDeviceServices();
  const { sendApiRequest } = useApi();
  const isGranted = usePushPermission() === 'granted';
  return useCallback(async () => {
    if (isGranted) await sendApiRequest(endpoints.registerPushToken, { body: { token: await push.getToken() } });
  }, [isGranted, push, sendApiRequest]);
}

/** Registers on each resume, which also retries a failure and replaces a token that the system has rotated. */
export function usePushRegistration(): void {
  const registerPushToken = useRegisterPushToken();
  useEffect(() => subscribeToResume(() => void registerPushToken().catch(() => undefined)), [registerPushToken]);
}
