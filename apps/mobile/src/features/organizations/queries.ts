import { endpoints } from '@repo/contracts';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';
import { useCurrentUser } from '../auth/current-user';

/** The current user's organization with its members. Disabled while the user has no organization. */
export function useOrganizationQuery(): ApiQuery<typeof endpoints.getOrganization> {
  const enabled = useCurrentUser().organization !== null;
  return useApiQuery('organization', endpoints.getOrganization, {}, { enabled, isPersisted: true });
}
