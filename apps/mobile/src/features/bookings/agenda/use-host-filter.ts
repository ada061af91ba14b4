import { isAdminRole, type Member } from '@repo/contracts';
import { useCallback, useEffect } from 'react';
import { useApi } from '../../../api/api-context';
import { usePersistedValue } from '../../../api/use-persisted-value';
import { useCurrentUser } from '../../auth/current-user';
import { useOrganizationQuery } from '../../organizations/queries';
import { removeOtherHostLists } from '../queries';

const HOST_FILTER_KEY = ['agendaHostFilter'];

interface SavedHostFilter {
  hostId?: string;
}

export interface HostFilter {
  /** Only owners and admins can filter by host. */
  isAvailable: boolean;
  /** Undefined means all hosts. */
  hostId: string | undefined;
  members: Member[];
  setHostId: (hostId: string | undefined) => void;
}

export function useHostFilter(): HostFilter {
  const { queryClient } = useApi();
  const user = useCurrentUser();
  const members = useOrganizationQuery().data?.members;
  const savedHostId = usePersistedValue<SavedHostFilter>(HOST_FILTER_KEY)?.hostId;

  const setHostId = useCallback(
    (hostId: string | undefined) => void queryClient.setQueryData<SavedHostFilter>(HOST_FILTER_KEY, { hostId }),
    [queryClient],
  );

  const isAvailable = isAdminRole(user.organization?.role);
  const hasHostLeft = members?.every(({ id }) => id !== savedHostId) ?? false;
  const hostId = isAvailable && !hasHostLeft ? savedHostId : undefined;
  // Forgets a saved choice that no longer applies.
  useEffect(() => {
    if (hostId !== savedHostId) setHostId(hostId);
  }, [hostId, savedHostId, setHostId]);
  // The next meeting card uses the viewer's own list.
  useEffect(() => removeOtherHostLists(queryClient, [hostId, user.id]), [queryClient, hostId, user.id]);

  return { isAvailable, hostId, members: members ?? [], setHostId };
}
