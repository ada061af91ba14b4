import { LIMITS, type HostMode } from '@repo/contracts';
import type { Interval, SlotRules } from '@repo/scheduling';
import { MINUTE_MS } from '@repo/time';
import { ApiError } from '../../http/api-error';
import { canEditRecord, type Actor } from '../../permissions';
import type { BookingDocument } from '../bookings/collections';
import type { MeetingTypeDocument } from '../meeting-types/collections';

/** Says which checks a slot must pass, and for whom. Listing and reserving use the same criteria. */
export interface SlotCriteria {
  hostIds: string[];
  hostMode: HostMode;
  slotRules: SlotRules;
  /** Null applies each host's global schedule. */
  scheduleId: string | null;
  /**
   * - `step`: the whole free slot rule.
   * - `schedule`: any start inside the schedule, notice and horizon.
   * - `conflicts`: any future start without a conflict.
   */
  strictness: 'step' | 'schedule' | 'conflicts';
  /** Makes this type's bookings joinable while they have a free seat. */
  group?: { meetingTypeId: string; maxParticipants: number };
  /** This group type's bookings block time whoever hosts them, since it has one booking per start. */
  groupTypeId?: string;
  /** In a preview, these replace the stored bookings with the same ids. */
  plannedBookings?: BookingDocument[];
  /** A booking being rescheduled, which never conflicts with itself. */
  ignoredBookingId?: string;
  /** The current start of a booking being rescheduled, which is not offered. */
  excludedStart?: number;
  /** Restricts slot starts to a share link's date range. */
  allowedInterval?: Interval;
}

/** The criteria for an invitee's new booking. Other paths start from these and replace fields. */
export function buildSlotCriteria(meetingType: MeetingTypeDocument, allowedInterval?: Interval): SlotCriteria {
  const { _id: meetingTypeId, hostIds, hostMode, scheduleId, kind, maxParticipants } = meetingType;
  return {
    hostIds,
    hostMode,
    scheduleId,
    slotRules: meetingType,
    strictness: 'step',
    group: kind === 'group' ? { meetingTypeId, maxParticipants } : undefined,
    groupTypeId: kind === 'group' ? meetingTypeId : undefined,
    allowedInterval,
  };
}

/**
 * The criteria for a booking that `actor` creates. A round-robin co-host books their own time only,
 * because they could not see a booking that went to a teammate.
 */
export function buildHostCriteria(meetingType: MeetingTypeDocument, actor: Actor): SlotCriteria {
  const isRestricted = meetingType.hostMode === 'round_robin' && !canEditRecord(actor, meetingType);
  const hostIds = isRestricted ? [actor.user._id] : meetingType.hostIds;
  return { ...buildSlotCriteria(meetingType), hostIds, strictness: 'schedule' };
}

/** The criteria for an existing booking without its type's rules. It keeps its own duration, buffers and hosts. */
export function buildConflictCriteria(booking: BookingDocument): SlotCriteria {
  const { _id, hostIds, start, end, bufferBeforeMin, bufferAfterMin, kind, meetingTypeId } = booking;
  const durationMin = (end.getTime() - start.getTime()) / MINUTE_MS;
  return {
    hostIds,
    hostMode: 'collective',
    scheduleId: null,
    slotRules: { durationMin, bufferBeforeMin, bufferAfterMin, minNoticeMin: 0, horizonDays: LIMITS.maxHorizonDays },
    strictness: 'conflicts',
    groupTypeId: kind === 'group' ? meetingTypeId : undefined,
    ignoredBookingId: _id,
  };
}

/** The criteria for a host's reschedule. `meetingType` is null once it is deleted. */
export function buildRescheduleCriteria(
  booking: BookingDocument,
  meetingType: MeetingTypeDocument | null,
): SlotCriteria {
  const criteria = { ...buildConflictCriteria(booking), excludedStart: booking.start.getTime() };
  if (!meetingType || meetingType.kind === 'poll') return criteria;
  const { scheduleId, minNoticeMin, horizonDays, slotStepMin, durationMin } = meetingType;
  return {
    ...criteria,
    scheduleId,
    slotRules: { ...criteria.slotRules, minNoticeMin, horizonDays, slotStepMin: slotStepMin ?? durationMin },
    strictness: 'schedule',
  };
}

/** A poll has candidates instead of slots, and only its confirmation creates a booking. */
export function assertHasSlots({ kind }: MeetingTypeDocument): void {
  if (kind === 'poll') throw new ApiError('not_found', 'a meeting type with kind=poll has no slots');
}
