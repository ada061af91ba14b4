import type { HistoryEntry, MeetingKind, MeetingLocation, Participant } from '@repo/contracts';
import type { PaletteName } from '@repo/design-tokens';
import type { Buffers } from '@repo/scheduling';
import type { IndexDescription } from 'mongodb';

/** A host is stored by id, so that the history follows a rename and outlives the account without its name. */
export type BookingActor = { userId: string } | { name: string };

export interface EmailDeliveryDocument {
  id: string;
  recipient: { userId: string } | { name: string; email: string };
  status: HistoryEntry['emails'][number]['status'];
}

export interface HistoryEntryDocument {
  id: string;
  at: Date;
  by: BookingActor;
  action: HistoryEntry['action'];
  fromStart?: Date;
  participantName?: string;
  emails: EmailDeliveryDocument[];
}

/** A booking copies what it needs from its meeting type, so later changes to the type leave it as it is. */
export interface BookingDocument extends Buffers {
  _id: string;
  meetingTypeId: string;
  meetingTypeName: string;
  kind: MeetingKind;
  color: PaletteName;
  ownerId: string;
  orgId: string | null;
  hostIds: string[];
  title: string;
  start: Date;
  end: Date;
  /** `completed` is derived from `end` when a booking is read. */
  status: 'confirmed' | 'rescheduled' | 'cancelled';
  location: MeetingLocation;
  maxParticipants: number;
  participants: Participant[];
  /** Those who left or were removed. Their manage links show the booking as cancelled. */
  formerParticipants?: Participant[];
  notes: string;
  cancelReason: string | null;
  history: HistoryEntryDocument[];
  /** The SEQUENCE of its iCalendar event. */
  sequence: number;
  version: number;
  /** See `buildSearchPrefixes`. Queries for display leave it out. */
  searchPrefixes?: string[];
  createdAt: Date;
}

/** Matches the bookings that block time. */
export const ACTIVE_STATUS_FILTER: { $in: BookingDocument['status'][] } = { $in: ['confirmed', 'rescheduled'] };

export interface HostLockDocument {
  /** The host's user id. */
  _id: string;
  version: number;
}

export interface IdempotencyKeyDocument {
  _id: string;
  bookingId: string;
  expiresAt: Date;
}

// Queries name these in a `hint`, where the planner would otherwise choose a slower index or plan on every call.
export const HOST_CALENDAR_INDEX = { hostIds: 1, start: 1 };
export const HOST_LIST_INDEX = { hostIds: 1, orgId: 1, status: 1, start: 1, _id: 1 };
export const OWNER_LIST_INDEX = { ownerId: 1, orgId: 1, status: 1, start: 1, _id: 1 };
export const SEARCH_INDEX = { orgId: 1, searchPrefixes: 1, status: 1, start: 1, _id: 1 };
export const CLIENT_INDEX = { 'participants.clientId': 1, start: 1, _id: 1 };

export const INDEXES: Record<'bookings' | 'hostLocks' | 'idempotencyKeys', IndexDescription[]> = {
  bookings: [
    { key: HOST_CALENDAR_INDEX },
    { key: HOST_LIST_INDEX },
    { key: OWNER_LIST_INDEX },
    { key: { orgId: 1, status: 1, start: 1, _id: 1 } },
    { key: { meetingTypeId: 1, start: 1 } },
    { key: SEARCH_INDEX },
    { key: CLIENT_INDEX },
    { key: { 'participants.id': 1 } },
    { key: { 'formerParticipants.id': 1 }, sparse: true },
  ],
  hostLocks: [],
  idempotencyKeys: [{ key: { expiresAt: 1 }, expireAfterSeconds: 0 }],
};
