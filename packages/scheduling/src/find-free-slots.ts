import { MINUTE_MS } from '@repo/time';
import { expandSchedule } from './expand-schedule';
import { createFreeSlotCheck } from './slot-checks';
import type { SlotInput, SlotRules } from './types';

export function getStepMs({ slotStepMin, durationMin }: SlotRules): number {
  return (slotStepMin ?? durationMin) * MINUTE_MS;
}

/** Lists the starts in `queryInterval` that step, in elapsed time, from each range of the first schedule. */
export function listCandidateStarts({ schedules: [schedule], queryInterval, slotRules }: SlotInput): number[] {
  if (!schedule) return [];
  const stepMs = getStepMs(slotRules);
  const starts: number[] = [];
  for (const range of expandSchedule(schedule, queryInterval)) {
    for (let start = range.start; start < range.end; start += stepMs) {
      if (start >= queryInterval.start && start < queryInterval.end) starts.push(start);
    }
  }
  return starts;
}

/** Returns the starts of the free slots, ascending. */
export function findFreeSlots(input: SlotInput): number[] {
  const starts = listCandidateStarts(input).filter(createFreeSlotCheck(input));
  // Only unsorted ranges, or a range that a DST gap moves onto the next one, put starts out of order or repeat them.
  const isAscending = starts.every((start, index) => index === 0 || start > (starts[index - 1] ?? 0));
  return isAscending ? starts : [...new Set(starts)].sort((first, second) => first - second);
}
