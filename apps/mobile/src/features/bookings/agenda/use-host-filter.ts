import { isAdminRole, type Member } from '@repo/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from '../../../api/api-context';
import { useCurrentUser } from '../../auth/current-user';
import { useOrganizationQuery } from '../../organizations/queries';
import { removeHostLists } from '../queries';

/** The choice lives in the offline cache, which belongs to one account and is restored before the first render. */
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
  const savedHostId = useQuery<SavedHostFilter>({
    queryKey: HOST_FILTER_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true },
    gcTime: Infinity,
  }).data?.hostId;

  const setHostId = useCallback(
    (hostId: string | undefined) => {
      if (hostId === savedHostId) return;
      queryClient.setQueryData<SavedHostFilter>(HOST_FILTER_KEY, { hostId });
      // The next meeting card still uses the viewer's own list.
      if (savedHostId && savedHostId !== user.id) removeHostLists(queryClient, savedHostId);
    },
    [queryClient, savedHostId, user.id],
  );

  const isAvailable = isAdminRole(user.organization?.role);
  const hasHostLeft = members?.every(({ id }) => id !== savedHostId) ?? false;
  const hostId = isAvailable && !hasHostLeft ? savedHostId : undefined;
  // Forgets a saved choice that no longer applies.
  useEffect(() => setHostId(hostId), [hostId, setHostId]);

  return { isAvailable, hostId, members: members ?? [], setHostId };
}
