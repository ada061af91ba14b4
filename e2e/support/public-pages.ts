// Each function opens one group of public pages and emails in turn, and calls `inspectPage(name, readyText)` on each.
import { endpoints } from '@repo/contracts';
import { createOpenPoll, voteAs, waitForVoteLink } from '../../apps/server/test/support/dev-server-polls';
import { createBooking, createMeetingType, getControl, getField, server } from './fixtures';

const USUAL_NAMES = { host: 'Nora Quist', invitee: 'Mei Tanaka', meeting: 'Discovery call', team: 'Quist Studio' };

/** Each is near its maximum length: 80 characters, or 60 for an organization. */
export const LONG_NAMES = {
  host: 'Maximiliane Alexandra Wilhelmina von Hohenberg-Lindqvist und Schwarzenfeld-Oyelo',
  invitee: 'Mei-Ling Anastasia Guadalupe Tanaka-Fernández de la Santísima Trinidad y Okonkwo',
  meeting: 'Quarterly strategy and portfolio review with the extended leadership team, Paris',
  team: 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbau AG',
};

const DESCRIPTION = 'Tell me about your project and we’ll see whether I can help.';

function createHost(names) {
  return server.createAccount({ displayName: names.host, timeZone: 'Europe/Berlin' });
}

async function openEmail(page, address, subjectPattern) {
  await page.goto(`${server.url}/dev/inbox/${(await server.waitForEmail(address, subjectPattern)).index}`);
}

async function fillInviteeFields(page, name, email) {
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(email);
}

export async function visitBookingPages(page, inspectPage, names = USUAL_NAMES) {
  const host = await createHost(names);
  const meetingType = await createMeetingType(host, { name: names.meeting, description: DESCRIPTION, durationMin: 30 });
  const group = await createMeetingType(host, { name: 'Workshop', color: 'purple', kind: 'group' });
  const unavailableType = await createMeetingType(host, { color: 'blue', minNoticeMin: 10 * 24 * 60, horizonDays: 7 });
  const email = server.createEmailAddress('mei');

  await page.goto(host.profileUrl);
  await inspectPage('pages/profile', 'Choose a meeting');
  await page.goto(unavailableType.url);
  await inspectPage('pages/no-free-times', 'No free times');
  await page.goto(`${group.url}?tz=America/New_York&clock=12`);
  await inspectPage('pages/group', 'seats left');
  await page.goto(meetingType.url);
  await inspectPage('pages/booking', DESCRIPTION);
  await page.locator('a.slot').last().click();
  await fillInviteeFields(page, names.invitee, email);
  await page.getByLabel('Phone').fill('12');
  await getControl(page, 'Confirm booking').click();
  await inspectPage('pages/form', 'country code');
  await page.getByLabel('Phone').clear();
  const start = await page.locator('[name=start]').inputValue();
  await createBooking(server, meetingType, start, { email: server.createEmailAddress() });
  await getControl(page, 'Confirm booking').click();
  await inspectPage('pages/slot-taken', 'just taken');
  await getControl(page, /^Book /).click();
  await inspectPage('pages/confirmation', 'You’re booked');
  await openEmail(page, email, /^Confirmed/);
  await inspectPage('emails/confirmation', 'You’re booked');
  const [rangeStart, rangeEnd] = [0, 1].map((dayOffset) => server.getNextMondayAt('00:00', dayOffset).slice(0, 10));
  const shareInput = { rangeStart, rangeEnd, timeZone: 'Europe/Berlin', emails: [email] };
  await host.call(endpoints.sendShareEmail, { params: { id: group.id }, body: shareInput });
  await openEmail(page, email, /^Pick a time/);
  await inspectPage('emails/shared-slots', 'shared these times');
  await page.goto(`${server.url}/nobody`);
  await inspectPage('pages/not-found', 'Page not found');
}

export async function visitManagePages(page, inspectPage, names = USUAL_NAMES) {
  const host = await createHost(names);
  const location = { kind: 'video', value: 'https://meet.example.com/nora' };
  const meetingType = await createMeetingType(host, { name: names.meeting, location });
  const email = server.createEmailAddress('mei');
  const note = 'I’d like to talk about our spring launch.';
  const invitee = { name: names.invitee, email, timeZone: 'Asia/Tokyo', note };
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'), invitee);

  await openEmail(page, host.email, /^New booking/);
  await inspectPage('emails/host-booking', 'You have a new booking');
  await openEmail(page, email, /^Confirmed/);
  await getControl(page, 'Manage booking', 'link').click();
  await inspectPage('manage/view', 'Need to make a change?');
  await getControl(page, 'Reschedule', 'link').click();
  await inspectPage('manage/reschedule', 'Pick a new time');
  await page.locator('a.slot').last().click();
  await inspectPage('manage/reschedule-confirm', 'Move to this time?');
  await getControl(page, 'Confirm new time').click();
  await getControl(page, 'Cancel booking', 'link').click();
  await page.getByLabel('Reason').fill('I’m travelling that week.');
  await inspectPage('manage/cancel', 'Cancel your booking?');
  await getControl(page, 'Cancel booking').click();
  await inspectPage('manage/cancelled', 'Your booking is cancelled');
  await openEmail(page, email, /^Rescheduled/);
  await inspectPage('emails/reschedule', 'Your meeting has moved');
  await openEmail(page, email, /^Cancelled/);
  await inspectPage('emails/cancellation', 'Booking cancelled');

  const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'), invitee);
  const guest = { name: 'Tom Becker', email: server.createEmailAddress('tom') };
  await host.call(endpoints.addParticipant, { params: { id }, body: guest });
  await openEmail(page, guest.email, /^Invitation/);
  await getControl(page, 'Accept or decline', 'link').click();
  await inspectPage('manage/invited', 'whether you can come');
}

export async function visitPollPages(page, inspectPage, names = USUAL_NAMES) {
  const host = await createHost(names);
  const { poll, tuesday } = await createOpenPoll(server, host, { name: names.meeting, description: DESCRIPTION });
  const email = server.createEmailAddress('mei');

  await page.goto(poll.url);
  await getControl(page, /^Monday/, 'checkbox').check();
  await inspectPage('pages/poll-vote', 'Which times work for you?');
  await fillInviteeFields(page, names.invitee, email);
  await getControl(page, 'Send my vote').click();
  await inspectPage('pages/poll-voted', 'Thanks for voting');
  const voteLink = await waitForVoteLink(server, email);
  await page.goto(voteLink);
  await inspectPage('pages/poll-personal', 'Voting as');
  await openEmail(page, await voteAs(server, poll, 'Tom Becker', [tuesday]), /^Your vote/);
  await inspectPage('emails/poll-vote', 'Your vote is in');
  await host.call(endpoints.confirmPoll, { params: { id: poll.id }, body: { start: tuesday } });
  await page.goto(voteLink);
  await inspectPage('pages/poll-closed', 'This poll is closed');
  await openEmail(page, email, /^Poll result/);
  await inspectPage('emails/poll-result', 'Another time was chosen');
}

export async function visitTeamPages(page, inspectPage, names = USUAL_NAMES) {
  const owner = await createHost(names);
  const { profileUrl } = await owner.call(endpoints.createOrganization, { body: { name: names.team } });
  const member = await server.createAccount({ displayName: 'Rina Shah' });
  const { id } = await owner.call(endpoints.inviteMember, { body: { email: member.email, role: 'member' } });
  await member.call(endpoints.acceptInvitation, { params: { id } });
  await createMeetingType(owner, { name: names.meeting, hostIds: [owner.id, member.id] });

  await page.goto(profileUrl);
  await inspectPage('pages/team', 'Rina Shah');
  await openEmail(page, member.email, /invited you/);
  await inspectPage('emails/invitation', 'Your role');
  await getControl(page, 'View invitation', 'link').click();
  await inspectPage('pages/invitation', 'Join your team');
  await server.call(endpoints.requestVerification, { body: { email: member.email } });
  await openEmail(page, member.email, /^\d{6} /);
  await inspectPage('emails/sign-in-code', 'Your sign-in code');
  await getControl(page, 'Sign in', 'link').click();
  await inspectPage('pages/open-the-app', 'Continue in the app');
}
