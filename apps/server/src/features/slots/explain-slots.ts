import type { SlotExplanation } from '@repo/contracts';
import { createSlotExplainer, listExplainedStarts, type Interval } from '@repo/scheduling';
import { getDateRangeInterval, MINUTE_MS } from '@repo/time';
import type { UserContext } from '../../context';
import { buildHostVisibilityFilter } from '../../permissions';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import { listFreeSlots } from './list-free-slots';
import { loadHostCalendars, type BookedInterval, type HostCalendar } from './load-host-calendars';
import { buildSlotCriteria, type SlotCriteria } from './slot-criteria';

type ClosedSlotExplainer = (start: number) => Pick<SlotExplanation, 'reason' | 'bookingId'>;

async function listVisibleBookings(
  { collections, actor }: UserContext,
  calendars: HostCalendar[],
): Promise<BookedInterval[]> {
  const bookings = calendars.flatMap((calendar) => calendar.bookings);
  const filter = { _id: { $in: bookings.map(({ id }) => id) }, ...buildHostVisibilityFilter(actor) };
  const visibleIds = new Set(await collections.bookings.distinct('_id', filter));
  return bookings.filter(({ id }) => visibleIds.has(id));
}

/** Reads only `visibleBookings`, a custom schedule and the actor's own calendar, so no reason reveals a teammate's data. */
async function createClosedSlotExplainer(
  context: UserContext,
  criteria: SlotCriteria,
  day: Interval,
  visibleBookings: BookedInterval[],
): Promise<ClosedSlotExplainer> {
  const hostIds = criteria.hostIds.filter((hostId) => hostId === context.actor.user._id);
  const [ownCalendar] = await loadHostCalendars(context, { ...criteria, hostIds, hostMode: 'collective' }, day);
  if (!ownCalendar) throw new Error('loadHostCalendars must return one calendar for hostMode=collective');
  const explainSlot = createSlotExplainer({ ...ownCalendar, bookings: visibleBookings });

  return (start) => {
    const reason = explainSlot(start);
    if (reason === 'free') return { reason: 'teammate_unavailable' };
    if (reason !== 'booking') return { reason };
    const end = start + criteria.slotRules.durationMin * MINUTE_MS;
    return { reason, bookingId: visibleBookings.find((booking) => booking.start < end && start < booking.end)?.id };
  };
}

/** `listFreeSlots` decides which times are free, so group seats and round robin agree with the booking page. */
export async function explainSlots(
  context: UserContext,
  meetingTypeId: string,
  { date, timeZone }: { date: string; timeZone: string },
): Promise<{ items: SlotExplanation[] }> {
  const criteria = buildSlotCriteria(await loadVisibleMeetingType(context, meetingTypeId));
  const day = getDateRangeInterval(date, date, timeZone);
  const [freeSlots, calendars] = await Promise.all([
    listFreeSlots(context, criteria, day),
    loadHostCalendars(context, criteria, day),
  ]);
  const visibleBookings = await listVisibleBookings(context, calendars);
  const explainClosedSlot = await createClosedSlotExplainer(context, criteria, day, visibleBookings);

  const freeSlotsByStart = new Map(freeSlots.map((slot) => [slot.start, slot]));
  const starts = new Set([...freeSlotsByStart.keys(), ...calendars.flatMap(listExplainedStarts)]);
  const items = [...starts]
    .sort((first, second) => first - second)
    .map((start): SlotExplanation => {
      const freeSlot = freeSlotsByStart.get(start);
      const isoStart = new Date(start).toISOString();
      if (freeSlot) return { start: isoStart, reason: 'free', freeSeatCount: freeSlot.freeSeatCount };
      return { start: isoStart, ...explainClosedSlot(start) };
    });
  return { items };
}
