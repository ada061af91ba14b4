import { LIMITS } from '@repo/contracts';
import { addDays, addMonths, getLocalDate, getMonth } from '@repo/time';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { MonthCalendar, type DayState } from '../../ui/month-calendar';
import { QueryView } from '../../ui/query-view';
import { SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { MIN_ROW_HEIGHT } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { useViewerTimeFormatter } from '../auth/current-user';
import { describeDate, findForeignCity } from '../bookings/booking-labels';
import { getFirstName } from '../bookings/participant-labels';
import { useMeetingTypesQuery } from '../meeting-types/queries';
import { SlotGrid } from './slot-picker-grid';
import type { SlotSelection } from './use-slot-selection';

interface SlotPickerProps {
  selection: SlotSelection;
  /** Each slot also shows this person's local time, where it differs from the viewer's. */
  participant?: { name: string; timeZone: string };
  /** The calendar ends at this meeting type's booking horizon. */
  meetingTypeId: string;
}

function SlotSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      <SkeletonBlock width={130} />
      <Row gap="sm">
        {[0, 1, 2].map((columnIndex) => (
          <SkeletonBlock key={columnIndex} width="31.5%" height={MIN_ROW_HEIGHT} radius={12} />
        ))}
      </Row>
    </Column>
  );
}

function EmptyMonth({ selection, maxMonth }: { selection: SlotSelection; maxMonth: string }): ReactNode {
  const { formatDate } = useViewerTimeFormatter();
  const nextMonth = addMonths(selection.month, 1);
  return (
    <Card isPadded>
      <Column gap="xs">
        <Text role="heading" weight="semibold" isCentered>
          No free times in {formatDate(`${selection.month}-01`, 'monthYear')}
        </Text>
        <Text size="small" color="textMuted" isCentered>
          {nextMonth <= maxMonth
            ? 'Try another month, or open more hours under Availability.'
            : 'Open more hours under Availability, or let this meeting type be booked further ahead.'}
        </Text>
      </Column>
      {nextMonth <= maxMonth && (
        <Button
          variant="secondary"
          label={`Show ${formatDate(`${nextMonth}-01`, 'monthYear')}`}
          onPress={() => selection.selectMonth(nextMonth)}
        />
      )}
    </Card>
  );
}

function DaySlots({
  selection,
  participant,
  date,
  today,
}: Omit<SlotPickerProps, 'meetingTypeId'> & { date: string; today: string }): ReactNode {
  const viewer = useViewerTimeFormatter();
  const slots = selection.slotsByDate.get(date) ?? [];
  const participantTimeZone = participant?.timeZone ?? viewer.timeZone;
  const hasForeignTime = slots.some(({ start }) =>
    findForeignCity(Date.parse(start), participantTimeZone, viewer.timeZone),
  );
  const firstName = getFirstName(participant?.name ?? '');
  return (
    <Section
      {...describeDate(date, today, viewer)}
      trailing={hasForeignTime && firstName ? `with ${firstName}’s time` : undefined}
    >
      <SlotGrid
        slots={slots}
        selectedSlot={selection.slot}
        participantTimeZone={participantTimeZone}
        onSelect={selection.selectStart}
      />
    </Section>
  );
}

/** A month calendar above the free slots of the selected date, in the viewer's time zone. */
export function SlotPicker({ selection, participant, meetingTypeId }: SlotPickerProps): ReactNode {
  const today = getLocalDate(useNow(), useViewerTimeFormatter().timeZone);
  const meetingType = useMeetingTypesQuery().data?.items.find(({ id }) => id === meetingTypeId);
  // No horizon applies to the booking of a poll or of a deleted type.
  const horizonDays = meetingType && meetingType.kind !== 'poll' ? meetingType.horizonDays : LIMITS.maxHorizonDays;
  const maxMonth = getMonth(addDays(today, horizonDays));

  function getDayState(date: string): DayState {
    if (date === selection.date) return 'selected';
    return selection.slotsByDate.has(date) ? 'highlighted' : 'disabled';
  }

  return (
    <>
      <MonthCalendar
        month={selection.month}
        onChangeMonth={selection.selectMonth}
        minMonth={getMonth(today)}
        maxMonth={maxMonth}
        getDayState={getDayState}
        onSelectDate={selection.selectDate}
      />
      <QueryView query={selection.query} skeleton={<SlotSkeleton />} isInline>
        {() =>
          selection.date ? (
            <DaySlots selection={selection} participant={participant} date={selection.date} today={today} />
          ) : (
            <EmptyMonth selection={selection} maxMonth={maxMonth} />
          )
        }
      </QueryView>
    </>
  );
}
