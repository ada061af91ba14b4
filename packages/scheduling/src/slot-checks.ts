import { DAY_MS, MINUTE_MS } from '@repo/time';
import { expandSchedule } from './expand-schedule';
import { isInsideAnyInterval, mergeIntervals, overlapsAnyInterval } from './intervals';
import type { Interval, SlotInput, SlotSchedule } from './types';

/** Returns true when the slot that begins at `start` satisfies one rule. */
export type SlotCheck = (start: number) => boolean;

export function createNoticeCheck({ now, slotRules }: SlotInput): SlotCheck {
  const earliestStart = now + slotRules.minNoticeMin * MINUTE_MS;
  return (start) => start >= earliestStart;
}

export function createHorizonCheck({ now, slotRules }: SlotInput): SlotCheck {
  const latestStart = now + slotRules.horizonDays * DAY_MS;
  return (start) => start <= latestStart;
}

/** Returns a predicate for whether an interval that starts in `queryInterval` lies inside the hours of `schedule`. */
export function createHoursCheck(schedule: SlotSchedule, queryInterval: Interval): (interval: Interval) => boolean {
  const openIntervals = mergeIntervals(expandSchedule(schedule, queryInterval));
  return ({ start, end }) => isInsideAnyInterval(openIntervals, start, end);
}

export function createScheduleCheck({ schedules, queryInterval, slotRules }: SlotInput): SlotCheck {
  const durationMs = slotRules.durationMin * MINUTE_MS;
  const hoursChecks = schedules.map((schedule) => createHoursCheck(schedule, queryInterval));
  return (start) => hoursChecks.every((isInsideHours) => isInsideHours({ start, end: start + durationMs }));
}

/** Buffers may overlap each other, so the gap between two meetings is the larger of the two buffers that face it. */
export function createConflictCheck({ bookings, busyBlocks, slotRules }: SlotInput): SlotCheck {
  const { durationMin, bufferBeforeMin, bufferAfterMin } = slotRules;
  const blockedIntervals = mergeIntervals([
    ...bookings.map((booking) => ({
      start: booking.start - Math.max(bufferAfterMin, booking.bufferBeforeMin) * MINUTE_MS,
      end: booking.end + Math.max(bufferBeforeMin, booking.bufferAfterMin) * MINUTE_MS,
    })),
    ...busyBlocks.map((block) => ({
      start: block.start - bufferAfterMin * MINUTE_MS,
      end: block.end + bufferBeforeMin * MINUTE_MS,
    })),
  ]);
  const durationMs = durationMin * MINUTE_MS;
  return (start) => !overlapsAnyInterval(blockedIntervals, start, start + durationMs);
}

/** The whole free slot rule except the step. The result is valid for starts inside `input.queryInterval`. */
export function createFreeSlotCheck(input: SlotInput): SlotCheck {
  const hasEnoughNotice = createNoticeCheck(input);
  const isWithinHorizon = createHorizonCheck(input);
  const hasNoConflict = createConflictCheck(input);
  const isWithinSchedules = createScheduleCheck(input);
  return (start) =>
    hasEnoughNotice(start) && isWithinHorizon(start) && hasNoConflict(start) && isWithinSchedules(start);
}
