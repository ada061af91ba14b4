import type { Booking, Participant } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Avatar } from '../../../ui/avatar';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { findForeignCity } from '../booking-labels';

function ParticipantRow({ booking, participant }: { booking: Booking; participant: Participant }): ReactNode {
  const viewer = useViewerTimeFormatter();
  const { formatDay, formatTimeRange } = useTimeFormatter(participant.timeZone);
  const start = Date.parse(booking.start);
  const foreignCity = findForeignCity(start, participant.timeZone, viewer.timeZone);
  const weekdayPrefix = formatDay(start) === viewer.formatDay(start) ? '' : `${formatDay(start, 'shortWeekday')} `;
  const localTime =
    foreignCity && `${weekdayPrefix}${formatTimeRange(start, Date.parse(booking.end))} in ${foreignCity}`;
  return (
    <ListRow
      isEmphasized
      leading={<Avatar name={participant.name} />}
      title={participant.name}
      subtitle={localTime ?? participant.email ?? undefined}
    />
  );
}

export function ParticipantsSection({ booking }: { booking: Booking }): ReactNode {
  return (
    <Section title="Participants">
      <Card>
        {booking.participants.map((participant) => (
          <ParticipantRow key={participant.id} booking={booking} participant={participant} />
        ))}
      </Card>
    </Section>
  );
}
