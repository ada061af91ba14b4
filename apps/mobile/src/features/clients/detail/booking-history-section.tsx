import type { Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { runIfOnline, useIsOnline } from '../../../api/online';
import type { PagedQuery } from '../../../api/use-api-query';
import { Button } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { QueryView } from '../../../ui/query-view';
import { ListSkeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { useNow } from '../../../ui/use-now';
import { useBookingsQuery } from '../../bookings/queries';
import { BookingHistoryRow } from './booking-history-row';

const OFFLINE_MESSAGE = 'The full history and the latest notes will load when you’re connected.';

function MessageSection({ message }: { message: string }): ReactNode {
  return (
    <Section title="Bookings">
      <Card isPadded>
        <Text color="textMuted">{message}</Text>
      </Card>
    </Section>
  );
}

function BookingRows({ bookings, clientId }: { bookings: Booking[]; clientId: string }): ReactNode {
  const now = useNow();
  return (
    <Card>
      {bookings.map((booking) => (
        <BookingHistoryRow key={booking.id} booking={booking} clientId={clientId} now={now} />
      ))}
    </Card>
  );
}

/** Shows the client's bookings among the agenda's cached ones, latest first like the full history. */
function OfflineSection({ clientId }: { clientId: string }): ReactNode {
  const bookings = (useBookingsQuery('upcoming').data ?? [])
    .filter(({ participants }) => participants.some((participant) => participant.clientId === clientId))
    .reverse();
  if (bookings.length === 0) return <MessageSection message={OFFLINE_MESSAGE} />;
  return (
    <Section title="Bookings" footer={OFFLINE_MESSAGE}>
      <BookingRows bookings={bookings} clientId={clientId} />
    </Section>
  );
}

export function BookingHistorySection({
  clientId,
  query,
}: {
  clientId: string;
  query: PagedQuery<Booking>;
}): ReactNode {
  const isOnline = useIsOnline();
  if (!query.data && !isOnline) return <OfflineSection clientId={clientId} />;
  if (query.data?.length === 0) return <MessageSection message="No meetings yet. Tap Book to set up the first one." />;
  return (
    <QueryView isInline query={query} skeleton={<ListSkeleton leading="time" rowCounts={[2]} />}>
      {(bookings) => (
        <Section title="Bookings" trailing={`${bookings.length}${query.hasNextPage ? '+' : ''}`}>
          <BookingRows bookings={bookings} clientId={clientId} />
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label="Show earlier bookings"
              isLoading={query.isFetchingNextPage}
              onPress={() => runIfOnline(query.fetchNextPage)}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}
