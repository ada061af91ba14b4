import { expect, test } from 'vitest';
import { findFreeSlots } from '../src';

function listSlotTimes({ date = '2027-02-09', timeZone = 'UTC', hours, slotRules = {}, bookings = [] }) {
  const ranges = hours.map((range) => ({ start: range.slice(0, 5), end: range.slice(6) }));
  const starts = findFreeSlots({
    now: Date.parse('2027-01-11'),
    queryInterval: { start: Date.parse(date), end: Date.parse(`${date}T24:00Z`) },
    slotRules: {
      durationMin: 60,
      bufferBeforeMin: 0,
      bufferAfterMin: 0,
      minNoticeMin: 0,
      horizonDays: 365,
      ...slotRules,
    },
    schedules: [{ timeZone, weekly: Array(7).fill(ranges), overrides: [], holidayDates: [] }],
    bookings,
    busyBlocks: [],
  });
  return starts.map((start) => new Date(start).toISOString().slice(11, 16));
}

test('a range that contains the DST gap is one hour shorter', () => {
  expect(listSlotTimes({ date: '2027-03-14', timeZone: 'America/New_York', hours: ['01:00-04:00'] })).toEqual([
    '06:00',
    '07:00',
  ]);
});

test('a slot crosses midnight when the next range touches', () => {
  expect(listSlotTimes({ hours: ['00:00-01:00', '23:30-24:00'] })).toEqual(['00:00', '23:30']);
});

test('Vancouver stays on UTC-7 in January 2027', () => {
  expect(listSlotTimes({ date: '2027-01-20', timeZone: 'America/Vancouver', hours: ['09:00-10:00'] })).toEqual([
    '16:00',
  ]);
});

test('two buffers may overlap each other', () => {
  const buffers = { bufferBeforeMin: 20, bufferAfterMin: 20 };
  const booking = { start: Date.parse('2027-02-09T10:00Z'), end: Date.parse('2027-02-09T10:30Z'), ...buffers };

  const times = listSlotTimes({
    hours: ['09:00-11:30'],
    slotRules: { durationMin: 30, ...buffers },
    bookings: [booking],
  });

  expect(times).toEqual(['09:00', '11:00']);
});
