import { endpoints } from '@repo/contracts';
import { DAY_MS } from '@repo/time';
import type { Context } from '../../src/context';
import { runDueJobs } from '../../src/jobs/job-runner';
import { createCaller } from './demo-api';
import { seedAvailability } from './seed-availability';
import { seedBookings, seedVotes } from './seed-bookings';
import { seedMeetingTypes } from './seed-meeting-types';
import { seedTeam } from './seed-team';

const HISTORY_MS = 12 * DAY_MS;

const CLIENTS_WITHOUT_BOOKINGS = [
  { name: 'Anton Weiß', email: 'anton@example.com', notes: 'Met at the design fair. Call back in spring.' },
  { name: 'Dina Haddad', phone: { number: '+44 20 7946 0958' }, timeZone: 'Europe/London' },
  { name: 'Zoë Laurent', email: 'zoe@example.com' },
];

/** Fills an empty database, relative to today. */
export async function seedDemoData(context: Context): Promise<void> {
  if (await context.collections.users.findOne()) return;
  // The clock runs behind, so that some of the meetings are already over.
  const pastContext = { ...context, clock: { getNow: () => new Date(Date.now() - HISTORY_MS) } };
  const callAsInvitee = createCaller(pastContext);
  const team = await seedTeam(pastContext);
  const meetingTypes = await seedMeetingTypes(team);
  await seedBookings(callAsInvitee, team.sofia, meetingTypes);
  await seedVotes(callAsInvitee, meetingTypes.poll);
  await seedAvailability(team.sofia);
  for (const body of CLIENTS_WITHOUT_BOOKINGS) await team.sofia.call(endpoints.createClient, { body });
  await team.sofia.call(endpoints.inviteMember, { body: { email: 'kai@example.com', role: 'member' } });
  await runDueJobs(context);
}
