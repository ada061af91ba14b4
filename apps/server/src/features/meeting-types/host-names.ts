import type { Context } from '../../context';
import { loadUsers, presentHost, type UsersById } from '../auth/profiles';
import type { MeetingTypeDocument } from './collections';

const NAME_LIST_FORMATS = {
  collective: new Intl.ListFormat('en-GB', { type: 'conjunction' }),
  round_robin: new Intl.ListFormat('en-GB', { type: 'disjunction' }),
};

/** Joins collective hosts with "and", and round-robin hosts with "or". */
export function formatHostNames({ hostIds, hostMode }: MeetingTypeDocument, usersById: UsersById): string {
  return NAME_LIST_FORMATS[hostMode].format(hostIds.map((hostId) => presentHost(usersById, hostId).displayName));
}

/** False when the profile that publishes the type is its only host, so that the page already names them. */
export function hasTeamHosts({ hostIds, profileId }: MeetingTypeDocument): boolean {
  return hostIds.some((hostId) => hostId !== profileId);
}

export async function loadTeamHostNames(
  context: Context,
  meetingType: MeetingTypeDocument,
): Promise<string | undefined> {
  if (!hasTeamHosts(meetingType)) return undefined;
  return formatHostNames(meetingType, await loadUsers(context, meetingType.hostIds));
}
