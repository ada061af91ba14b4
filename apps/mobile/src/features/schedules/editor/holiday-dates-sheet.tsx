import type { HolidayList } from '@repo/contracts';
import { getWeekday } from '@repo/time';
import type { ReactNode } from 'react';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FieldNote } from '../../../ui/field-note';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { removeOverrides, setOverrides } from '../date-overrides';
import { useHolidaysQuery } from '../queries';
import { formatDayHours, formatPeriod } from '../schedule-labels';
import { getUsualRanges } from '../time-ranges';
import type { OverridesProps } from './override-sheet';

const ATTRIBUTION =
  'National holidays only. Adapted from date-holidays (github.com/commenthol/date-holidays) and Wikipedia, under CC BY-SA 4.0.';

function HolidayRow({
  holiday: { date, name },
  overrides,
  onChange,
  today,
  weekly,
}: OverridesProps & { holiday: HolidayList['items'][number] }): ReactNode {
  const formatter = useTimeFormatter();
  const dates = { startDate: date, endDate: date };
  const ranges = overrides.find((override) => override.date === date)?.ranges ?? [];
  const isOpen = ranges.length > 0;
  const label = isOpen ? 'Close again' : 'Open';

  function toggleHoliday(): void {
    const openRanges = getUsualRanges(weekly, getWeekday(date));
    onChange(isOpen ? removeOverrides(overrides, dates) : setOverrides(overrides, { ...dates, ranges: openRanges }));
  }

  return (
    <ListRow
      title={name}
      subtitle={`${formatPeriod(dates, today, formatter)} · ${formatDayHours(ranges, formatter)}`}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={label}
          aria-label={`${label} on ${name}`}
          onPress={toggleHoliday}
        />
      }
    />
  );
}

export function HolidayDatesSheet({
  countryCode,
  onClose,
  ...props
}: OverridesProps & { countryCode: string; onClose: () => void }): ReactNode {
  const query = useHolidaysQuery(countryCode);
  return (
    <Sheet title="Holidays in the next year" onClose={onClose}>
      <FieldNote hint="Opening a holiday adds a date override with your usual hours." />
      <QueryView query={query} isInline>
        {({ items }) => (
          <Card>
            {items.map((holiday) => (
              <HolidayRow key={holiday.date} holiday={holiday} {...props} />
            ))}
            {items.length === 0 && <ListRow title="No dates are known for this country" />}
          </Card>
        )}
      </QueryView>
      <Text size="caption" color="textMuted">
        {ATTRIBUTION}
      </Text>
    </Sheet>
  );
}
