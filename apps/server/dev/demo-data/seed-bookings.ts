import { endpoints, type MeetingType } from '@repo/contracts';
import { buildPublicRequest } from '../build-public-request';
import type { CallEndpoint, DemoUser } from './demo-api';
import { getWorkdayInstant } from './demo-calendar';
import { INVITEES, TEAM_INVITEES, WORKSHOP_INVITEES, type DemoInvitee } from './demo-invitees';
import type { DemoMeetingTypes } from './seed-meeting-types';

export async function seedVotes(callAsInvitee: CallEndpoint, poll: MeetingType): Promise<void> {
  const candidateIndexLists = [[0, 1], [0, 2], [1, 2], [0], [0, 1], [0, 3], [0, 1]];
  for (const [voterIndex, invitee] of Object.values(INVITEES).entries()) {
    const slotStarts =
      poll.poll?.candidateSlots.filter((_, index) => candidateIndexLists[voterIndex]?.includes(index)) ?? [];
    await callAsInvitee(endpoints.createPublicVote, { ...buildPublicRequest(poll), body: { ...invitee, slotStarts } });
  }
}

export async function seedBookings(
  callAsInvitee: CallEndpoint,
  host: DemoUser,
  meetingTypes: DemoMeetingTypes,
): Promise<void> {
  const { discovery, review, workshop, support, portfolio } = meetingTypes;
  const { amara, daniel, lucas, mei, olena, priya, tom } = INVITEES;
  const { farid, lena, yara } = TEAM_INVITEES;

  function bookSlot(
    meetingType: MeetingType,
    invitee: DemoInvitee,
    workdayOffset: number,
    time: string,
  ): Promise<{ id: string }> {
    return callAsInvitee(endpoints.createPublicBooking, {
      ...buildPublicRequest(meetingType),
      body: { ...invitee, start: getWorkdayInstant(workdayOffset, time) },
    });
  }

  await bookSlot(discovery, daniel, -6, '15:00');
  await bookSlot(review, olena, -3, '11:00');
  await bookSlot(discovery, tom, -1, '10:00');
  await bookSlot(discovery, amara, 0, '10:00');
  for (const invitee of WORKSHOP_INVITEES) await bookSlot(workshop, invitee, 0, '13:00');
  await bookSlot(review, olena, 1, '11:00');
  await bookSlot(discovery, tom, 1, '15:00');
  await bookSlot(discovery, priya, 2, '09:30');
  await bookSlot(support, farid, 2, '14:00');
  await bookSlot(support, lena, 3, '11:00');
  await bookSlot(portfolio, yara, 3, '15:00');
  // Conflicts with the poll's third candidate, which is then flagged.
  await bookSlot(discovery, lucas, 8, '15:30');

  const edited = await bookSlot(review, daniel, 0, '16:00');
  await host.call(endpoints.editBooking, {
    params: edited,
    body: { notes: 'Walk through the Q2 roadmap and agree on the launch date.' },
  });
  await host.call(endpoints.addParticipant, {
    params: edited,
    body: { name: mei.name, email: mei.email, timeZone: mei.timeZone },
  });

  const rescheduled = await bookSlot(discovery, mei, 4, '09:00');
  await host.call(endpoints.rescheduleBooking, { params: rescheduled, body: { start: getWorkdayInstant(1, '09:00') } });

  const cancelled = await bookSlot(discovery, daniel, 2, '16:00');
  await host.call(endpoints.cancelBooking, { params: cancelled, body: { reason: 'We covered this in the review.' } });
}
