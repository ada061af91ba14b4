import { QueryClient } from '@tanstack/react-query';
import {
  dropEndedBookings,
  filterCachedBookings,
  mergeCancelledBookings,
} from '../src/features/bookings/agenda/agenda-bookings';
import { formatFailureReasons } from '../src/features/bookings/bulk/bulk-outcome';
import { findBulkTarget, formatCancelQuestion } from '../src/features/bookings/bulk/bulk-rules';
import { parseOffsetInput } from '../src/features/bookings/bulk/offset-input';
import { createSelectionStore } from '../src/features/bookings/bulk/selection-store';
import { truncateBookingLists } from '../src/features/bookings/queries';

const NOON = Date.parse('2027-03-09T12:00:00Z');

function buildBooking(id, hour, overrides = {}) {
  const [start, end] = [`2027-03-09T${hour}:00:00Z`, `2027-03-09T${hour}:30:00Z`];
  return {
    id,
    start,
    end,
    status: 'confirmed',
    title: 'Review',
    meetingTypeName: 'Review',
    orgId: null,
    hosts: [],
    participants: [],
    ...overrides,
  };
}

function listIds(bookings) {
  return bookings.map(({ id }) => id);
}

describe('agenda list', () => {
  test('drops a cached booking that has ended', () => {
    expect(listIds(dropEndedBookings([buildBooking('ended', 11), buildBooking('started', 12)], NOON))).toEqual([
      'started',
    ]);
  });

  test('keeps a cancelled booking at its position, once', () => {
    const [first, second, third] = [buildBooking('a', 13), buildBooking('b', 14), buildBooking('c', 15)];

    const bookings = mergeCancelledBookings([second, third], [third, first]);

    expect(bookings.map(({ id, status }) => `${id} ${status}`)).toEqual(['a cancelled', 'b confirmed', 'c cancelled']);
  });

  test('a list of 60 pages is truncated to 10, and keeps its age', () => {
    const queryClient = new QueryClient();
    const queryKey = ['bookings', 'list', { filter: 'past' }];
    const pageParams = Array.from({ length: 60 }, (_, index) => String(index));
    queryClient.setQueryData(
      queryKey,
      { pageParams, pages: pageParams.map(() => ({ items: [] })) },
      { updatedAt: NOON },
    );

    truncateBookingLists(queryClient);

    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey);
    expect([data.pages.length, data.pageParams.length, dataUpdatedAt]).toEqual([10, 10, NOON]);
  });

  test('the offline search respects the host filter', () => {
    const bookings = [
      buildBooking('match', 13, { hosts: [{ id: 'rina' }], title: 'Café launch' }),
      buildBooking('other host', 14, { hosts: [{ id: 'jonas' }], title: 'Café launch' }),
      buildBooking('other title', 15, { hosts: [{ id: 'rina' }] }),
    ];

    expect(listIds(filterCachedBookings(bookings, { hostId: 'rina', search: 'LAUNCH cafe' }))).toEqual(['match']);
  });
});

describe('selection', () => {
  const BOOKING_IDS = Array.from({ length: 250 }, (_, index) => `booking-${index}`);

  test('Select all takes the first 200 bookings', () => {
    const selection = createSelectionStore();

    selection.selectIds(BOOKING_IDS);

    expect([...selection.getSelectedIds()]).toEqual(BOOKING_IDS.slice(0, 200));
  });

  test('a 201st booking is refused', () => {
    const selection = createSelectionStore();
    selection.selectIds(BOOKING_IDS);

    expect(selection.toggleId('booking-200')).toBe(false);
    expect(selection.getSelectedIds().size).toBe(200);
  });
});

describe('bulk actions', () => {
  test.each([
    ['reschedule', ['upcoming']],
    ['cancel', ['upcoming']],
    ['delete', ['ended', 'cancelled and ended']],
  ])('%s applies to %j', (action, expectedIds) => {
    const bookings = [
      buildBooking('ended', 10),
      buildBooking('cancelled and ended', 11, { status: 'cancelled' }),
      buildBooking('upcoming', 13),
      buildBooking('cancelled', 14, { status: 'cancelled' }),
    ];

    expect(listIds(findBulkTarget(action, bookings, { organization: null }, NOON).bookings)).toEqual(expectedIds);
  });

  test('the cancel question counts each address once, and nobody who declined or has none', () => {
    const mei = { email: 'mei@example.com', status: 'accepted' };
    const others = [
      { email: 'tom@example.com', status: 'declined' },
      { email: null, status: 'accepted' },
    ];
    const bookings = [
      buildBooking('a', 13, { participants: [mei] }),
      buildBooking('b', 14, { participants: [mei, ...others] }),
    ];

    expect(formatCancelQuestion(bookings)).toBe('Cancel 2 meetings and email 1 person?');
  });

  test('the cancel question names no email when none is sent', () => {
    expect(formatCancelQuestion([buildBooking('a', 13)])).toBe('Cancel 1 meeting?');
  });

  test('several failure reasons are listed with their counts', () => {
    const items = ['Slot no longer free', undefined, 'Already over', 'Slot no longer free'].map((failureReason) => ({
      failureReason,
    }));

    expect(formatFailureReasons(items)).toBe('Slot no longer free (2) · Already over (1)');
  });

  test.each([
    ['later', ' 2 ', 'hours', { offset: { amount: 120, unit: 'minutes' } }],
    ['earlier', '7', 'days', { offset: { amount: -7, unit: 'days' } }],
    ['earlier', '', 'days', { error: 'Choose how far to move.' }],
    ['later', '1,5', 'hours', { error: 'Enter a whole number, such as 45.' }],
    ['later', '366', 'days', { error: 'Move by at most 365 days.' }],
  ])('the offset %s by "%s" %s gives %j', (direction, amountText, unit, expected) => {
    expect(parseOffsetInput({ direction, amountText, unit })).toEqual(expected);
  });
});
