import { convertToInstant, DAY_MS, getDateOfWallTime, MINUTE_MS } from '@repo/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFreeSlots } from '../src';
import { DAY_OFFSETS, slotInputArbitrary, TICK_MS } from './slot-input-arbitrary';

function listOpenRanges(schedule, baseDay) {
  return DAY_OFFSETS.flatMap((offset) => {
    const day = baseDay + offset * DAY_MS;
    const date = getDateOfWallTime(day);
    const override = schedule.overrides.find((candidate) => candidate.date === date);
    if (override ? override.closed : schedule.holidayDates.includes(date)) return [];
    const convertTime = (time) => convertToInstant(Date.parse(`${date}T${time}Z`), schedule.timeZone);
    const ranges = override?.ranges ?? schedule.weekly[new Date(day).getUTCDay()];
    return ranges.map((range) => ({ start: convertTime(range.start), end: convertTime(range.end) }));
  });
}

const listTicks = ({ start, end }) =>
  Array.from({ length: (end - start) / TICK_MS }, (_, index) => start + index * TICK_MS);
const doIntervalsOverlap = (first, second) => first.start < second.end && second.start < first.end;
const addBuffers = ({ start, end }, buffers) => ({
  start: start - buffers.bufferBeforeMin * MINUTE_MS,
  end: end + buffers.bufferAfterMin * MINUTE_MS,
});

function findFreeSlotsByBruteForce({ now, queryInterval, slotRules, schedules, bookings, busyBlocks }) {
  const rangeLists = schedules.map((schedule) => listOpenRanges(schedule, now));
  const stepMs = (slotRules.slotStepMin ?? slotRules.durationMin) * MINUTE_MS;
  const containsTick = (range, tick) => range.start <= tick && tick < range.end;
  return listTicks(queryInterval).filter((start) => {
    const slot = { start, end: start + slotRules.durationMin * MINUTE_MS };
    return (
      rangeLists[0].some((range) => containsTick(range, start) && (start - range.start) % stepMs === 0) &&
      rangeLists.every((ranges) =>
        listTicks(slot).every((tick) => ranges.some((range) => containsTick(range, tick))),
      ) &&
      start >= now + slotRules.minNoticeMin * MINUTE_MS &&
      start <= now + slotRules.horizonDays * DAY_MS &&
      ![...bookings, ...busyBlocks].some((busy) => doIntervalsOverlap(addBuffers(slot, slotRules), busy)) &&
      !bookings.some((booking) => doIntervalsOverlap(slot, addBuffers(booking, booking)))
    );
  });
}

test('findFreeSlots equals a brute-force search around DST transitions', () => {
  fc.assert(
    fc.property(slotInputArbitrary, (input) => {
      expect(findFreeSlots(input)).toEqual(findFreeSlotsByBruteForce(input));
    }),
    { seed: 20270110, numRuns: 600 },
  );
});
