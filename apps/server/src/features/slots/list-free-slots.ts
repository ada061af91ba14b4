import type { Slot } from '@repo/contracts';
import { createConflictCheck, createFreeSlotCheck, findFreeSlots, type Interval } from '@repo/scheduling';
import { MINUTE_MS } from '@repo/time';
import type { Context } from '../../context';
import { loadHostCalendars, type BookedInterval, type HostCalendar } from './load-host-calendars';
import type { SlotCriteria } from './slot-criteria';

export interface FreeSlot {
  start: number;
  /** All hosts of a collective type, or the round-robin hosts who are free. */
  freeHostIds: string[];
  /** Set for a group type. */
  freeSeatCount?: number;
  /** The group booking that an invitee joins by taking this slot. */
  groupBookingId?: string;
}

/** A group booking stays listed, also off the step, while the other checks pass without counting that booking. */
function isJoinable(calendar: HostCalendar, booking: BookedInterval): boolean {
  const { start, end, bufferBeforeMin, bufferAfterMin } = booking;
  if (start < calendar.queryInterval.start || start >= calendar.queryInterval.end) return false;
  const isFree = createFreeSlotCheck({
    ...calendar,
    queryInterval: { start, end },
    slotRules: { ...calendar.slotRules, durationMin: (end - start) / MINUTE_MS, bufferBeforeMin, bufferAfterMin },
    bookings: calendar.bookings.filter((other) => other !== booking),
  });
  return isFree(start);
}

function listJoinableSlots(calendar: HostCalendar, { group }: SlotCriteria): FreeSlot[] {
  if (!group) return [];
  return calendar.bookings
    .filter(
      (booking) => booking.meetingTypeId === group.meetingTypeId && booking.takenSeatCount < group.maxParticipants,
    )
    .filter((booking) => isJoinable(calendar, booking))
    .map((booking) => ({
      start: booking.start,
      freeHostIds: booking.hostIds,
      freeSeatCount: group.maxParticipants - booking.takenSeatCount,
      groupBookingId: booking.id,
    }));
}

async function collectFreeSlots(
  context: Context,
  criteria: SlotCriteria,
  interval: Interval,
  findStarts: (calendar: HostCalendar) => number[],
): Promise<FreeSlot[]> {
  const queryInterval = {
    start: Math.max(interval.start, criteria.allowedInterval?.start ?? 0, context.clock.getNow().getTime()),
    end: Math.min(interval.end, criteria.allowedInterval?.end ?? Infinity),
  };
  if (queryInterval.start >= queryInterval.end || criteria.hostIds.length === 0) return [];

  const slotsByStart = new Map<number, FreeSlot>();
  for (const calendar of await loadHostCalendars(context, criteria, queryInterval)) {
    for (const start of findStarts(calendar)) {
      const slot = slotsByStart.get(start) ?? {
        start,
        freeHostIds: [],
        freeSeatCount: criteria.group?.maxParticipants,
      };
      slot.freeHostIds.push(...calendar.hostIds);
      slotsByStart.set(start, slot);
    }
    for (const slot of listJoinableSlots(calendar, criteria)) slotsByStart.set(slot.start, slot);
  }
  if (criteria.excludedStart !== undefined) slotsByStart.delete(criteria.excludedStart);
  return [...slotsByStart.values()].sort((first, second) => first.start - second.start);
}

/** Lists the free slots on the step that start in `interval`, ascending. */
export function listFreeSlots(context: Context, criteria: SlotCriteria, interval: Interval): Promise<FreeSlot[]> {
  return collectFreeSlots(context, criteria, interval, findFreeSlots);
}

/** Returns the slot at `start` if it passes the checks of `criteria.strictness`. */
export async function findFreeSlot(
  context: Context,
  criteria: SlotCriteria,
  start: number,
): Promise<FreeSlot | undefined> {
  const [slot] = await collectFreeSlots(context, criteria, { start, end: start + 1 }, (calendar) => {
    if (criteria.strictness === 'step') return findFreeSlots(calendar);
    return [start].filter(
      criteria.strictness === 'schedule' ? createFreeSlotCheck(calendar) : createConflictCheck(calendar),
    );
  });
  return slot;
}

/** Answers a slot query of the API. */
export async function querySlots(
  context: Context,
  criteria: SlotCriteria,
  { from, to }: { from: string; to: string },
): Promise<{ slots: Slot[] }> {
  const slots = await listFreeSlots(context, criteria, { start: Date.parse(from), end: Date.parse(to) });
  return { slots: slots.map(({ start, freeSeatCount }) => ({ start: new Date(start).toISOString(), freeSeatCount })) };
}
