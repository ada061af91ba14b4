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

export type DemoInvitee = (typeof INVITEES)[keyof typeof INVITEES];
