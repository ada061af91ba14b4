import { buildDemoEmail } from './demo-api';
import { DEMO_TIME_ZONE } from './demo-calendar';

export interface DemoInvitee {
  name: string;
  email: string;
  timeZone: string;
  phone?: string;
  note?: string;
}

// A client record belongs to one owner and scope. Each group books only one of those, so that no name is listed twice.

/** They book Sofia's personal meeting types and vote in her poll. */
export const INVITEES = {
  amara: { name: 'Amara Okafor', email: 'amara@example.com', timeZone: 'Europe/Berlin', phone: '+49 30 23125000' },
  daniel: { name: 'Daniel Reyes', email: 'daniel@example.com', timeZone: 'America/New_York', phone: '+1 212 555 0142' },
  lucas: { name: 'Lucas Moreau', email: 'lucas@example.com', timeZone: 'Europe/Paris' },
  mei: {
    name: 'Mei Tanaka',
    email: 'mei@example.com',
    timeZone: 'Asia/Tokyo',
    note: 'I’d like to talk about the spring launch.',
  },
  olena: { name: 'Olena Koval', email: 'olena@example.com', timeZone: 'Europe/Kyiv' },
  priya: { name: 'Priya Nair', email: 'priya@example.com', timeZone: 'Asia/Kolkata' },
  tom: { name: 'Tom Becker', email: 'tom@example.com', timeZone: 'Europe/Berlin' },
};

function buildInvitee(name: string, timeZone = DEMO_TIME_ZONE): DemoInvitee {
  return { name, email: buildDemoEmail(name), timeZone };
}

export const WORKSHOP_INVITEES = [
  'Bruno Costa',
  'Elif Demir',
  'Greta Holm',
  'Hugo Martins',
  'Ines Vidal',
  'Noah Fischer',
].map((name) => buildInvitee(name));

/** They book the meeting types of Sofia's teammates. */
export const TEAM_INVITEES = {
  farid: buildInvitee('Farid Rahimi'),
  lena: buildInvitee('Lena Novak', 'Europe/Prague'),
  yara: buildInvitee('Yara Mansour', 'Europe/London'),
};
