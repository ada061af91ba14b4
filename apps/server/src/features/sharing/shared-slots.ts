import type { ShareSelection, Slot } from '@repo/contracts';
import type { Interval } from '@repo/scheduling';
import { getDateRangeInterval } from '@repo/time';
import type { Context, UserContext } from '../../context';
import { ApiError, createValidationError } from '../../http/api-error';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import { isPollOpen } from '../polls/is-poll-open';
import { listVotableCandidates } from '../polls/list-votable-candidates';
import { requirePoll } from '../polls/load-poll';
import { listFreeSlots, type FreeSlot } from '../slots/list-free-slots';
import { buildSlotCriteria } from '../slots/slot-criteria';
import type { ShareLinkDocument } from './collections';

/** A free slot, or a candidate of a poll. */
export type SharedSlot = Pick<FreeSlot, 'start' | 'freeSeatCount'>;

export interface SlotSelection {
  meetingType: MeetingTypeDocument;
  slots: SharedSlot[];
}

export function getSharedInterval({ rangeStart, rangeEnd, timeZone }: ShareSelection | ShareLinkDocument): Interval {
  return rangeStart && rangeEnd ? getDateRangeInterval(rangeStart, rangeEnd, timeZone) : { start: 0, end: Infinity };
}

/** Lists the free slots, or the candidates of an open poll that take votes, that start in `interval`, ascending. */
export async function listSharedSlots(
  context: Context,
  meetingType: MeetingTypeDocument,
  interval: Interval,
): Promise<SharedSlot[]> {
  if (!meetingType.poll) return listFreeSlots(context, buildSlotCriteria(meetingType), interval);

  if (!isPollOpen(meetingType, context.clock.getNow()))
    throw new ApiError('poll_closed', `poll ${meetingType._id} is closed`);
  const candidates = await listVotableCandidates(context, requirePoll(meetingType), { allowedInterval: interval });
  return candidates.filter(({ isFull }) => !isFull).map(({ start }) => ({ start: start.getTime() }));
}

export function assertSlotsNotEmpty(slots: SharedSlot[]): void {
  if (slots.length === 0) throw new ApiError('no_free_slots', 'no free slot between rangeStart and rangeEnd');
}

/** Loads a meeting type that the actor may share, with the slots of `selection`. */
export async function loadSlotSelection(
  context: UserContext,
  meetingTypeId: string,
  selection: ShareSelection,
): Promise<SlotSelection> {
  const meetingType = await loadVisibleMeetingType(context, meetingTypeId);
  if (!meetingType.active) throw new ApiError('meeting_type_inactive', `meeting type ${meetingTypeId} is inactive`);
  if (!meetingType.poll && !selection.rangeStart)
    throw createValidationError({ rangeEnd: 'Choose the days to share.' });
  return { meetingType, slots: await listSharedSlots(context, meetingType, getSharedInterval(selection)) };
}

export async function previewSharedSlots(
  context: UserContext,
  meetingTypeId: string,
  selection: ShareSelection,
): Promise<{ slots: Slot[] }> {
  const { slots } = await loadSlotSelection(context, meetingTypeId, selection);
  return { slots: slots.map(({ start, freeSeatCount }) => ({ start: new Date(start).toISOString(), freeSeatCount })) };
}
