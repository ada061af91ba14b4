import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { runOrganizationTransaction } from '../organizations/memberships';

/** Locks the caller's organization, if any, so that a member who is being removed cannot end up as a host. */
export function runSettingsTransaction<Result>(
  context: UserContext,
  operation: (transaction: UserContext) => Promise<Result>,
): Promise<Result> {
  return context.actor.membership ? runOrganizationTransaction(context, operation) : runTransaction(context, operation);
}
