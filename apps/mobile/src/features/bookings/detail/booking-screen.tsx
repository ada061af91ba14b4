import type { Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/request-error';
import { Badge } from '../../../ui/badge';
import { TextButton } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { StackScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser } from '../../auth/current-user';
import { listAllowedActions, type BookingAction } from '../allowed-actions';
import { formatBookingDuration, formatBookingHeading, STATUS_BADGES } from '../booking-labels';
import { useBookingQuery } from '../queries';
import { ActionTiles, openBookingModal } from './action-tiles';
import { DeleteButton } from './delete-button';
import { FailedEmailsBanner, HistorySection } from './history-section';
import { HostsSection } from './hosts-section';
import { ParticipantsSection } from './participants-section';
import { TimeAndLocationCard } from './time-and-location-card';
import { useDeliveryPolling } from './use-delivery-polling';

function BookingHeading({ booking }: { booking: Booking }): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        <Badge {...STATUS_BADGES[booking.status]} />
        <Badge label={formatBookingDuration(booking)} />
        {booking.title !== booking.meetingTypeName && (
          <Text size="small" color="textMuted">
            {booking.meetingTypeName}
          </Text>
        )}
      </Row>
      <Text role="heading" size="title">
        {formatBookingHeading(booking)}
      </Text>
    </Column>
  );
}

function TextSection({ text, ...header }: { title: string; trailing?: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Section {...header}>
      <Card isPadded>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

function BookingSections({ booking, actions }: { booking: Booking; actions: BookingAction[] }): ReactNode {
  const isUpcoming = actions.includes('reschedule');
  return (
    <>
      <BookingHeading booking={booking} />
      <FailedEmailsBanner booking={booking} />
      <TimeAndLocationCard booking={booking} isUpcoming={isUpcoming} />
      {isUpcoming && <ActionTiles bookingId={booking.id} hasFreeSeat={actions.includes('addParticipant')} />}
      <TextSection title="Reason for cancelling" text={booking.cancelReason} />
      <ParticipantsSection booking={booking} canRemove={actions.includes('removeParticipant')} />
      <HostsSection booking={booking} canReassign={actions.includes('reassign')} />
      <TextSection title="Notes" trailing="Only hosts see these" text={booking.notes} />
      <HistorySection booking={booking} />
      {actions.includes('delete') && <DeleteButton bookingId={booking.id} />}
    </>
  );
}

export function BookingScreen({ bookingId }: { bookingId: string }): ReactNode {
  const query = useBookingQuery(bookingId);
  const viewer = useCurrentUser();
  const now = useNow();
  useDeliveryPolling(query);
  const isGone = hasErrorCode(query.error, 'not_found');
  const actions = query.data && !isGone ? listAllowedActions(query.data, viewer, now) : [];

  return (
    <StackScreen
      savedAt={query.dataUpdatedAt}
      actions={
        actions.includes('edit') && (
          <TextButton label="Edit" weight="regular" onPress={() => openBookingModal(bookingId, 'edit')} />
        )
      }
    >
      <QueryView query={query}>
        {(booking) => (
          <ScrollContent onRefresh={query.refetch}>
            <BookingSections booking={booking} actions={actions} />
          </ScrollContent>
        )}
      </QueryView>
    </StackScreen>
  );
}
