import ICAL from 'ical.js';

export function findEmail(emails, address) {
  return emails.find(({ to }) => to === address);
}

/** Returns the URL of the action `label` in the email's text part. */
export function findEmailLink(email, label) {
  return email.text.match(new RegExp(`^${label}: (http\\S+)$`, 'm'))[1];
}

export function parseInvitation(email) {
  const calendar = new ICAL.Component(ICAL.parse(email.invitation.content));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  return {
    method: calendar.getFirstPropertyValue('method'),
    uid: event.uid,
    sequence: event.sequence,
    summary: event.summary,
    location: event.location,
    start: event.startDate.toString(),
    end: event.endDate.toString(),
  };
}
