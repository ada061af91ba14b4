import type { Member, RemovalPreview } from '@repo/contracts';
import { formatCount } from '@repo/time';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/badge';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { SelectRow } from '../../../ui/select-row';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { describeRemoval } from './describe-removal';

interface BookingListProps {
  title: string;
  /** May exceed the length of `bookings`, which the server limits. */
  totalCount: number;
  bookings: RemovalPreview['bookings'];
}

function BookingList({ title, totalCount, bookings }: BookingListProps): ReactNode {
  const { formatDateTime } = useViewerTimeFormatter();
  if (totalCount === 0) return null;
  return (
    <Section title={title} trailing={String(totalCount)}>
      <Card>
        {bookings.map((booking) => (
          <ListRow
            key={booking.id}
            title={
              booking.participantNames.length === 1
                ? `${booking.title} with ${booking.participantNames[0]}`
                : booking.title
            }
            subtitle={formatDateTime(Date.parse(booking.start))}
            trailing={booking.hasConflict && <Badge label="Conflict" tone="danger" />}
          />
        ))}
        {totalCount > bookings.length && (
          <ListRow color="textMuted" title={`${totalCount - bookings.length} not shown`} />
        )}
      </Card>
    </Section>
  );
}

interface RemovalPreviewSectionsProps {
  preview: RemovalPreview;
  /** The members who stay in the organization. */
  teammates: Member[];
  newHost: Member | undefined;
  onChangeHost: (reassignToId: string | null) => void;
}

export function RemovalPreviewSections({
  preview,
  teammates,
  newHost,
  onChangeHost,
}: RemovalPreviewSectionsProps): ReactNode {
  const { bookingCount, conflictCount, coHostedBookingCount, bookings, deactivatedMeetingTypeNames } = preview;
  return (
    <>
      <Section title="Upcoming team meetings" footer={describeRemoval(preview, newHost?.displayName) || undefined}>
        <Card>
          {bookingCount === 0 ? (
            <ListRow color="textMuted" title="None need a new host" />
          ) : (
            <SelectRow
              label="Hand over to"
              hint="Meetings that the new host isn’t free for are cancelled."
              options={[
                ...teammates.map(({ id, displayName }) => ({ value: id, label: displayName })),
                { value: null, label: 'Nobody', description: 'Cancel them all and email the participants' },
              ]}
              value={newHost?.id ?? null}
              onChange={onChangeHost}
            />
          )}
        </Card>
      </Section>
      <BookingList
        title="Will be cancelled"
        totalCount={newHost ? conflictCount : bookingCount}
        bookings={bookings.filter(({ hasConflict }) => hasConflict || !newHost)}
      />
      {newHost && (
        <BookingList
          title={`Will move to ${newHost.displayName}`}
          totalCount={bookingCount - conflictCount}
          bookings={bookings.filter(({ hasConflict }) => !hasConflict)}
        />
      )}
      {(coHostedBookingCount > 0 || deactivatedMeetingTypeNames.length > 0) && (
        <Section title="Also">
          <Card>
            {coHostedBookingCount > 0 && (
              <ListRow
                icon={Users}
                title={`${formatCount(coHostedBookingCount, 'co-hosted meeting')} will go ahead`}
                subtitle="The other hosts stay on."
              />
            )}
            {deactivatedMeetingTypeNames.length > 0 && (
              <ListRow
                icon={CirclePause}
                title={`${formatCount(deactivatedMeetingTypeNames.length, 'meeting type')} will be turned off`}
                subtitle={deactivatedMeetingTypeNames.join(', ')}
              />
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
