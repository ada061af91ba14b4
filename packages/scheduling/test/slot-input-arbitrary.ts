import { DAY_MS, getDateOfWallTime, MINUTE_MS } from '@repo/time';
import fc from 'fast-check';

export const TICK_MS = 15 * MINUTE_MS;
export const DAY_OFFSETS = [-2, -1, 0, 1, 2, 3, 4, 5, 6];
const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'America/Havana'];
// Each is two days before a DST transition in one of TIME_ZONES.
const BASE_DAYS = ['2027-03-12', '2027-03-26', '2027-04-02', '2027-10-01', '2027-10-29', '2027-11-05'].map(Date.parse);

const formatTick = (tick) =>
  `${String(Math.floor(tick / 4)).padStart(2, '0')}:${String((tick % 4) * 15).padStart(2, '0')}`;
const generateMinutes = (min, max) => fc.integer({ min, max }).map((tickCount) => tickCount * 15);

const rangesArbitrary = fc
  .uniqueArray(fc.oneof(fc.integer({ min: 0, max: 96 }), fc.constantFrom(0, 9, 12, 96)), { maxLength: 6 })
  .map((ticks) => {
    const times = ticks.sort((first, second) => first - second).map(formatTick);
    return times.flatMap((end, index) => (index % 2 === 1 ? [{ start: times[index - 1], end }] : []));
  });

function generateInput(baseDay) {
  const date = fc.constantFrom(...DAY_OFFSETS).map((offset) => getDateOfWallTime(baseDay + offset * DAY_MS));
  const instant = fc.integer({ min: 0, max: 4 * 96 }).map((tick) => baseDay + tick * TICK_MS);
  const interval = fc
    .tuple(instant, generateMinutes(1, 12))
    .map(([start, minutes]) => ({ start, end: start + minutes * MINUTE_MS }));
  const buffers = { bufferBeforeMin: generateMinutes(0, 3), bufferAfterMin: generateMinutes(0, 3) };
  const schedule = fc.record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    weekly: fc.array(rangesArbitrary, { minLength: 7, maxLength: 7 }),
    overrides: fc.uniqueArray(fc.record({ date, closed: fc.boolean(), ranges: rangesArbitrary }), {
      maxLength: 2,
      selector: (override) => override.date,
    }),
    holidayDates: fc.array(date, { maxLength: 2 }),
  });
  return fc.record({
    now: fc.constant(baseDay),
    queryInterval: generateMinutes(0, 96).map((minutes) => ({
      start: baseDay + minutes * MINUTE_MS,
      end: baseDay + 4 * DAY_MS,
    })),
    slotRules: fc.record({
      ...buffers,
      durationMin: generateMinutes(1, 8),
      slotStepMin: fc.option(generateMinutes(1, 8)),
      minNoticeMin: generateMinutes(0, 120),
      horizonDays: fc.integer({ min: 2, max: 5 }),
    }),
    schedules: fc.array(schedule, { minLength: 1, maxLength: 2 }),
    bookings: fc.array(fc.tuple(interval, fc.record(buffers)).map(([times, rest]) => ({ ...times, ...rest }))),
    busyBlocks: fc.array(interval, { maxLength: 4 }),
  });
}

export const slotInputArbitrary = fc.constantFrom(...BASE_DAYS).chain(generateInput);
