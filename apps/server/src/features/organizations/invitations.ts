import { INVITATION_LIFETIME_DAYS, type SentInvitation } from '@repo/contracts';
import { DAY_MS } from '@repo/time';
import type { MembershipDocument } from './collections';

export function getInvitationExpiry({ invitedAt }: MembershipDocument): Date {
  return new Date(invitedAt.getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
}

export function presentSentInvitation(invitation: MembershipDocument): SentInvitation {
  const { _id: id, inviteEmail: email, role } = invitation;
  return { id, email, role, expiresAt: getInvitationExpiry(invitation).toISOString() };
}
