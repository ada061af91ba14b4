import type { Query, QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi } from '../../api/api-context';
import { hasErrorCode } from '../../api/request-error';
import { subscribeToResume } from '../../api/subscribe-to-resume';
import { useCurrentUser } from '../auth/current-user';

function isOtherThanCurrentUser({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return queryKey[0] !== 'currentUser';
}

/** The offline cache stores only queries that have data, so its next save drops these too. */
function clearCachedRecords(queryClient: QueryClient): void {
  for (const query of queryClient.getQueryCache().findAll({ predicate: isOtherThanCurrentUser })) {
    query.reset();
    // reset() restores `initialData`, which is a copy of a cached record.
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
  void queryClient.refetchQueries({ type: 'active', predicate: isOtherThanCurrentUser });
}

/** Refetches the current user on resume, after a refused query, and, if it is stale, after a successful query. */
function subscribeToServerContact(queryClient: QueryClient): () => void {
  function refetchCurrentUser(filters?: { stale: true }): void {
    void queryClient.refetchQueries({ queryKey: ['currentUser'], ...filters }, { cancelRefetch: false });
  }

  const unsubscribers = [
    subscribeToResume(refetchCurrentUser),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || !isOtherThanCurrentUser(event.query)) return;
      const { action } = event;
      if (action.type === 'success') refetchCurrentUser({ stale: true });
      if (action.type === 'error' && hasErrorCode(action.error, 'not_found', 'forbidden')) refetchCurrentUser();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Clears every cached record when the current user's organization or role changes, since these decide visibility. */
export function useMembershipSync(): void {
  const { queryClient } = useApi();
  const { organization } = useCurrentUser();
  const membershipKey = organization && `${organization.id}/${organization.role}`;
  const cachedMembershipKeyRef = useRef(membershipKey);

  useEffect(() => subscribeToServerContact(queryClient), [queryClient]);

  useEffect(() => {
    if (cachedMembershipKeyRef.current === membershipKey) return;
    cachedMembershipKeyRef.current = membershipKey;
    clearCachedRecords(queryClient);
  }, [membershipKey, queryClient]);
}
