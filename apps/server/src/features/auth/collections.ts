import type { NotificationSettings, VerificationPurpose } from '@repo/contracts';
import type { IndexDescription } from 'mongodb';

export interface UserDocument {
  _id: string;
  email: string;
  displayName: string;
  timeZone: string;
  /** Absent means true. */
  uses24HourClock?: boolean;
  handle: string;
  passwordHash: string | null;
  notificationSettings: NotificationSettings;
  /** Incremented by each sign-in with a password. */
  version?: number;
  createdAt: Date;
}

/** A current or former handle. Former ones stay reserved and redirect, because QR codes get printed. */
export interface HandleDocument {
  _id: string;
  profileKind: 'user' | 'organization';
  profileId: string;
}

/** One sign-in on one phone. */
export interface SessionDocument {
  _id: string;
  userId: string;
  accessTokenHash: string;
  accessTokenExpiresAt: Date;
  /** The refresh token that was used last (or issued at sign-in), followed by its unused successors. */
  refreshTokenHashes: string[];
  /** Stored here so that it ends with the session. */
  pushToken?: string;
  expiresAt: Date;
}

/** `emailed` awaits its code or link; `verified` awaits a profile or a new password. */
export interface VerificationDocument {
  _id: string;
  email: string;
  purpose: VerificationPurpose;
  stage: 'emailed' | 'verified';
  tokenHash: string;
  codeHash?: string;
  expiresAt: Date;
}

export const INDEXES: Record<'users' | 'handles' | 'sessions' | 'verifications', IndexDescription[]> = {
  users: [{ key: { email: 1 }, unique: true }],
  handles: [{ key: { profileId: 1 } }],
  sessions: [
    { key: { accessTokenHash: 1 } },
    { key: { refreshTokenHashes: 1 } },
    { key: { userId: 1 } },
    { key: { pushToken: 1 }, sparse: true },
    { key: { expiresAt: 1 }, expireAfterSeconds: 0 },
  ],
  verifications: [{ key: { tokenHash: 1 } }, { key: { email: 1 } }, { key: { expiresAt: 1 }, expireAfterSeconds: 0 }],
};
