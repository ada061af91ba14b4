import { beforeEach, expect, test } from 'vitest';
import { createClient } from '../support/clients';
import { findEmailLink } from '../support/emails';
import { createUser } from '../support/factories';
import { createSharingHost, NO_RANGE, POLL_SETTINGS } from '../support/sharing';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const listAddresses = (count) => Array.from({ length: count }, (_, index) => `person${index}@example.com`);

async function deliverShareEmail(settings, body) {
  const { sendEmail, meetingType } = await createSharingHost(server, settings);
  await sendEmail(body);
  const [email] = await server.deliverEmails();
  return { ...email, meetingType };
}

test('each recipient gets a separate email, with replies going to the sender', async () => {
  const { sendEmail } = await createSharingHost(server);

  const response = await sendEmail({ emails: ['mei@example.com', 'tom@example.com'] });

  expect(response).toEqual({ status: 202, body: { recipientCount: 2 } });
  expect((await server.deliverEmails()).map(({ to, replyTo }) => [to, replyTo]).sort()).toEqual([
    ['mei@example.com', 'sofia@example.com'],
    ['tom@example.com', 'sofia@example.com'],
  ]);
});

test('a picked client who is also typed gets one email', async () => {
  const { sendEmail, host } = await createSharingHost(server);
  const { id: clientId } = await createClient(host, { email: 'mei@example.com' });

  await sendEmail({ emails: [' Mei@Example.com '], clientIds: [clientId] });

  expect((await server.deliverEmails()).map(({ to }) => to)).toEqual(['mei@example.com']);
});

test('a client without an email address is named, and nothing is sent', async () => {
  const { sendEmail, host } = await createSharingHost(server);
  const { id: clientId } = await createClient(host);

  const { body } = await sendEmail({ clientIds: [clientId] });

  expect(body.error.fields).toEqual({ clientIds: 'Mei Tanaka has no email address.' });
  expect(await server.deliverEmails()).toEqual([]);
});

test('another user’s client is not found', async () => {
  const { sendEmail } = await createSharingHost(server);
  const otherUser = await createUser(server, { displayName: 'Tom Becker' });
  const { id: clientId } = await createClient(otherUser, { email: 'mei@example.com' });

  expect((await sendEmail({ clientIds: [clientId] })).status).toBe(404);
});

test.each([
  ['no recipient', [], { emails: 'Add at least one recipient.' }],
  ['51 recipients', listAddresses(51), { emails: 'Send to at most 50 people at a time.' }],
  [
    'a header in an address',
    ['a@example.com\r\nBcc: b@example.com'],
    { 'emails.0': 'Enter an email address like name@example.com.' },
  ],
])('a request with %s is refused', async (_title, emails, expectedFields) => {
  const { sendEmail } = await createSharingHost(server);

  expect((await sendEmail({ emails })).body.error.fields).toEqual(expectedFields);
});

test('a request that would pass the daily recipient limit sends nothing', async () => {
  server = await createTestServer({ settings: { RATE_LIMIT_EMAIL_RECIPIENTS_PER_USER: '51' } });
  const { sendEmail } = await createSharingHost(server);
  await sendEmail({ emails: listAddresses(50) });

  const { status } = await sendEmail({ emails: listAddresses(2) });

  expect(status).toBe(429);
  expect(await server.deliverEmails()).toHaveLength(50);
});

test('the email has the message, the zone and the time when it was made', async () => {
  const { subject, text } = await deliverShareEmail({}, { message: 'Good to meet you.' });

  expect(subject).toBe('Pick a time for Consultation with Sofia Lind');
  expect(text).toContain('Good to meet you.');
  expect(text).toContain('Time zone: Berlin (GMT+1)');
  expect(text).toContain('Made on 1 Feb 2027, 09:00, Berlin time.');
});

test('a range across a clock change names both offsets', async () => {
  const { text } = await deliverShareEmail({}, { rangeStart: '2027-03-27', rangeEnd: '2027-03-28' });

  expect(text).toContain('Time zone: Berlin (GMT+1, then GMT+2)');
});

test('a slot links to its booking form, in the sender’s zone and clock', async () => {
  const email = await deliverShareEmail({}, { uses24HourClock: false });

  const { html } = await server.fetchPage(findEmailLink(email, '11:00 am'));

  expect(html).toContain('11:00 am – 12:00 pm');
  expect(html).toContain('name="start" value="2027-02-09T10:00:00.000Z"');
});

test('a long range lists its first days and links to the rest', async () => {
  const { text, html } = await deliverShareEmail(
    { dailyHours: '09:00-17:00', durationMin: 15 },
    { rangeEnd: '2027-05-11' },
  );

  expect(text.match(/^\w+day, .*/gm)).toEqual([
    'Tuesday, 9 Feb 2027',
    'Wednesday, 10 Feb 2027',
    'Thursday, 11 Feb 2027',
  ]);
  expect(text).toMatch(/^\+16 more: \S+\?date=2027-02-09&/m);
  expect(html).toContain('See all 2944 times');
});

test('a poll’s email lists its candidates and asks for a vote', async () => {
  const { subject, text } = await deliverShareEmail(POLL_SETTINGS, NO_RANGE);

  expect(subject).toBe('Vote on a time for Consultation with Sofia Lind');
  expect(text).toContain('Voting closes: Mon 8 Feb, 13:00');
  expect(text).toMatch(/Thursday, 8 Jul 2027\n20:00: \S+\/s\/[\w-]+\/book\?start=/);
});

test('the link of a poll’s candidate preselects it on the voting page', async () => {
  const { text } = await deliverShareEmail(POLL_SETTINGS, NO_RANGE);

  const { html } = await server.fetchPage(text.match(/^20:00: (\S+)$/m)[1]);

  expect(html.match(/<input[^>]* checked[^>]*>/g)).toEqual([expect.stringContaining('2027-07-08T18:00:00.000Z')]);
});

test.each([
  ['video', 'https://meet.example.com/private'],
  ['phone', '+442079460958'],
])('the email does not show a %s location’s value', async (kind, value) => {
  const { text, html } = await deliverShareEmail({ location: { kind, value } });

  expect(text + html).not.toContain(value);
});

test('the email does not reveal the secret token', async () => {
  const { text, html, meetingType } = await deliverShareEmail({ secret: true });

  expect(text + html).not.toContain(new URL(meetingType.url).searchParams.get('token'));
});

test('HTML and javascript: in names and the message stay text', async () => {
  const { html } = await deliverShareEmail(
    { name: '<img src=x>', location: { kind: 'in_person', value: 'javascript:alert(1)' } },
    { message: '<a href="javascript:alert(2)">Hi</a>' },
  );

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).toContain('&lt;a href=&quot;javascript:alert(2)&quot;&gt;Hi');
  expect(html).not.toMatch(/<img|href="javascript:/);
});

test('CRLF in a name cannot add a header', async () => {
  const { subject } = await deliverShareEmail({ name: 'Call\r\nBcc: eve@example.com' });

  expect(subject).toBe('Pick a time for Call Bcc: eve@example.com with Sofia Lind');
});
