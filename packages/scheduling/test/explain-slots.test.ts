import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSlotExplainer, findFreeSlots, listExplainedStarts } from '../src';
import { slotInputArbitrary } from './slot-input-arbitrary';

const DATE = '2027-02-09';
const CLOSED_OVERRIDE = { date: DATE, closed: true, ranges: [] };

const parseTime = (time) => Date.parse(`${DATE}T${time}Z`);
const buildInterval = (startTime, endTime) => ({ start: parseTime(startTime), end: parseTime(endTime) });
const buildBooking = (startTime, endTime, bufferAfterMin = 0) => ({
  ...buildInterval(startTime, endTime),
  bufferBeforeMin: 0,
  bufferAfterMin,
});

function buildInput({ schedule = {}, slotRules = {}, bookings = [], busyBlocks = [] } = {}) {
  const weekly = { 2: [{ start: '09:30', end: '12:00' }] };
  return {
    now: Date.parse('2027-02-01T08:00:00Z'),
    queryInterval: buildInterval('08:00', '14:00'),
    slotRules: {
      durationMin: 60,
      bufferBeforeMin: 0,
      bufferAfterMin: 0,
      minNoticeMin: 0,
      horizonDays: 60,
      ...slotRules,
    },
    schedules: [{ timeZone: 'UTC', weekly, overrides: [], holidayDates: [], ...schedule }],
    bookings,
    busyBlocks,
  };
}

test.each([
  ['free', 'nothing closes it', {}],
  ['outside_hours', 'it ends after the hours', { slotRules: { durationMin: 120 } }],
  ['outside_hours', 'a holiday falls on a closed weekday', { schedule: { weekly: {}, holidayDates: [DATE] } }],
  ['holiday', 'its date is a holiday', { schedule: { holidayDates: [DATE] } }],
  ['override', 'an override closes its date', { schedule: { overrides: [CLOSED_OVERRIDE] } }],
  ['override', 'an override closes a holiday', { schedule: { overrides: [CLOSED_OVERRIDE], holidayDates: [DATE] } }],
  ['notice', 'it is too soon', { slotRules: { minNoticeMin: 9 * 24 * 60 } }],
  ['horizon', 'it is too far ahead', { slotRules: { horizonDays: 7 } }],
  ['booking', 'it overlaps a booking', { bookings: [buildBooking('11:00', '12:00')] }],
  ['calendar', 'it overlaps a busy block', { busyBlocks: [buildInterval('11:00', '12:00')] }],
  ['buffer', 'it overlaps a booking’s buffer', { bookings: [buildBooking('09:30', '10:30', 15)] }],
  [
    'buffer',
    'its buffer overlaps a busy block',
    { slotRules: { bufferAfterMin: 15 }, busyBlocks: [buildInterval('11:30', '12:00')] },
  ],
])('the reason for 10:30 is %s when %s', (expectedReason, _condition, options) => {
  expect(createSlotExplainer(buildInput(options))(parseTime('10:30'))).toBe(expectedReason);
});

test.each([
  ['an open day', {}],
  ['a closed date', { overrides: [CLOSED_OVERRIDE] }],
])(
  'the starts of %s step from the usual hours inside them, and from the interval’s start elsewhere',
  (_day, schedule) => {
    const expectedStarts = ['08:00', '09:00', '09:30', '10:30', '11:30', '12:00', '13:00'].map(parseTime);

    expect(listExplainedStarts(buildInput({ schedule }))).toEqual(expectedStarts);
  },
);

test('the starts explained as free equal the result of findFreeSlots', () => {
  fc.assert(
    fc.property(slotInputArbitrary, (input) => {
      const explainSlot = createSlotExplainer(input);
      const freeStarts = listExplainedStarts(input).filter((start) => explainSlot(start) === 'free');
      expect(freeStarts).toEqual(findFreeSlots(input));
    }),
    { seed: 20270110, numRuns: 600 },
  );
});
