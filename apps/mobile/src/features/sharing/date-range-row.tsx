import { LIMITS } from '@repo/contracts';
import { addDays, countDaysBetween, formatCount } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { DateRangeCalendar, type DateRange } from '../../ui/date-range-calendar';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { formatPeriod } from '../schedules/schedule-labels';

const PRESET_DAY_COUNTS = [7, 14, 30];

interface DateRangeRowProps {
  value: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

function DateRangeSheet({ value, today, onChange, onClose }: DateRangeRowProps & { onClose: () => void }): ReactNode {
  const [draft, setDraft] = useState(value);
  const draftDayCount = countDaysBetween(draft.startDate, draft.endDate) + 1;

  function applyRange(range: DateRange): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet title="Dates" onClose={onClose}>
      <Row gap="sm" isWrapping>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`Next ${dayCount} days`}
            isSelected={draft.startDate === today && draftDayCount === dayCount}
            onPress={() => applyRange({ startDate: today, endDate: addDays(today, dayCount - 1) })}
          />
        ))}
      </Row>
      <DateRangeCalendar value={draft} onChange={setDraft} minDate={today} maxDayCount={LIMITS.shareRangeDays} />
      <Text size="small" color="textMuted" isCentered>
        Tap the first day, then the last. Up to {LIMITS.shareRangeDays} days.
      </Text>
      <Button label={`Show ${formatCount(draftDayCount, 'day')}`} onPress={() => applyRange(draft)} />
    </Sheet>
  );
}

export function DateRangeRow(props: DateRangeRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const formatter = useTimeFormatter();
  return (
    <>
      <ListRow
        title="Dates"
        value={formatPeriod(props.value, props.today, formatter)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
