import type { Context } from '../../../context';
import { areTokensEqual, signValues } from '../../../tokens';

export const MANAGE_PATH = '/manage';

/** The token names no booking, so it survives a move to another group booking. It is derived, and never stored. */
function createManageToken({ config }: Context, participantId: string): string {
  return `${participantId}-${signValues(config.secretKey, 'manage-booking', participantId)}`;
}

export function buildManagePath(context: Context, participantId: string): string {
  return `${MANAGE_PATH}/${createManageToken(context, participantId)}`;
}

/** Returns the participant id of a valid `token`. */
export function verifyManageToken(context: Context, token: string): string | undefined {
  const [participantId = ''] = token.split('-');
  return areTokensEqual(token, createManageToken(context, participantId)) ? participantId : undefined;
}
