import type { Booking } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { formatTakenSeats } from '../booking-labels';
import { CollapsedParticipantRow, ExpandedParticipantRow } from './participant-row';

const COLLAPSED_ROW_COUNT = 5;

/** One participant at a time is expanded, at first the first one. */
export function ParticipantsSection({ booking, canRemove }: { booking: Booking; canRemove: boolean }): ReactNode {
  const { kind, participants } = booking;
  const [selectedId, setSelectedId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const expandedParticipant = participants.find(({ id }) => id === selectedId) ?? participants[0];
  const visibleParticipants = showsAll ? participants : participants.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title="Participants" trailing={kind === 'group' ? formatTakenSeats(booking) : undefined}>
      <Card>
        {visibleParticipants.map((participant) =>
          participant === expandedParticipant ? (
            <ExpandedParticipantRow
              key={participant.id}
              booking={booking}
              participant={participant}
              canRemove={canRemove}
            />
          ) : (
            <CollapsedParticipantRow
              key={participant.id}
              booking={booking}
              participant={participant}
              onExpand={() => setSelectedId(participant.id)}
            />
          ),
        )}
        {participants.length > COLLAPSED_ROW_COUNT && (
          <ListRow
            title={showsAll ? 'Show fewer' : `Show all ${participants.length}`}
            color="accent"
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Card>
    </Section>
  );
}
