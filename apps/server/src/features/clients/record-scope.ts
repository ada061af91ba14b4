import type { Scope } from '@repo/contracts';
import { createValidationError } from '../../http/api-error';
import { resolveOrgId, type Actor } from '../../permissions';

interface ScopedRecord {
  orgId: string | null;
}

export function getRecordScope({ orgId }: ScopedRecord): Scope {
  return orgId ? 'organization' : 'personal';
}

/** Returns the `orgId` of `record` after an update. A record moves into the organization, never out of it. */
export function resolveUpdatedOrgId(actor: Actor, record: ScopedRecord, scope?: Scope): string | null {
  if (!scope || scope === getRecordScope(record)) return record.orgId;
  if (scope === 'personal')
    throw createValidationError({ scope: 'This belongs to the organization and can’t be made personal.' });
  return resolveOrgId(actor, scope);
}
