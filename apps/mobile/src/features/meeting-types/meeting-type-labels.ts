import { LOCATION_KIND_LABELS, type HostMode, type MeetingKind, type MeetingType, type Poll } from '@repo/contracts';
import { formatCount, formatDuration, type TimeFormatter } from '@repo/time';

export const KIND_LABELS: Record<MeetingKind, string> = { one_on_one: 'One-on-one', group: 'Group', poll: 'Poll' };

export const HOST_MODE_LABELS: Record<HostMode, string> = { collective: 'Collective', round_robin: 'Round robin' };

export function formatSeatLimit(maxParticipants: number): string {
  return `up to ${formatCount(maxParticipants, 'person', 'people')}`;
}

function formatPollProgress({ status, closesAt, confirmedStart }: Poll, { formatDay }: TimeFormatter): string {
  if (confirmedStart) return `booked for ${formatDay(Date.parse(confirmedStart), 'dayMonth')}`;
  return status === 'open' ? `closes ${formatDay(Date.parse(closesAt), 'dayMonth')}` : 'voting closed';
}

/** "30 min · Video call", "60 min · up to 10 people" or "90 min · closes 12 Mar". */
export function formatMeetingTypeSummary(meetingType: MeetingType, timeFormatter: TimeFormatter): string {
  const { kind, durationMin, maxParticipants, location, poll } = meetingType;
  const duration = formatDuration(durationMin);
  if (poll) return `${duration} · ${formatPollProgress(poll, timeFormatter)}`;
  return `${duration} · ${kind === 'group' ? formatSeatLimit(maxParticipants) : LOCATION_KIND_LABELS[location.kind]}`;
}

/** "Sofia Lind" for one host, otherwise "2 hosts" or "No host". */
export function formatHosts(displayNames: string[]): string {
  return displayNames.length > 1 ? `${displayNames.length} hosts` : (displayNames[0] ?? 'No host');
}
