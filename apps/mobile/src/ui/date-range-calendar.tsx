import { addDays, getMonth } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { MonthCalendar, type DayState } from './month-calendar';

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DateRangeCalendarProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  minDate: string;
  maxDayCount: number;
}

/** The first tap selects one date. A second tap on a later date extends it to a range. */
export function DateRangeCalendar({ value, onChange, minDate, maxDayCount }: DateRangeCalendarProps): ReactNode {
  const [month, setMonth] = useState(getMonth(value.startDate));
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(false);

  function getDayState(date: string): DayState {
    if (date < minDate || (isAwaitingEnd && date >= addDays(value.startDate, maxDayCount))) return 'disabled';
    if (date === value.startDate || date === value.endDate) return 'selected';
    return date > value.startDate && date < value.endDate ? 'highlighted' : 'plain';
  }

  function selectDate(date: string): void {
    const isRangeEnd = isAwaitingEnd && date >= value.startDate;
    onChange({ startDate: isRangeEnd ? value.startDate : date, endDate: date });
    setIsAwaitingEnd(!isRangeEnd);
  }

  return (
    <MonthCalendar
      month={month}
      onChangeMonth={setMonth}
      minMonth={getMonth(minDate)}
      getDayState={getDayState}
      onSelectDate={selectDate}
    />
  );
}
