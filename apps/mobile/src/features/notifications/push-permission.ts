import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceServices, type PermissionStatus } from '../../device/device-services';

const PERMISSION_KEY = ['pushPermission'];

/** Read again on each return to the foreground, because the permission changes in the system settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();

  // Android reports `undetermined` after a first denial. Keeping `denied` shows the banner instead of asking again.
  async function readPermission(): Promise<PermissionStatus> {
    const status = await push.getPermission();
    return status === 'undetermined' ? (queryClient.getQueryData(PERMISSION_KEY) ?? status) : status;
  }

  return useQuery({ queryKey: PERMISSION_KEY, queryFn: readPermission, networkMode: 'always', staleTime: 0 }).data;
}

/** Shows the system's permission dialog once `isNeeded` is true, unless the user has already answered it. */
export function usePushPermissionRequest(isNeeded: boolean): void {
  const { push, reportError } = useDeviceServices();
  const queryClient = useQueryClient();
  const shouldRequest = usePushPermission() === 'undetermined' && isNeeded;
  useEffect(() => {
    async function requestPermission(): Promise<void> {
      const status = await push.requestPermission();
      // A read that started before the answer would overwrite it.
      await queryClient.cancelQueries({ queryKey: PERMISSION_KEY });
      queryClient.setQueryData(PERMISSION_KEY, status);
    }

    if (shouldRequest) requestPermission().catch(reportError);
  }, [shouldRequest, push, queryClient, reportError]);
}
