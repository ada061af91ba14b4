import type { HostMode, MeetingKind, MeetingLocation } from '@repo/contracts';
import type { PaletteName } from '@repo/design-tokens';
import type { SlotRules } from '@repo/scheduling';
import type { IndexDescription } from 'mongodb';
import type { PollSettings } from '../polls/collections';

export interface MeetingTypeDocument extends Required<SlotRules> {
  _id: string;
  ownerId: string;
  orgId: string | null;
  /** The user or organization under whose handle the type is published. */
  profileId: string;
  slug: string;
  hostIds: string[];
  hostMode: HostMode;
  name: string;
  description: string;
  color: PaletteName;
  kind: MeetingKind;
  maxParticipants: number;
  /** Null applies each host's global schedule. */
  scheduleId: string | null;
  location: MeetingLocation;
  /** Non-null exactly when the type is secret. */
  secretToken: string | null;
  poll: PollSettings | null;
  active: boolean;
  /** Counts every booking ever created. The increment makes a concurrent edit or deletion conflict with a booking. */
  bookingCount: number;
  /** Maps a round-robin host's id to the `bookingCount` of their latest assignment. */
  lastAssignments: Record<string, number>;
  createdAt: Date;
}

export const INDEXES: Record<'meetingTypes', IndexDescription[]> = {
  meetingTypes: [
    { key: { profileId: 1, slug: 1 }, unique: true },
    { key: { hostIds: 1 } },
    { key: { scheduleId: 1 } },
    { key: { orgId: 1, ownerId: 1 } },
  ],
};
