import * as v from 'valibot';
import { locationSchema } from './locations';
import { colorSchema, meetingKindSchema } from './meeting-types';
import { hostSchema } from './users';

const participantSchema = v.object({
  id: v.string(),
  clientId: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  /** In a response: the client's phone number, or else the one typed at booking. */
  phoneE164: v.nullable(v.string()),
  timeZone: v.string(),
  /** Formats the times in their emails. Absent means true. */
  uses24HourClock: v.optional(v.boolean()),
  note: v.string(),
  status: v.picklist(['invited', 'accepted', 'declined']),
});
export type Participant = v.InferOutput<typeof participantSchema>;

const emailDeliverySchema = v.object({
  id: v.string(),
  recipientName: v.string(),
  status: v.picklist(['pending', 'sent', 'failed']),
});

const historyEntrySchema = v.object({
  id: v.string(),
  at: v.string(),
  /** The name of the person who acted. */
  by: v.string(),
  action: v.picklist([
    'created',
    'edited',
    'rescheduled',
    'cancelled',
    'reassigned',
    'host_removed',
    'participant_joined',
    'participant_added',
    'participant_accepted',
    'participant_declined',
    'participant_left',
    'participant_removed',
    'link_resent',
    'reminder_sent',
  ]),
  /** The previous start, for `rescheduled`. */
  fromStart: v.optional(v.string()),
  /** The participant whom a `participant_*` action concerns. */
  participantName: v.optional(v.string()),
  emails: v.array(emailDeliverySchema),
});
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

export const bookingSchema = v.object({
  id: v.string(),
  meetingTypeId: v.string(),
  meetingTypeName: v.string(),
  kind: meetingKindSchema,
  color: colorSchema,
  orgId: v.nullable(v.string()),
  hosts: v.array(hostSchema),
  title: v.string(),
  start: v.string(),
  end: v.string(),
  status: v.picklist(['confirmed', 'rescheduled', 'cancelled', 'completed']),
  location: locationSchema,
  maxParticipants: v.number(),
  participants: v.array(participantSchema),
  notes: v.string(),
  cancelReason: v.nullable(v.string()),
  history: v.array(historyEntrySchema),
  /** Increases with every change by a host or a participant. */
  version: v.number(),
});
export type Booking = v.InferOutput<typeof bookingSchema>;

/** A declined participant holds no seat. */
export function countTakenSeats(participants: Pick<Participant, 'status'>[]): number {
  return participants.filter(({ status }) => status !== 'declined').length;
}
