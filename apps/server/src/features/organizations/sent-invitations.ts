import type { InvitationInput, Role, SentInvitation } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { enqueueEmail } from '../../emails/send-email';
import { ApiError, createValidationError, requireFound } from '../../http/api-error';
import { consumeRateLimits, refundRateLimits } from '../../http/rate-limits';
import { assertOrganizationAdmin } from '../../permissions';
import type { MembershipDocument, OrganizationDocument } from './collections';
import { buildInvitationEmail } from './invitation-email';
import { presentSentInvitation } from './invitations';
import { runOrganizationTransaction } from './memberships';

/** Runs `operation`, which emails one recipient, for an admin. A refused operation does not count against the limit. */
async function runInvitationTransaction(
  context: UserContext,
  operation: (transaction: UserContext, organization: OrganizationDocument) => Promise<SentInvitation>,
): Promise<SentInvitation> {
  const rateLimitKeys = { EMAIL_RECIPIENTS_PER_USER: context.actor.user._id };
  await consumeRateLimits(context, rateLimitKeys);
  try {
    return await runOrganizationTransaction(context, (transaction, organization) => {
      assertOrganizationAdmin(transaction.actor, organization._id);
      return operation(transaction, organization);
    });
  } catch (error) {
    await refundRateLimits(context, rateLimitKeys);
    throw error;
  }
}

/** Saves the invitation with a full lifetime and enqueues its email. */
async function sendInvitation(
  transaction: UserContext,
  organization: OrganizationDocument,
  { _id, inviteEmail, role }: { _id: string; inviteEmail: string; role: Role },
): Promise<SentInvitation> {
  const { collections, session, clock, actor } = transaction;
  const invitation: MembershipDocument = {
    _id,
    orgId: organization._id,
    userId: null,
    role,
    status: 'invited',
    inviteEmail,
    invitedAt: clock.getNow(),
    inviterId: actor.user._id,
  };
  await collections.memberships.replaceOne({ _id }, invitation, { upsert: true, session });
  await enqueueEmail(transaction, {
    to: inviteEmail,
    replyTo: actor.user.email,
    content: buildInvitationEmail(transaction, organization.name, invitation),
  });
  return presentSentInvitation(invitation);
}

export function inviteMember(context: UserContext, { email, role }: InvitationInput): Promise<SentInvitation> {
  return runInvitationTransaction(context, async (transaction, organization) => {
    const { collections, session } = transaction;
    const existing = await collections.memberships.findOne(
      { orgId: organization._id, inviteEmail: email },
      { session },
    );
    if (existing?.status === 'active') {
      throw new ApiError('already_member', 'email has an active membership', {
        email: 'This person is already a member.',
      });
    }
    if (existing?.removal) {
      throw createValidationError({ email: 'This person is still being removed. Try again in a few minutes.' });
    }
    return sendInvitation(transaction, organization, { _id: existing?._id ?? createId(), inviteEmail: email, role });
  });
}

async function loadSentInvitation(
  { collections, session }: UserContext,
  orgId: string,
  invitationId: string,
): Promise<MembershipDocument> {
  const invitation = await collections.memberships.findOne(
    { _id: invitationId, orgId, status: 'invited' },
    { session },
  );
  return requireFound(invitation, 'invitation');
}

export function resendInvitation(context: UserContext, invitationId: string): Promise<SentInvitation> {
  return runInvitationTransaction(context, async (transaction, organization) =>
    sendInvitation(transaction, organization, await loadSentInvitation(transaction, organization._id, invitationId)),
  );
}

export function revokeInvitation(context: UserContext, invitationId: string): Promise<void> {
  return runOrganizationTransaction(context, async (transaction, organization) => {
    assertOrganizationAdmin(transaction.actor, organization._id);
    const { _id } = await loadSentInvitation(transaction, organization._id, invitationId);
    await transaction.collections.memberships.deleteOne({ _id }, { session: transaction.session });
  });
}
