import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import { areTokensEqual, signValues } from '../../tokens';
import type { PollVoteDocument } from './collections';

function createVoteToken({ config }: Context, voteId: string): string {
  return `${voteId}.${signValues(config.secretKey, 'poll-vote', voteId)}`;
}

/** The path of a voter's personal page. */
export function buildVotePath(context: Context, voteId: string): string {
  return `/votes/${createVoteToken(context, voteId)}`;
}

export async function loadVoteByToken(context: Context, token: string): Promise<PollVoteDocument> {
  const [voteId = ''] = token.split('.');
  const isSigned = areTokensEqual(token, createVoteToken(context, voteId));
  return requireFound(isSigned ? await context.collections.pollVotes.findOne({ _id: voteId }) : null, 'vote');
}
