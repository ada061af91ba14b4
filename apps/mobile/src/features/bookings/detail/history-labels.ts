import type { HistoryEntry } from '@repo/contracts';
import { formatPeople } from '../participant-labels';

export function describeHistoryEntry({ action, by, participantName = 'A participant' }: HistoryEntry): string {
  const texts: Record<HistoryEntry['action'], string> = {
    created: `Booked by ${by}`,
    edited: `Edited by ${by}`,
    rescheduled: `Rescheduled by ${by}`,
    cancelled: `Cancelled by ${by}`,
    reassigned: `Reassigned by ${by}`,
    host_removed: `Host removed by ${by}`,
    participant_joined: `${participantName} joined`,
    participant_added: `${participantName} added by ${by}`,
    participant_accepted: `${participantName} accepted`,
    participant_declined: `${participantName} declined`,
    participant_left: `${participantName} cancelled`,
    participant_removed: `${participantName} removed by ${by}`,
    link_resent: 'Booking link sent again',
    reminder_sent: 'Reminder',
  };
  return texts[action];
}

const DELIVERY_PREFIXES = { sent: 'Emailed to', pending: 'Sending to' };

/** Summarizes the emails that have not failed: "Emailed to Daniel · Sending to Mei". */
export function describeDeliveries(emails: HistoryEntry['emails']): string {
  return Object.entries(DELIVERY_PREFIXES)
    .flatMap(([status, prefix]) => {
      const names = emails.filter((email) => email.status === status).map(({ recipientName }) => recipientName);
      return names.length > 0 ? `${prefix} ${formatPeople(names)}` : [];
    })
    .join(' · ');
}
