import { endpoints, type MeetingType, type meetingTypeInputSchema } from '@repo/contracts';
import type * as v from 'valibot';
import type { DemoUser } from './demo-api';
import { getWorkdayInstant } from './demo-calendar';
import type { DemoTeam } from './seed-team';

export type DemoMeetingTypes = Record<
  'discovery' | 'review' | 'workshop' | 'poll' | 'support' | 'portfolio',
  MeetingType
>;

const VIDEO_LOCATION = { kind: 'video', value: 'https://meet.example.com/northlight' } as const;
const OFFICE_LOCATION = { kind: 'in_person', value: 'Torstraße 12, Berlin' } as const;

function createMeetingType(owner: DemoUser, input: v.InferInput<typeof meetingTypeInputSchema>): Promise<MeetingType> {
  return owner.call(endpoints.createMeetingType, { body: { location: VIDEO_LOCATION, horizonDays: 90, ...input } });
}

export async function seedMeetingTypes({ sofia, jonas, rina, marco }: DemoTeam): Promise<DemoMeetingTypes> {
  // These times avoid the events of the sample work feed.
  const candidateSlots = [
    getWorkdayInstant(6, '15:00'),
    getWorkdayInstant(7, '10:00'),
    getWorkdayInstant(8, '15:00'),
    getWorkdayInstant(9, '10:30'),
  ];
  return {
    discovery: await createMeetingType(sofia, {
      name: 'Discovery call',
      description: 'Tell me about your project and we’ll see whether I can help.',
      durationMin: 30,
      scope: 'personal',
    }),
    review: await createMeetingType(sofia, {
      name: 'Review',
      color: 'blue',
      durationMin: 45,
      slotStepMin: 15,
      bufferAfterMin: 10,
      secret: true,
      scope: 'personal',
    }),
    poll: await createMeetingType(sofia, {
      name: 'Spring planning',
      kind: 'poll',
      color: 'orange',
      durationMin: 90,
      scope: 'personal',
      poll: { candidateSlots, maxVotesPerInvitee: 3, closesAt: getWorkdayInstant(4, '18:00') },
    }),
    workshop: await createMeetingType(sofia, {
      name: 'Pricing workshop',
      description: 'One hour on how to price creative work.',
      kind: 'group',
      color: 'purple',
      durationMin: 60,
      maxParticipants: 10,
      location: OFFICE_LOCATION,
      hostIds: [sofia.id, jonas.id],
    }),
    support: await createMeetingType(jonas, {
      name: 'Support call',
      color: 'pink',
      durationMin: 30,
      hostIds: [rina.id, marco.id],
      hostMode: 'round_robin',
    }),
    portfolio: await createMeetingType(rina, {
      name: 'Portfolio check',
      color: 'gold',
      durationMin: 60,
      location: OFFICE_LOCATION,
    }),
  };
}
