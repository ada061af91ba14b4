import { endpoints, type Organization } from '@repo/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { buildQueryKey, useApiQuery, type ApiQuery } from '../../api/use-api-query';
import { useCurrentUser } from '../auth/current-user';
import { useSetCurrentUser } from '../settings/queries';

type Endpoints = typeof endpoints;
type OrganizationEndpoint = Endpoints[
  'createOrganization' | 'updateOrganization' | 'acceptInvitation' | 'changeMemberRole' | 'transferOwnership'];
type InvitationEndpoint = Endpoints['inviteMember' | 'resendInvitation' | 'revokeInvitation' | 'declineInvitation'];
type ExitEndpoint = Endpoints['leaveOrganization' | 'deleteOrganization'];

/** The current user's organization with its members. Disabled while the user has no organization. */
export function useOrganizationQuery(): ApiQuery<typeof endpoints.getOrganization> {
  const enabled = useCurrentUser().organization !== null;
  return useApiQuery('organization', endpoints.getOrganization, {}, { enabled, isPersisted: true });
}

/** No push announces an invitation, so the list is refetched on each mount and each return to the foreground. */
export function useReceivedInvitationsQuery(): ApiQuery<typeof endpoints.listReceivedInvitations> {
  return useApiQuery('organization', endpoints.listReceivedInvitations, {}, { isPersisted: true, staleTime: 0 });
}

export function useRemovalPreviewQuery(
  userId: string,
  reassignToId: string | null,
  { enabled }: { enabled: boolean },
): ApiQuery<typeof endpoints.previewMemberRemoval> {
  return useApiQuery(
    'organization',
    endpoints.previewMemberRemoval,
    { params: { id: userId }, query: { reassignToId: reassignToId ?? undefined } },
    { enabled, gcTime: 0, placeholderData: keepPreviousData },
  );
}

/** For the endpoints whose response is the current user's organization. */
export function useOrganizationMutation<Definition extends OrganizationEndpoint>(
  endpoint: Definition,
): ApiMutation<Definition> {
  const { queryClient } = useApi();
  const setCurrentUser = useSetCurrentUser();

  function storeOrganization(organization: Organization): void {
    const { id, name, profileUrl, role } = organization;
    setCurrentUser(() => ({ organization: { id, name, profileUrl, role } }));
    // Stored second, because a changed membership clears the cache.
    queryClient.setQueryData(buildQueryKey('organization', endpoints.getOrganization, {}), organization);
  }

  return useApiMutation(endpoint, {
    onSuccess: storeOrganization,
    invalidates: ['currentUser', 'organization', 'meetingTypes'],
  });
}

export function useInvitationMutation<Definition extends InvitationEndpoint>(
  endpoint: Definition,
): ApiMutation<Definition> {
  return useApiMutation(endpoint, { invalidates: ['currentUser', 'organization'] });
}

export function useRemoveMemberMutation(): ApiMutation<typeof endpoints.removeMember> {
  return useApiMutation(endpoints.removeMember, {
    invalidates: ['currentUser', 'organization', 'bookings', 'meetingTypes', 'clients', 'schedules', 'slots', 'polls'],
  });
}

/** For the endpoints that end the current user's membership. `useMembershipSync` then clears the cache. */
export function useExitMutation<Definition extends ExitEndpoint>(endpoint: Definition): ApiMutation<Definition> {
  const setCurrentUser = useSetCurrentUser();
  return useApiMutation(endpoint, {
    onSuccess: () => setCurrentUser(() => ({ organization: null })),
    invalidates: ['currentUser'],
  });
}
