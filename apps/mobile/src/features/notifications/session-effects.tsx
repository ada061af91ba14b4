import { useEffect, type ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services';
import { useCurrentUser } from '../auth/current-user';
import { useMeetingTypesQuery } from '../meeting-types/queries';
import { useMembershipSync } from '../organizations/use-membership-sync';
import { useClockSync } from '../settings/use-clock-sync';
import { usePushPermissionRequest } from './push-permission';
import { usePushListeners } from './use-push-listeners';
import { usePushRegistration } from './use-push-registration';

function useMonitoredUser(): void {
  const { setMonitoredUserId } = useDeviceServices();
  const { id } = useCurrentUser();
  useEffect(() => {
    setMonitoredUserId(id);
    return () => setMonitoredUserId(null);
  }, [id, setMonitoredUserId]);
}

/** Mounted for as long as a user is signed in, inside the navigator. */
export function SessionEffects(): ReactNode {
  const hasMeetingType = Boolean(useMeetingTypesQuery().data?.items.length);
  useMonitoredUser();
  useMembershipSync();
  useClockSync();
  usePushPermissionRequest(hasMeetingType);
  usePushRegistration();
  usePushListeners();
  return null;
}
