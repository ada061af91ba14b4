import { isAdminRole, type Member, type Organization } from '@repo/contracts';
import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { StackScreen } from '../../ui/stack-screen';
import { useCurrentUser } from '../auth/current-user';
import { useOrganizationQuery } from './queries';

export function returnToOrganization(): void {
  router.dismissTo('/organization');
}

interface MemberGateProps {
  memberId: string;
  children: (member: Member, organization: Organization) => ReactNode;
}

/** Renders `children` only while the current user may manage the member `memberId`. */
export function MemberGate({ memberId, children }: MemberGateProps): ReactNode {
  const isAdmin = isAdminRole(useCurrentUser().organization?.role);
  const query = useOrganizationQuery();
  const member = query.data?.members.find(({ id, role }) => id === memberId && role !== 'owner');
  if (isAdmin && query.data && member) return children(member, query.data);

  const notice = (
    <EmptyState
      icon={UserX}
      title="Member unavailable"
      message="They left the organization, or a role has changed."
      action={{ label: 'Back to organization', onPress: returnToOrganization }}
    />
  );
  return <StackScreen>{isAdmin ? <QueryView query={query}>{() => notice}</QueryView> : notice}</StackScreen>;
}
