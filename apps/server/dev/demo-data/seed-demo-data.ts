import { meetingTypeInputSchema, publicBookingInputSchema } from '@repo/contracts';
import { DAY_MS } from '@repo/time';
import * as v from 'valibot';
import type { Context, UserContext } from '../../src/context';
import { hashPassword } from '../../src/features/auth/passwords';
import { createUser } from '../../src/features/auth/sign-up';
import { createPublicBooking } from '../../src/features/bookings/create-public-booking';
import { createMeetingType } from '../../src/features/meeting-types/create-meeting-type';
import { loadPublishedMeetingType } from '../../src/features/meeting-types/published-meeting-type';
import { listFreeSlots } from '../../src/features/slots/list-free-slots';
import { buildSlotCriteria } from '../../src/features/slots/slot-criteria';

export const DEMO_EMAIL = 'sofia@example.com';
export const DEMO_PASSWORD = 'demo-password';

const MEETING_TYPES = [
  {
    name: 'Discovery call',
    description: 'Tell me about your project and we’ll see whether I can help.',
    durationMin: 30,
    location: { kind: 'video', value: 'meet.example.com/sofia' },
  },
  {
    name: 'Review',
    color: 'blue',
    durationMin: 45,
    bufferAfterMin: 10,
    location: { kind: 'in_person', value: 'Torstraße 12, Berlin' },
  },
];

const INVITEES = [
  { name: 'Amara Okafor', email: 'amara@example.com', timeZone: 'Europe/Berlin' },
  { name: 'Daniel Reyes', email: 'daniel@example.com', timeZone: 'America/New_York', phone: '+1 212 555 0142' },
  {
    name: 'Mei Tanaka',
    email: 'mei@example.com',
    timeZone: 'Asia/Tokyo',
    note: 'I’d like to talk about the spring launch.',
  },
  { name: 'Olena Koval', email: 'olena@example.com', timeZone: 'Europe/Kyiv' },
  { name: 'Tom Becker', email: 'tom@example.com', timeZone: 'Europe/Berlin' },
];

/** Fills an empty database, relative to today, through the real use cases. */
export async function seedDemoData(context: Context): Promise<void> {
  if (await context.collections.users.findOne()) return;
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const user = await createUser(context, {
    email: DEMO_EMAIL,
    displayName: 'Sofia Lind',
    timeZone: 'Europe/Berlin',
    passwordHash,
  });
  const userContext: UserContext = {
    ...context,
    clientAddress: 'demo',
    actor: { user, sessionId: '', membership: null },
  };
  const now = context.clock.getNow().getTime();
  for (const input of MEETING_TYPES) {
    const { slug } = await createMeetingType(userContext, v.parse(meetingTypeInputSchema, input));
    const published = await loadPublishedMeetingType(context, { handle: user.handle, slug });
    for (const [index, invitee] of INVITEES.entries()) {
      const slots = await listFreeSlots(context, buildSlotCriteria(published.meetingType), {
        start: now,
        end: now + 14 * DAY_MS,
      });
      const start = new Date(slots[2 + index * 6]?.start ?? 0).toISOString();
      await createPublicBooking(userContext, published, v.parse(publicBookingInputSchema, { ...invitee, start }));
    }
  }
}
