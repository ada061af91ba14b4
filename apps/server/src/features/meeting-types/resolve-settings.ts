import { MEETING_TYPE_MESSAGES, type MeetingTypeInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/api-error';
import { createToken } from '../../tokens';
import { resolvePollSettings } from '../polls/resolve-poll-settings';
import type { MeetingTypeDocument } from './collections';
import { resolveHosting, type Hosting } from './resolve-hosting';

const DEFAULT_GROUP_SEAT_COUNT = 10;
const SECRET_TOKEN_BYTE_COUNT = 18;

/** The fields that the editor sets. */
export type MeetingTypeSettings = Omit<
  MeetingTypeDocument,
  '_id' | 'ownerId' | 'profileId' | 'slug' | 'bookingCount' | 'lastAssignments' | 'createdAt'
>;

/** The settings that an input may omit. */
type RetainedSettings = Hosting &
  Pick<MeetingTypeDocument, 'kind' | 'maxParticipants' | 'hostMode' | 'secretToken' | 'poll'>;

export function createSecretToken(): string {
  return createToken(SECRET_TOKEN_BYTE_COUNT);
}

export function assertHostedIfActive({ active, hostIds }: Pick<MeetingTypeDocument, 'active' | 'hostIds'>): void {
  if (active && hostIds.length === 0) throw createValidationError({ hostIds: MEETING_TYPE_MESSAGES.missingHost });
}

/** Applies `input` to `stored`, and checks the rules that span several fields. */
export async function resolveSettings(
  context: UserContext,
  stored: RetainedSettings,
  input: Omit<MeetingTypeInput, 'slug'>,
): Promise<MeetingTypeSettings> {
  const {
    kind = stored.kind,
    maxParticipants = stored.kind === 'group' ? stored.maxParticipants : DEFAULT_GROUP_SEAT_COUNT,
    hostMode = stored.hostMode,
    secret = stored.secretToken !== null,
    scope,
    hostIds,
    scheduleId,
    poll,
    ...plainFields
  } = input;
  if (hostMode === 'round_robin' && kind !== 'one_on_one') {
    throw createValidationError({ hostMode: MEETING_TYPE_MESSAGES.roundRobinKind });
  }
  const settings = {
    ...plainFields,
    ...(await resolveHosting(context, stored, { scope, hostIds, scheduleId })),
    kind,
    hostMode,
    maxParticipants: kind === 'group' ? maxParticipants : 1,
    secretToken: secret ? (stored.secretToken ?? createSecretToken()) : null,
    poll: kind === 'poll' ? resolvePollSettings(stored.poll, poll, context.clock.getNow()) : null,
  };
  assertHostedIfActive(settings);
  return settings;
}
