import { endpoints } from '@repo/contracts';
import { useEffect } from 'react';
import { useApi } from '../../api/api-context';
import { subscribeToResume } from '../../api/subscribe-to-resume';
import { useDeviceServices } from '../../device/device-services';
import { usePushPermission } from './push-permission';

/** Sends the push token to the server once the permission is granted. A failure is silent, and retried on resume. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const { sendApiRequest } = useApi();
  const isGranted = usePushPermission() === 'granted';

  useEffect(() => {
    if (!isGranted) return;
    let isRegistered = false;

    async function registerToken(): Promise<void> {
      if (isRegistered) return;
      await sendApiRequest(endpoints.registerPushToken, { body: { token: await push.getToken() } });
      isRegistered = true;
    }

    return subscribeToResume(() => void registerToken().catch(() => undefined));
  }, [isGranted, push, sendApiRequest]);
}
