import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { createLineSchema, emailSchema, emptyResponseSchema, idParamsSchema, idSchema, slugSchema } from './fields';
import { roleSchema } from './users';

export const INVITATION_LIFETIME_DAYS = 14;

/** Applies to the endpoints that change every record of a member or an organization. */
const RECORD_TRANSFER_TIMEOUT_MS = 30_000;

const organizationNameSchema = v.pipe(createLineSchema(60), v.minLength(2, 'Use at least 2 characters.'));

/** The role `owner` changes only through `transferOwnership`. */
const assignableRoleSchema = v.picklist(['admin', 'member'], 'Choose a role.');
export type AssignableRole = v.InferOutput<typeof assignableRoleSchema>;

export const organizationInputSchema = v.object({ name: organizationNameSchema });

export const organizationUpdateSchema = v.partial(v.object({ name: organizationNameSchema, handle: slugSchema }));
export type OrganizationUpdate = v.InferOutput<typeof organizationUpdateSchema>;

export const invitationInputSchema = v.object({ email: emailSchema, role: assignableRoleSchema });
export type InvitationInput = v.InferOutput<typeof invitationInputSchema>;

const memberSchema = v.object({
  /** The user's id. */
  id: v.string(),
  displayName: v.string(),
  email: v.string(),
  timeZone: v.string(),
  role: roleSchema,
});
export type Member = v.InferOutput<typeof memberSchema>;

const sentInvitationSchema = v.object({
  id: v.string(),
  email: v.string(),
  role: roleSchema,
  /** An expired invitation stays listed, so that it can be resent. */
  expiresAt: v.string(),
});
export type SentInvitation = v.InferOutput<typeof sentInvitationSchema>;

const receivedInvitationSchema = v.object({
  id: v.string(),
  organizationName: v.string(),
  /** Null after the inviter has left the organization. */
  inviterName: v.nullable(v.string()),
  role: roleSchema,
  expiresAt: v.string(),
});
export type ReceivedInvitation = v.InferOutput<typeof receivedInvitationSchema>;

const organizationSchema = v.object({
  id: v.string(),
  name: v.string(),
  handle: v.string(),
  profileUrl: v.string(),
  /** The caller's role. */
  role: roleSchema,
  /** Sorted by role, then by name. */
  members: v.array(memberSchema),
  /** Empty unless the caller is the owner or an admin. */
  invitations: v.array(sentInvitationSchema),
});
export type Organization = v.InferOutput<typeof organizationSchema>;

/**
 * Decides the organization's future bookings that only the departing member hosts. They move to the teammate
 * `reassignToId`, except those that conflict, which are cancelled with notice. Null cancels them all.
 */
const removalInputSchema = v.object({ reassignToId: v.nullable(idSchema) });

const removalPreviewSchema = v.object({
  /** The future bookings that only this member hosts. */
  bookingCount: v.number(),
  /** Those of `bookingCount` that `reassignToId` is not free for. */
  conflictCount: v.number(),
  /** The future bookings that keep their other hosts. */
  coHostedBookingCount: v.number(),
  /** The first 100 of `bookingCount`: conflicts first, then by start. */
  bookings: v.array(
    v.object({
      id: v.string(),
      title: v.string(),
      start: v.string(),
      end: v.string(),
      participantNames: v.array(v.string()),
      hasConflict: v.boolean(),
    }),
  ),
  /** The active meeting types that only this member hosts, which become inactive. */
  deactivatedMeetingTypeNames: v.array(v.string()),
});
export type RemovalPreview = v.InferOutput<typeof removalPreviewSchema>;

/** Access has ended in either case. When `isComplete` is false, a job is still processing the records. */
const completionSchema = v.object({ isComplete: v.boolean() });
export type Completion = v.InferOutput<typeof completionSchema>;

export const organizationEndpoints = {
  createOrganization: {
    method: 'POST',
    path: '/organization',
    summary: 'Create an organization with the caller as its owner',
    body: organizationInputSchema,
    response: organizationSchema,
    successStatus: 201,
  },
  getOrganization: {
    method: 'GET',
    path: '/organization',
    summary: "Get the caller's organization with its members",
    response: organizationSchema,
  },
  updateOrganization: {
    method: 'PATCH',
    path: '/organization',
    summary: "Change the organization's name or handle",
    body: organizationUpdateSchema,
    response: organizationSchema,
  },
  deleteOrganization: {
    method: 'DELETE',
    path: '/organization',
    summary: 'Delete the organization and make each of its records personal',
    response: completionSchema,
    timeoutMs: RECORD_TRANSFER_TIMEOUT_MS,
  },
  inviteMember: {
    method: 'POST',
    path: '/organization/invitations',
    summary: 'Invite an email address, or renew its invitation',
    body: invitationInputSchema,
    response: sentInvitationSchema,
    successStatus: 201,
  },
  resendInvitation: {
    method: 'POST',
    path: '/organization/invitations/:id/resend',
    summary: 'Email an invitation again and restart its lifetime',
    params: idParamsSchema,
    response: sentInvitationSchema,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/organization/invitations/:id',
    summary: 'Revoke an invitation',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listReceivedInvitations: {
    method: 'GET',
    path: '/me/invitations',
    summary: "List the unexpired invitations to the caller's email address",
    response: v.object({ items: v.array(receivedInvitationSchema) }),
  },
  acceptInvitation: {
    method: 'POST',
    path: '/me/invitations/:id/accept',
    summary: 'Join the organization of an invitation',
    params: idParamsSchema,
    response: organizationSchema,
  },
  declineInvitation: {
    method: 'POST',
    path: '/me/invitations/:id/decline',
    summary: 'Decline an invitation',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  changeMemberRole: {
    method: 'PATCH',
    path: '/organization/members/:id',
    summary: "Change a member's role",
    params: idParamsSchema,
    body: v.object({ role: assignableRoleSchema }),
    response: organizationSchema,
  },
  transferOwnership: {
    method: 'POST',
    path: '/organization/members/:id/transfer-ownership',
    summary: 'Make a member the owner, and the caller an admin',
    params: idParamsSchema,
    response: organizationSchema,
  },
  previewMemberRemoval: {
    method: 'GET',
    path: '/organization/members/:id/removal-preview',
    summary: 'List what removing a member, or leaving, would change',
    params: idParamsSchema,
    query: v.object({ reassignToId: v.optional(idSchema) }),
    response: removalPreviewSchema,
  },
  removeMember: {
    method: 'POST',
    path: '/organization/members/:id/remove',
    summary: 'Remove a member from the organization',
    params: idParamsSchema,
    body: removalInputSchema,
    response: completionSchema,
    timeoutMs: RECORD_TRANSFER_TIMEOUT_MS,
  },
  leaveOrganization: {
    method: 'POST',
    path: '/organization/leave',
    summary: 'Leave the organization',
    body: removalInputSchema,
    response: completionSchema,
    timeoutMs: RECORD_TRANSFER_TIMEOUT_MS,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Delete the caller's account. The organization's bookings move to reassignToId, or are cancelled",
    query: v.object({ reassignToId: v.optional(idSchema) }),
    response: completionSchema,
    timeoutMs: RECORD_TRANSFER_TIMEOUT_MS,
  },
} as const satisfies Record<string, Endpoint>;
