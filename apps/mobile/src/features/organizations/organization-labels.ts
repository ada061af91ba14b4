import type { Completion, Role } from '@repo/contracts';
import { DAY_MS, formatCount } from '@repo/time';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', admin: 'Admin', member: 'Member' };

/** Completes "You are …". */
export const ROLE_PHRASES: Record<Role, string> = { owner: 'the owner', admin: 'an admin', member: 'a member' };

export function formatExpiry(expiresAt: string, now: number): string {
  const remainingMs = Date.parse(expiresAt) - now;
  if (remainingMs <= 0) return 'expired';
  if (remainingMs < DAY_MS) return 'expires within a day';
  return `expires in ${formatCount(Math.round(remainingMs / DAY_MS), 'day')}`;
}

export function describeCompletion({ isComplete }: Completion): string | undefined {
  return isComplete ? undefined : 'The remaining bookings and records will be updated in a few minutes.';
}
