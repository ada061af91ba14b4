import { endpoints } from '@repo/contracts';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from '../../api/api-context';
import { subscribeToResume } from '../../api/subscribe-to-resume';
import { useDeviceServices } from '../../device/device-services';
import { useCurrentUser } from '../auth/current-user';
import { useSetCurrentUser } from './queries';

/** Saves the device's 12- or 24-hour setting on the server, for emails and pushes. The next resume retries a failure. */
export function useClockSync(): void {
  const { getLocale } = useDeviceServices();
  const { sendApiRequest } = useApi();
  const user = useCurrentUser();
  const setCurrentUser = useSetCurrentUser();

  const saveClockSetting = useEffectEvent(async () => {
    const { uses24HourClock } = getLocale();
    if (uses24HourClock === user.uses24HourClock) return;
    await sendApiRequest(endpoints.updateProfile, { body: { uses24HourClock } });
    setCurrentUser(() => ({ uses24HourClock }));
  });

  useEffect(() => subscribeToResume(() => void saveClockSetting().catch(() => undefined)), []);
}
