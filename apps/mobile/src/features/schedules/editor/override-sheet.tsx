import { LIMITS } from '@repo/contracts';
import { formatCount, getWeekday } from '@repo/time';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { DateRangeCalendar, type DateRange } from '../../../ui/date-range-calendar';
import { FieldNote } from '../../../ui/field-note';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { removeOverrides, setOverrides, type DateOverride, type OverridePeriod } from '../date-overrides';
import { formatPeriod } from '../schedule-labels';
import { findRangesError, getUsualRanges, sortRanges, type WeeklyHours } from '../time-ranges';
import { TimeRangesEditor } from './time-ranges-editor';

const IS_CLOSED_OPTIONS = [
  { value: true, label: 'Closed' },
  { value: false, label: 'Other hours' },
];

export interface OverridesProps {
  overrides: DateOverride[];
  onChange: (overrides: DateOverride[]) => void;
  /** In the schedule's time zone. */
  today: string;
  weekly: WeeklyHours;
}

interface OverrideSheetProps extends OverridesProps {
  /** The period to edit. Without it, the sheet adds one. */
  period?: OverridePeriod;
  onClose: () => void;
}

export function OverrideSheet({ overrides, onChange, today, weekly, period, onClose }: OverrideSheetProps): ReactNode {
  const formatter = useTimeFormatter();
  const [dates, setDates] = useState<DateRange>(period ?? { startDate: today, endDate: today });
  const [ranges, setRanges] = useState(period?.ranges ?? []);
  const isClosed = ranges.length === 0;
  const otherOverrides = period ? removeOverrides(overrides, period) : overrides;
  const replacedDateCount = otherOverrides.length - removeOverrides(otherOverrides, dates).length;

  function changeIsClosed(shouldClose: boolean): void {
    if (shouldClose) setRanges([]);
    else if (isClosed) setRanges(getUsualRanges(weekly, getWeekday(dates.startDate)));
  }

  function applyOverrides(changedOverrides: DateOverride[]): void {
    onClose();
    onChange(changedOverrides);
  }

  return (
    <Sheet title={period ? 'Edit date override' : 'New date override'} onClose={onClose}>
      <FieldNote hint="Tap a date. For several days, tap the last one too." />
      <DateRangeCalendar value={dates} onChange={setDates} minDate={today} maxDayCount={LIMITS.maxHorizonDays} />
      <SegmentedControl options={IS_CLOSED_OPTIONS} value={isClosed} onChange={changeIsClosed} />
      {!isClosed && <TimeRangesEditor ranges={ranges} onChange={setRanges} />}
      {replacedDateCount > 0 && (
        <Banner icon={Info} message={`This replaces the override on ${formatCount(replacedDateCount, 'date')}.`} />
      )}
      <Button
        label={`${isClosed ? 'Close' : 'Set hours for'} ${formatPeriod(dates, today, formatter)}`}
        disabled={findRangesError(ranges) !== undefined}
        onPress={() => applyOverrides(setOverrides(otherOverrides, { ...dates, ranges: sortRanges(ranges) }))}
      />
      {period && <Button variant="danger" label="Remove override" onPress={() => applyOverrides(otherOverrides)} />}
    </Sheet>
  );
}
