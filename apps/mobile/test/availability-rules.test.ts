import { createTimeFormatter } from '@repo/time';
import { groupOverrides, setOverrides } from '../src/features/schedules/date-overrides';
import { formatPeriod, summarizeWeek } from '../src/features/schedules/schedule-labels';
import { findNextRange, findRangesError, getUsualRanges, setRangeTime } from '../src/features/schedules/time-ranges';
import { foldExplanations } from '../src/features/slots/why-closed/explanation-runs';

const formatter = createTimeFormatter({ timeZone: 'UTC' });
const MORNING = { start: '09:00', end: '12:00' };

describe('time ranges', () => {
  test('a new range starts an hour after the last one ends', () => {
    expect(findNextRange([MORNING])).toEqual({ start: '13:00', end: '14:00' });
  });

  test('a new range goes before a range that ends at 24:00', () => {
    expect(findNextRange([{ start: '18:00', end: '24:00' }])).toEqual({ start: '17:00', end: '18:00' });
  });

  test('a full day takes no new range', () => {
    expect(findNextRange([{ start: '00:00', end: '24:00' }])).toBeUndefined();
  });

  test('a start after the end moves the end, at most to 24:00', () => {
    expect(setRangeTime(MORNING, 'start', '23:30')).toEqual({ start: '23:30', end: '24:00' });
  });

  test('the usual hours skip a day whose ranges overlap', () => {
    expect(getUsualRanges({ 1: [MORNING, MORNING], 2: [MORNING] })).toEqual([MORNING]);
  });

  test('an end before the start is an error', () => {
    expect(findRangesError([setRangeTime(MORNING, 'end', '08:00')])).toBe('The end must be after the start.');
  });
});

describe('date overrides', () => {
  const closedWeek = setOverrides([], { startDate: '2027-04-05', endDate: '2027-04-09', ranges: [] });

  test('other hours inside a closed period split it', () => {
    const overrides = setOverrides(closedWeek, { startDate: '2027-04-07', endDate: '2027-04-07', ranges: [MORNING] });

    expect(groupOverrides(overrides)).toEqual([
      { startDate: '2027-04-05', endDate: '2027-04-06', ranges: [] },
      { startDate: '2027-04-07', endDate: '2027-04-07', ranges: [MORNING] },
      { startDate: '2027-04-08', endDate: '2027-04-09', ranges: [] },
    ]);
  });

  test('equal overrides with a gap between them stay separate periods', () => {
    const overrides = setOverrides(closedWeek, { startDate: '2027-04-11', endDate: '2027-04-11', ranges: [] });

    expect(groupOverrides(overrides).map(({ endDate }) => endDate)).toEqual(['2027-04-09', '2027-04-11']);
  });

  test('a period that ends in another year names the years', () => {
    const period = { startDate: '2027-12-24', endDate: '2028-01-02' };

    expect(formatPeriod(period, '2027-03-01', formatter)).toBe('24 Dec 2027 – 2 Jan 2028');
  });
});

test.each([
  [1, ['Mon – Tue', 'Thu', 'Sun']],
  [0, ['Sun – Tue', 'Thu']],
])('the summary of a week with firstWeekday=%i joins adjacent equal days', (firstWeekday, expectedLabels) => {
  const weekly = { 0: [MORNING], 1: [MORNING], 2: [MORNING], 4: [MORNING] };

  expect(summarizeWeek(weekly, firstWeekday, formatter).map(({ label }) => label)).toEqual(expectedLabels);
});

describe('slot explanations', () => {
  test('times of different bookings are separate runs', () => {
    const explanations = [
      { start: '2027-03-01T09:00:00Z', reason: 'booking', bookingId: 'first' },
      { start: '2027-03-01T10:00:00Z', reason: 'booking', bookingId: 'second' },
    ];

    expect(foldExplanations(explanations, 0).map(({ bookingId }) => bookingId)).toEqual(['first', 'second']);
  });

  test('a time before now is past, not too soon', () => {
    const explanations = [
      { start: '2027-03-01T09:00:00Z', reason: 'notice' },
      { start: '2027-03-01T10:00:00Z', reason: 'notice' },
    ];

    const runs = foldExplanations(explanations, Date.parse('2027-03-01T09:30:00Z'));

    expect(runs.map(({ reason }) => reason)).toEqual(['past', 'notice']);
  });
});
