import { getStepMs, listCandidateStarts } from './find-free-slots';
import {
  createConflictCheck,
  createHorizonCheck,
  createHoursCheck,
  createNoticeCheck,
  createScheduleCheck,
  type SlotCheck,
} from './slot-checks';
import type { SlotInput, SlotSchedule } from './types';

type SlotReason =
  'free' | 'outside_hours' | 'override' | 'holiday' | 'notice' | 'horizon' | 'booking' | 'calendar' | 'buffer';

const NO_BUFFERS = { bufferBeforeMin: 0, bufferAfterMin: 0 };
const WEEKLY_HOURS_ONLY = { overrides: [], holidayDates: [] };

function replaceScheduleFields(input: SlotInput, fields: Partial<SlotSchedule>): SlotInput {
  return { ...input, schedules: input.schedules.map((schedule) => ({ ...schedule, ...fields })) };
}

function excludeOpenStarts(starts: number[], { schedules: [schedule], queryInterval }: SlotInput): number[] {
  if (!schedule) return starts;
  const isInsideHours = createHoursCheck(schedule, queryInterval);
  return starts.filter((start) => !isInsideHours({ start, end: start + 1 }));
}

/**
 * Lists starts that cover all of `queryInterval`, ascending. Open hours have the candidates of `findFreeSlots`, weekly
 * hours that an override or a holiday closes have their usual candidates, and the rest steps from the interval's start.
 */
export function listExplainedStarts(input: SlotInput): number[] {
  const { start, end } = input.queryInterval;
  const stepMs = getStepMs(input.slotRules);
  const gridStarts = Array.from({ length: Math.ceil((end - start) / stepMs) }, (_, index) => start + index * stepMs);
  const weeklyInput = replaceScheduleFields(input, WEEKLY_HOURS_ONLY);
  const weeklyStarts = [...listCandidateStarts(weeklyInput), ...excludeOpenStarts(gridStarts, weeklyInput)];
  const starts = new Set([...listCandidateStarts(input), ...excludeOpenStarts(weeklyStarts, input)]);
  return [...starts].sort((first, second) => first - second);
}

/** Returns a function that names the first rule that closes a slot, or `free` where `createFreeSlotCheck` passes. */
export function createSlotExplainer(input: SlotInput): (start: number) => SlotReason {
  const isOpen = createScheduleCheck(input);
  const isOpenWithoutHolidays = createScheduleCheck(replaceScheduleFields(input, { holidayDates: [] }));
  const isInsideWeeklyHours = createScheduleCheck(replaceScheduleFields(input, WEEKLY_HOURS_ONLY));

  const slotRules = { ...input.slotRules, ...NO_BUFFERS };
  const bookings = input.bookings.map((booking) => ({ ...booking, ...NO_BUFFERS }));
  const checks: [SlotReason, SlotCheck][] = [
    ['notice', createNoticeCheck(input)],
    ['horizon', createHorizonCheck(input)],
    ['booking', createConflictCheck({ ...input, slotRules, bookings, busyBlocks: [] })],
    ['calendar', createConflictCheck({ ...input, slotRules, bookings: [] })],
    ['buffer', createConflictCheck(input)],
  ];

  return (start) => {
    if (isOpen(start)) return checks.find(([, passesCheck]) => !passesCheck(start))?.[0] ?? 'free';
    if (isOpenWithoutHolidays(start)) return 'holiday';
    return isInsideWeeklyHours(start) ? 'override' : 'outside_hours';
  };
}
