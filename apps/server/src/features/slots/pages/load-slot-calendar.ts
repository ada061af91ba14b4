import { dateSchema } from '@repo/contracts';
import { addMonths, DAY_MS, getDayStart, getLocalDate, getMonth, groupByLocalDate } from '@repo/time';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { listFreeSlots, type FreeSlot } from '../list-free-slots';
import type { SlotCriteria } from '../slot-criteria';

export interface SlotCalendar {
  month: string;
  hasPreviousMonth: boolean;
  hasNextMonth: boolean;
  freeDates: Set<string>;
  /** Undefined when `month` has no free slot. */
  selectedDate: string | undefined;
  daySlots: FreeSlot[];
}

function parseRequestedMonth({ date, month }: Record<string, string | undefined>): string | undefined {
  const requestedDate = date ?? `${month}-01`;
  return v.is(dateSchema, requestedDate) ? getMonth(requestedDate) : undefined;
}

/** Loads the month that `query.date` or `query.month` names, or else the first month with a free slot. */
export async function loadSlotCalendar(
  context: Context,
  criteria: SlotCriteria,
  timeZone: string,
  query: Record<string, string | undefined>,
): Promise<SlotCalendar> {
  const now = context.clock.getNow().getTime();
  const lastStart = Math.min(
    now + criteria.slotRules.horizonDays * DAY_MS,
    (criteria.allowedInterval?.end ?? Infinity) - 1,
  );
  const firstMonth = getMonth(getLocalDate(Math.max(now, criteria.allowedInterval?.start ?? 0), timeZone));
  const lastMonth = getMonth(getLocalDate(lastStart, timeZone));

  async function loadMonth(month: string): Promise<SlotCalendar> {
    const interval = {
      start: getDayStart(`${month}-01`, timeZone),
      end: getDayStart(`${addMonths(month, 1)}-01`, timeZone),
    };
    const slotsByDate = groupByLocalDate(
      await listFreeSlots(context, criteria, interval),
      ({ start }) => start,
      timeZone,
    );
    const [firstFreeDate] = slotsByDate.keys();
    const selectedDate = query.date && slotsByDate.has(query.date) ? query.date : firstFreeDate;
    return {
      month,
      hasPreviousMonth: month > firstMonth,
      hasNextMonth: month < lastMonth,
      freeDates: new Set(slotsByDate.keys()),
      selectedDate,
      daySlots: slotsByDate.get(selectedDate ?? '') ?? [],
    };
  }

  const requestedMonth = parseRequestedMonth(query);
  if (requestedMonth && requestedMonth >= firstMonth && requestedMonth <= lastMonth) return loadMonth(requestedMonth);

  const firstCalendar = await loadMonth(firstMonth);
  let calendar = firstCalendar;
  while (!calendar.selectedDate && calendar.hasNextMonth) calendar = await loadMonth(addMonths(calendar.month, 1));
  return calendar.selectedDate ? calendar : { ...firstCalendar, hasNextMonth: false };
}
