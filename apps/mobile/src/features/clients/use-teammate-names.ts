import { useMemo } from 'react';
import { useCurrentUser } from '../auth/current-user';
import { useOrganizationQuery } from '../organizations/queries';

/** Maps the id of each member of the organization, except the current user, to their display name. */
export function useTeammateNames(): Map<string, string> {
  const { id: viewerId } = useCurrentUser();
  const members = useOrganizationQuery().data?.members;
  return useMemo(
    () => new Map(members?.filter(({ id }) => id !== viewerId).map(({ id, displayName }) => [id, displayName])),
    [members, viewerId],
  );
}
