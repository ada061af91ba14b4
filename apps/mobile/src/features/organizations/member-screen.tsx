import { endpoints, type AssignableRole, type Member, type Organization } from '@repo/contracts';
import { getTimeZoneCity } from '@repo/time';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useNow } from '../../ui/use-now';
import { useCurrentUser } from '../auth/current-user';
import { MemberGate, returnToOrganization } from './member-gate';
import { ROLE_PHRASES } from './organization-labels';
import { useOrganizationMutation } from './queries';
import { RolePicker } from './role-picker';

const ROLE_CHANGE_EFFECTS: Record<AssignableRole, string> = {
  admin: 'Admins see and manage all of the team’s bookings and clients, and can invite and remove people.',
  member: 'Members see only their own bookings and clients, and the team meetings they host.',
};

function MemberHeader({ member: { displayName, email, timeZone } }: { member: Member }): ReactNode {
  const localTime = useTimeFormatter(timeZone).formatTime(useNow());
  return (
    <Column gap="xs" style={{ alignItems: 'center' }}>
      <Avatar name={displayName} size={76} />
      <Text role="heading" size="title" isCentered>
        {displayName}
      </Text>
      <Text size="small" color="textMuted" isCentered>
        {`${email}\n${localTime} now in ${getTimeZoneCity(timeZone)}`}
      </Text>
    </Column>
  );
}

function MemberDetails({ member, organization }: { member: Member; organization: Organization }): ReactNode {
  const { id, displayName } = member;
  const isCurrentUser = useCurrentUser().id === id;
  const { confirmAction } = useDeviceServices();
  const changeRole = useOrganizationMutation(endpoints.changeMemberRole);
  const transferOwnership = useOrganizationMutation(endpoints.transferOwnership);

  async function confirmRoleChange(role: AssignableRole): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${isCurrentUser ? 'yourself' : displayName} ${ROLE_PHRASES[role]}?`,
      message: ROLE_CHANGE_EFFECTS[role],
      confirmLabel: 'Change role',
    });
    if (!isConfirmed) return;
    changeRole.mutate(
      { params: { id }, body: { role } },
      { onSuccess: isCurrentUser ? returnToOrganization : undefined },
    );
  }

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${displayName} the owner?`,
      message: `You’ll become an admin of ${organization.name}. Only the new owner can undo this.`,
      confirmLabel: 'Transfer ownership',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    transferOwnership.mutate({ params: { id } }, { onSuccess: finishTransfer });
  }

  function finishTransfer(): void {
    showToast({ title: `${displayName} is now the owner` });
    returnToOrganization();
  }

  return (
    <StackScreen>
      <ScrollContent>
        <MemberHeader member={member} />
        <RolePicker
          value={changeRole.isPending ? changeRole.variables.body.role : member.role}
          onChange={(role) => runIfOnline(() => confirmRoleChange(role))}
        />
        <Card>
          {organization.role === 'owner' && (
            <ListRow
              icon={Crown}
              color="accent"
              title="Transfer ownership"
              disabled={transferOwnership.isPending}
              onPress={() => runIfOnline(confirmTransfer)}
            />
          )}
          <ListRow
            icon={UserMinus}
            color="danger"
            title={isCurrentUser ? 'Leave organization' : 'Remove from organization'}
            onPress={() =>
              runIfOnline(() =>
                router.push(isCurrentUser ? '/organization/leave' : `/organization/members/${id}/remove`),
              )
            }
          />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

export function MemberScreen({ memberId }: { memberId: string }): ReactNode {
  return (
    <MemberGate memberId={memberId}>
      {(member, organization) => <MemberDetails member={member} organization={organization} />}
    </MemberGate>
  );
}
