import type { User } from '@repo/contracts';
import type { Query, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../../api/api-context';
import { hasErrorCode } from '../../api/request-error';
import { subscribeToResume } from '../../api/subscribe-to-resume';
import { useCurrentUser } from '../auth/current-user';
import { CURRENT_USER_KEY } from '../settings/queries';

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
    void queryClient.refetchQueries({ queryKey: CURRENT_USER_KEY, ...filters }, { cancelRefetch: false });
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

function buildMembershipKey({ organization }: User): string | null {
  return organization && `${organization.id}/${organization.role}`;
}

/** Clears within the cache update, so that no screen renders the new membership with the previous one's records. */
function subscribeToMembershipChange(queryClient: QueryClient, initialUser: User): () => void {
  let cachedMembershipKey = buildMembershipKey(initialUser);

  function clearIfChanged(): void {
    const user = queryClient.getQueryData<User>(CURRENT_USER_KEY);
    if (!user || buildMembershipKey(user) === cachedMembershipKey) return;
    cachedMembershipKey = buildMembershipKey(user);
    clearCachedRecords(queryClient);
  }

  clearIfChanged();
  return queryClient.getQueryCache().subscribe(clearIfChanged);
}

/** Clears every cached record when the current user's organization or role changes, since these decide visibility. */
export function useMembershipSync(): void {
  const { queryClient } = useApi();
  const [initialUser] = useState(useCurrentUser());
  useEffect(() => subscribeToMembershipChange(queryClient, initialUser), [queryClient, initialUser]);
  useEffect(() => subscribeToServerContact(queryClient), [queryClient]);
}
