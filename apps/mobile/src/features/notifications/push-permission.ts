import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceServices, type PermissionStatus } from '../../device/device-services';

const PERMISSION_KEY = ['pushPermission'];

/** Read again on each return to the foreground, because the permission changes in the system settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useDeviceServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: push.getPermission, networkMode: 'always', staleTime: 0 }).data;
}

/** Shows the system's permission dialog once `isNeeded` is true, unless the user has already answered it. */
export function usePushPermissionRequest(isNeeded: boolean): void {
  const { push, reportError } = useDeviceServices();
  const queryClient = useQueryClient();
  const shouldRequest = usePushPermission() === 'undetermined' && isNeeded;
  useEffect(() => {
    if (!shouldRequest) return;
    push.requestPermission().then(() => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }), reportError);
  }, [shouldRequest, push, queryClient, reportError]);
}
