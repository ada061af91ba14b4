import { matchesSearch, normalizeSearchText, type MeetingType, type User } from '@repo/contracts';

/** A string is the title of the section that follows it. */
export type ListEntry = MeetingType | string;

export function isSoleHost({ hosts }: MeetingType, userId: string): boolean {
  return hosts.length === 1 && hosts[0]?.id === userId;
}

function buildSearchText({ name, hosts }: MeetingType): string {
  return normalizeSearchText([name, ...hosts.map(({ displayName }) => displayName)].join(' '));
}

function buildSection(title: string, meetingTypes: MeetingType[]): ListEntry[] {
  return meetingTypes.length > 0 ? [title, ...meetingTypes] : [];
}

/** Lists the types that `user` hosts alone, then the organization's others. */
export function buildListEntries(meetingTypes: MeetingType[], user: User, search: string): ListEntry[] {
  const matches = meetingTypes.filter((meetingType) => matchesSearch(buildSearchText(meetingType), search));
  const ownTypes = matches.filter((meetingType) => isSoleHost(meetingType, user.id));
  const teamTypes = matches.filter((meetingType) => !isSoleHost(meetingType, user.id));
  return [...buildSection('Yours', ownTypes), ...buildSection(user.organization?.name ?? 'Team', teamTypes)];
}
