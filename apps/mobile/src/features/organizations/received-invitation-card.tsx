import { endpoints, type ReceivedInvitation } from '@repo/contracts';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { useCurrentUser } from '../auth/current-user';
import { formatExpiry, ROLE_PHRASES } from './organization-labels';
import { useInvitationMutation, useOrganizationMutation } from './queries';

export function ReceivedInvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { id, organizationName, inviterName, role, expiresAt } = invitation;
  const { organization } = useCurrentUser();
  const { confirmAction } = useDeviceServices();
  const now = useNow();
  const accept = useOrganizationMutation(endpoints.acceptInvitation);
  const decline = useInvitationMutation(endpoints.declineInvitation);

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Decline the invitation to ${organizationName}?`,
      message: 'To join later, you’ll need a new invitation.',
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (isConfirmed) decline.mutate({ params: { id } });
  }

  return (
    <Card isPadded>
      <Row gap="md">
        <Avatar name={organizationName} size={48} />
        <Column isFlexible>
          <Text size="headline" weight="semibold">
            {organizationName}
          </Text>
          <Text size="small" color="textMuted">{`Invitation ${formatExpiry(expiresAt, now)}`}</Text>
        </Column>
      </Row>
      <Text>
        {inviterName ? `${inviterName} invited you` : 'You’re invited'} to join as {ROLE_PHRASES[role]}.{' '}
        {organization
          ? `To accept, leave ${organization.name} first.`
          : 'The meetings and clients you already have stay private.'}
      </Text>
      <Row gap="sm">
        <Button
          label="Decline"
          variant="secondary"
          style={{ flex: 1 }}
          isLoading={decline.isPending}
          disabled={accept.isPending}
          onPress={() => runIfOnline(confirmDecline)}
        />
        <Button
          label="Accept"
          style={{ flex: 1 }}
          isLoading={accept.isPending}
          disabled={organization !== null || decline.isPending}
          onPress={() => accept.mutate({ params: { id } })}
        />
      </Row>
    </Card>
  );
}
