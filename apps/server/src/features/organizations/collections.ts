import type { Role } from '@repo/contracts';
import type { IndexDescription } from 'mongodb';

export interface OrganizationDocument {
  _id: string;
  name: string;
  handle: string;
  ownerId: string;
  createdAt: Date;
}

export interface MembershipDocument {
  _id: string;
  orgId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  inviteEmail: string;
  invitedAt: Date;
}

export const INDEXES: Record<'organizations' | 'memberships', IndexDescription[]> = {
  organizations: [],
  memberships: [
    { key: { userId: 1 }, unique: true, partialFilterExpression: { status: 'active' } },
    { key: { orgId: 1, inviteEmail: 1 }, unique: true },
  ],
};
