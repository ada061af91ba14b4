import { isAdminRole, type Role, type Scope } from '@repo/contracts';
import type { UserDocument } from './features/auth/collections';
import { ApiError, createValidationError } from './http/api-error';

/** The signed-in caller. `membership` is read on every request, so a removal or demotion applies at once. */
export interface Actor {
  user: UserDocument;
  sessionId: string;
  membership: { orgId: string; role: Role } | null;
}

interface OwnedRecord {
  ownerId: string;
  orgId: string | null;
}

interface VisibilityFilter {
  $or: { orgId: string | null; ownerId?: string; hostIds?: string }[];
}

export function isOrganizationAdmin({ membership }: Actor, orgId: string | null): boolean {
  return membership?.orgId === orgId && isAdminRole(membership.role);
}

/** Matches the clients and custom schedules that `actor` may see. */
export function buildOwnerVisibilityFilter({ user, membership }: Actor): VisibilityFilter {
  const personal = { orgId: null, ownerId: user._id };
  if (!membership) return { $or: [personal] };
  const { orgId, role } = membership;
  return { $or: [personal, isAdminRole(role) ? { orgId } : { orgId, ownerId: user._id }] };
}

/** Matches the meeting types and bookings that `actor` may see. Whoever sees a booking may also change it. */
export function buildHostVisibilityFilter({ user, membership }: Actor): VisibilityFilter {
  const personal = { orgId: null, hostIds: user._id };
  if (!membership) return { $or: [personal] };
  const { orgId, role } = membership;
  if (isAdminRole(role)) return { $or: [personal, { orgId }] };
  return { $or: [personal, { orgId, hostIds: user._id }, { orgId, ownerId: user._id }] };
}

/** Applies to a meeting type, a custom schedule or a client that `actor` may see. */
export function canEditRecord(actor: Actor, record: OwnedRecord): boolean {
  return record.ownerId === actor.user._id || isOrganizationAdmin(actor, record.orgId);
}

export function assertCanEditRecord(actor: Actor, record: OwnedRecord): void {
  if (!canEditRecord(actor, record))
    throw new ApiError('forbidden', 'only the record owner or an admin may edit this record');
}

/** Guards adding a teammate as host, reassigning a booking and managing members. */
export function assertOrganizationAdmin(actor: Actor, orgId: string | null): void {
  if (!isOrganizationAdmin(actor, orgId))
    throw new ApiError('forbidden', `role must be owner or admin for orgId=${orgId}`);
}

/** Returns the `orgId` of a new record. Without `scope`, it goes to the actor's organization, if any. */
export function resolveOrgId({ membership }: Actor, scope?: Scope): string | null {
  if (scope === 'organization' && !membership)
    throw new ApiError('forbidden', 'scope=organization requires an active membership');
  return scope === 'personal' ? null : (membership?.orgId ?? null);
}

export function getRecordScope({ orgId }: Pick<OwnedRecord, 'orgId'>): Scope {
  return orgId ? 'organization' : 'personal';
}

/** Returns the `orgId` of `record` after an update. A record moves into the organization, never out of it. */
export function resolveUpdatedOrgId(actor: Actor, record: Pick<OwnedRecord, 'orgId'>, scope?: Scope): string | null {
  if (!scope || scope === getRecordScope(record)) return record.orgId;
  if (scope === 'personal')
    throw createValidationError({ scope: 'This belongs to the organization and can’t be made personal.' });
  return resolveOrgId(actor, scope);
}

/** Guards transferring ownership and deleting the organization. */
export function assertOrganizationOwner({ membership }: Actor): void {
  if (membership?.role !== 'owner') throw new ApiError('forbidden', 'role must be owner');
}

/** Guards changing the role of the member `userId`, and removing that member. */
export function assertCanManageMember(
  actor: Actor,
  organization: { _id: string; ownerId: string },
  userId: string,
): void {
  assertOrganizationAdmin(actor, organization._id);
  if (userId !== organization.ownerId) return;
  throw actor.user._id === userId
    ? new ApiError('ownership_transfer_required', 'the owner must transfer ownership or delete the organization first')
    : new ApiError('forbidden', `userId=${userId} is the owner`);
}

/** Every member but the owner may remove themselves. */
export function assertCanRemoveMember(
  actor: Actor,
  organization: { _id: string; ownerId: string },
  userId: string,
): void {
  const isLeaving = userId === actor.user._id && userId !== organization.ownerId;
  if (!isLeaving) assertCanManageMember(actor, organization, userId);
}
