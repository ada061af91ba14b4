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
  // A range that a DST gap moves forward can overlap the next one and repeat its starts.
  return starts.sort((first, second) => first - second).filter((start, index) => start !== starts[index - 1]);
}
