import { LIMITS, type PollDraft } from '@repo/contracts';
import { DAY_MS, getLocalDate, groupByLocalDate } from '@repo/time';
import type { UserContext } from '../../context';
import { loadEditableMeetingType } from '../meeting-types/load-meeting-type';
import { createDefaultHosting, resolveHosting } from '../meeting-types/resolve-hosting';
import { listFreeSlots } from '../slots/list-free-slots';

const SEARCH_RANGE_MS = 28 * DAY_MS;
const SLOT_STEP_MIN = 30;
/** The relative position of each suggestion among its day's free slots, so that the times of day vary. */
const DAY_POSITIONS = [0.15, 0.7, 0.3, 0.85, 0.55];

/** The draft's hosts and schedule pass the checks of saving it, so that it reveals no other calendar. */
export async function suggestPollSlots(context: UserContext, draft: PollDraft): Promise<{ candidateSlots: string[] }> {
  const { meetingTypeId, durationMin, bufferBeforeMin, bufferAfterMin, candidateSlots, closesAt } = draft;
  const { timeZone } = context.actor.user;
  const stored = meetingTypeId
    ? await loadEditableMeetingType(context, meetingTypeId)
    : createDefaultHosting(context, draft);
  const { hostIds, scheduleId } = await resolveHosting(context, stored, draft);
  const slotRules = {
    durationMin,
    bufferBeforeMin,
    bufferAfterMin,
    slotStepMin: SLOT_STEP_MIN,
    minNoticeMin: 0,
    horizonDays: LIMITS.maxHorizonDays,
  };
  const start = Math.max(context.clock.getNow().getTime() + DAY_MS, closesAt ? Date.parse(closesAt) : 0);
  const slots = await listFreeSlots(
    context,
    { hostIds, scheduleId, slotRules, hostMode: 'collective', strictness: 'step' },
    { start, end: start + SEARCH_RANGE_MS },
  );

  const usedDates = new Set(candidateSlots.map((candidate) => getLocalDate(Date.parse(candidate), timeZone)));
  const days = [...groupByLocalDate(slots, (slot) => slot.start, timeZone)].filter(([date]) => !usedDates.has(date));
  return {
    candidateSlots: DAY_POSITIONS.flatMap((position, dayIndex) => {
      const [, daySlots = []] = days[dayIndex] ?? [];
      const slot = daySlots[Math.floor(position * daySlots.length)];
      return slot ? new Date(slot.start).toISOString() : [];
    }),
  };
}
