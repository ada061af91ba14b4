import type { Role } from '@repo/contracts';
import type { IndexDescription } from 'mongodb';

export interface OrganizationDocument {
  _id: string;
  name: string;
  handle: string;
  ownerId: string;
  /** Incremented by `lockOrganization`. */
  version?: number;
  createdAt: Date;
}

/** Says how the records of a removed member are transferred. */
export interface MemberRemoval {
  /** The organization's `version` at the removal. Removals are processed in this order. */
  sequence: number;
  userId: string;
  actorId: string;
  newOwnerId: string;
  reassignToId: string | null;
}

export interface MembershipDocument {
  _id: string;
  orgId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  role: Role;
  /** A `removed` membership is deleted when its records have been transferred. */
  status: 'invited' | 'active' | 'removed';
  inviteEmail: string;
  invitedAt: Date;
  /** Set while `status` is `invited` and the inviter is a member. */
  inviterId?: string;
  /** Set when `status` is `removed`, unless the cause is the organization's deletion. */
  removal?: MemberRemoval;
}

export const INDEXES: Record<'organizations' | 'memberships', IndexDescription[]> = {
  organizations: [],
  memberships: [
    { key: { userId: 1 }, unique: true, partialFilterExpression: { status: 'active' } },
    { key: { orgId: 1, inviteEmail: 1 }, unique: true },
    { key: { inviteEmail: 1 } },
  ],
};
