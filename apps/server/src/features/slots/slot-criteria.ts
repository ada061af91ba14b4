import type { HostMode } from '@repo/contracts';
import type { Interval, SlotRules } from '@repo/scheduling';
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
  /** A booking being rescheduled, which never conflicts with itself. */
  ignoredBookingId?: string;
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
    allowedInterval,
  };
}
