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
import { BookingHistoryRow } from './booking-history-row';

function MessageSection({ message }: { message: string }): ReactNode {
  return (
    <Section title="Bookings">
      <Card isPadded>
        <Text color="textMuted">{message}</Text>
      </Card>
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
  const now = useNow();
  if (!query.data && !isOnline)
    return <MessageSection message="Bookings and the latest notes will load when you’re connected." />;
  if (query.data?.length === 0) return <MessageSection message="No meetings yet. Tap Book to set up the first one." />;
  return (
    <QueryView isInline query={query} skeleton={<ListSkeleton leading="time" rowCounts={[2]} />}>
      {(bookings) => (
        <Section title="Bookings" trailing={`${bookings.length}${query.hasNextPage ? '+' : ''}`}>
          <Card>
            {bookings.map((booking) => (
              <BookingHistoryRow key={booking.id} booking={booking} clientId={clientId} now={now} />
            ))}
          </Card>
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
