import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser, createVote, TOM } from '../support/factories';
import { createSharedPageUrl } from '../support/meeting-types';
import {
  CLOSES_AT,
  createPoll,
  createVoteLink,
  insertVotes,
  listVoteCounts,
  submitConfirmation,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/polls';
import { createTestServer } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

const VOTE_PATH = '/sofia/planning/book?tz=UTC';

function buildForm(slotStarts, fields = TOM) {
  return [...slotStarts.map((start) => ['slotStarts', start]), ...Object.entries(fields)];
}

function listChoices(html, attribute = '') {
  const inputs = [...html.matchAll(/<input[^>]* name="slotStarts" value="([^"]+)"[^>]*>/g)];
  return inputs.filter(([tag]) => tag.includes(attribute)).map(([, start]) => start);
}

describe('the voting page', () => {
  test('shows the candidates in the visitor’s zone', async () => {
    await createPoll(host);

    expect((await server.fetchPage('/sofia/planning?tz=Asia/Tokyo')).html).toContain('12 February 2027, 05:00');
  });

  test('shows no other voter', async () => {
    const poll = await createPoll(host);
    await createVote(server, poll, [TUESDAY], TOM);

    expect((await server.fetchPage(poll.url)).html).not.toMatch(/Becker|tom@/);
  });

  test('disables a candidate with 50 votes', async () => {
    const poll = await createPoll(host);
    await insertVotes(server, poll, TUESDAY, 50);

    expect(listChoices((await server.fetchPage(poll.url)).html, 'disabled')).toEqual([TUESDAY]);
  });

  test('preselects the candidate that a link names', async () => {
    await createPoll(host);

    const { html } = await server.fetchPage('/sofia/planning?start=2027-02-10T14:00:00Z');

    expect(listChoices(html, 'checked')).toEqual([WEDNESDAY]);
  });

  test('records the submitted choices', async () => {
    const poll = await createPoll(host);

    await server.fetchPage(VOTE_PATH, buildForm([TUESDAY, THURSDAY]));

    expect(await listVoteCounts(host, poll)).toEqual([1, 0, 1]);
  });

  test('answers a repeated vote like a first one, without the personal link', async () => {
    await createPoll(host);
    const firstPage = await server.fetchPage(VOTE_PATH, buildForm([TUESDAY]));

    const { html } = await server.fetchPage(VOTE_PATH, buildForm([TUESDAY]));

    expect(html).toBe(firstPage.html);
    expect(html).not.toContain('/votes/');
  });

  test.each([
    ['no choice', [], 'Choose at least one time.'],
    ['too many choices', [TUESDAY, WEDNESDAY, THURSDAY], 'Choose at most 2 times.'],
  ])('explains %s and keeps what was typed', async (_fault, slotStarts, expectedMessage) => {
    await createPoll(host);

    const { html } = await server.fetchPage(VOTE_PATH, buildForm(slotStarts));

    expect(html).toContain(expectedMessage);
    expect(html).toContain('value="Tom Becker"');
    expect(listChoices(html, 'checked')).toEqual(slotStarts);
  });

  test('explains a late vote and keeps what was typed', async () => {
    await createPoll(host);
    server.clock.setNow(CLOSES_AT);

    const { status, html } = await server.fetchPage(VOTE_PATH, buildForm([TUESDAY]));

    expect(status).toBe(409);
    expect(html).toContain('Voting has just closed');
    expect(html).toContain('value="Tom Becker"');
  });

  test('becomes the closed page at closesAt', async () => {
    const { url } = await createPoll(host);
    server.clock.setNow(CLOSES_AT);

    expect((await server.fetchPage(url)).html).toContain('This poll is closed');
  });

  test('offers only the date range of a share link, without the secret token', async () => {
    const poll = await createPoll(host, { secret: true });

    const { html } = await server.fetchPage(await createSharedPageUrl(host, poll));

    expect(listChoices(html)).toEqual([TUESDAY]);
    expect(html).not.toContain(new URL(poll.url).searchParams.get('token'));
  });

  test('refuses a vote outside the date range of a share link', async () => {
    const sharedUrl = await createSharedPageUrl(host, await createPoll(host));

    expect((await server.fetchPage(sharedUrl.replace('?', '/book?'), buildForm([WEDNESDAY]))).status).toBe(409);
  });
});

test('the profile lists only open polls', async () => {
  await createPoll(host, { name: 'Open vote' });
  const { id } = await createPoll(host, { name: 'Closed vote' });
  await host.call(endpoints.closePoll, { params: { id } });

  const { html } = await server.fetchPage('/sofia');

  expect(html).toContain('Open vote');
  expect(html).not.toContain('Closed vote');
});

describe('the personal link', () => {
  test('shows the voter’s own choices', async () => {
    const poll = await createPoll(host);
    await createVote(server, poll, [TUESDAY], TOM);

    const { html } = await server.fetchPage(await createVoteLink(server, poll, [WEDNESDAY]));

    expect(listChoices(html, 'checked')).toEqual([WEDNESDAY]);
  });

  test('is not indexed', async () => {
    const { html } = await server.fetchPage(await createVoteLink(server, await createPoll(host), [TUESDAY]));

    expect(html).toContain('<meta name="robots" content="noindex"');
  });

  test('replaces the choices', async () => {
    const poll = await createPoll(host);

    await server.fetchPage(await createVoteLink(server, poll, [TUESDAY]), buildForm([WEDNESDAY, THURSDAY], {}));

    expect(await listVoteCounts(host, poll)).toEqual([0, 1, 1]);
  });

  test('withdraws the vote and keeps working', async () => {
    const poll = await createPoll(host);
    const link = await createVoteLink(server, poll, [TUESDAY]);

    await server.fetchPage(link, buildForm([TUESDAY], { action: 'withdraw' }));

    expect(await listVoteCounts(host, poll)).toEqual([0, 0, 0]);
    expect((await server.fetchPage(link)).status).toBe(200);
  });

  test('keeps the earlier vote when a change passes the limit', async () => {
    const poll = await createPoll(host);
    const link = await createVoteLink(server, poll, [TUESDAY]);

    const { status } = await server.fetchPage(link, buildForm([TUESDAY, WEDNESDAY, THURSDAY], {}));

    expect(status).toBe(409);
    expect(await listVoteCounts(host, poll)).toEqual([1, 0, 0]);
  });

  test('lets a voter keep their vote for a full slot', async () => {
    const poll = await createPoll(host);
    await insertVotes(server, poll, TUESDAY, 49);

    await server.fetchPage(await createVoteLink(server, poll, [TUESDAY]), buildForm([TUESDAY, WEDNESDAY], {}));

    expect(await listVoteCounts(host, poll)).toEqual([50, 1, 0]);
  });

  test('is not found with a wrong signature', async () => {
    const link = await createVoteLink(server, await createPoll(host), [TUESDAY]);

    expect((await server.fetchPage(`${link}x`)).status).toBe(404);
  });

  test('outlives a regenerated link and does not reveal the new token', async () => {
    const poll = await createPoll(host, { secret: true });
    const link = await createVoteLink(server, poll, [TUESDAY]);
    const { url } = await host.call(endpoints.regenerateMeetingTypeLink, { params: { id: poll.id } });

    const { status, html } = await server.fetchPage(link);

    expect(status).toBe(200);
    expect(html).not.toContain(new URL(url).searchParams.get('token'));
  });

  test('shows the chosen time after the confirmation', async () => {
    const poll = await createPoll(host);
    const link = await createVoteLink(server, poll, [TUESDAY]);
    await submitConfirmation(host, poll, TUESDAY);

    expect((await server.fetchPage(link)).html).toMatch(/Chosen time.*9 February 2027/s);
  });
});
