import type { Context, UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';

export async function unsetPushTokens({ collections, session }: Context, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await collections.sessions.updateMany({ pushToken: { $in: tokens } }, { $unset: { pushToken: true } }, { session });
}

/** Takes `token` from any other session, because it belongs to the account that last signed in on the phone. */
export function registerPushToken(context: UserContext, token: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { collections, session, actor } = transaction;
    await unsetPushTokens(transaction, [token]);
    await collections.sessions.updateOne({ _id: actor.sessionId }, { $set: { pushToken: token } }, { session });
  });
}

export async function removePushToken({ collections, actor }: UserContext): Promise<void> {
  await collections.sessions.updateOne({ _id: actor.sessionId }, { $unset: { pushToken: true } });
}
