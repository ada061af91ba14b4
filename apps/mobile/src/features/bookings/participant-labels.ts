import type { Participant } from '@repo/contracts';
import { formatCount, type TimeFormatter } from '@repo/time';

const MAX_FIRST_NAME_LENGTH = 16;

export function getFirstName(name: string): string {
  const characters = [...(name.trim().split(' ')[0] ?? '')];
  const suffix = characters.length > MAX_FIRST_NAME_LENGTH ? '…' : '';
  return characters.slice(0, MAX_FIRST_NAME_LENGTH).join('') + suffix;
}

/** "Daniel", "Daniel and Mei" or "3 people". */
export function formatPeople(names: string[]): string {
  return names.length > 2 ? formatCount(names.length, 'person', 'people') : names.map(getFirstName).join(' and ');
}

export function isEmailRecipient({ email, status }: Pick<Participant, 'email' | 'status'>): boolean {
  return Boolean(email) && status !== 'declined';
}

/** Says which of `participants` the server emails about a change. */
export function describeEmailRecipients(participants: Pick<Participant, 'name' | 'email' | 'status'>[]): string {
  const recipients = participants.filter(isEmailRecipient);
  if (recipients.length === 0) return 'No email goes out, so let them know yourself';
  return `${formatPeople(recipients.map(({ name }) => name))} will get an email`;
}

/** Returns "Wed " when `instant` falls on another date for the participant than for the viewer, or else "". */
export function formatWeekdayPrefix(instant: number, participant: TimeFormatter, viewer: TimeFormatter): string {
  const isSameDate = participant.formatDay(instant) === viewer.formatDay(instant);
  return isSameDate ? '' : `${participant.formatDay(instant, 'shortWeekday')} `;
}
