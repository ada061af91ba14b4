import { endpoints } from '@repo/contracts';
import { addDays, getLocalDate, getWeekday } from '@repo/time';
import { randomUUID } from 'node:crypto';
import { createApiClient } from './api-client';
import { waitUntil } from './wait-until';

/** Drives a running dev server from outside, for screen and browser tests. It runs on the real clock. */
export function createDevServerClient(url) {
  const client = createApiClient(url);
  const returnedIndexes = new Set();

  /** Resolves to the next email to `address` whose subject matches, and that no earlier call returned. */
  function waitForEmail(address, subjectPattern = /./) {
    return waitUntil(`an email to address=${address} matches ${subjectPattern}`, async () => {
      const emails = await (await fetch(`${url}/dev/inbox/messages?to=${encodeURIComponent(address)}`)).json();
      const email = emails.find(({ index, subject }) => !returnedIndexes.has(index) && subjectPattern.test(subject));
      if (email) returnedIndexes.add(email.index);
      return email;
    });
  }

  async function waitForVerification(address) {
    const { text, index } = await waitForEmail(address, /^\d{6} /);
    return { code: text.match(/^\d{6}$/m)[0], token: text.match(/token=(\S+)/)[1], index };
  }

  function createEmailAddress(prefix = 'user') {
    return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
  }

  /** Returns the user and the tokens, with `send` and `call` for requests as that user. */
  async function loadAccount(tokens) {
    const userClient = createApiClient(url, tokens.accessToken);
    return { ...(await userClient.call(endpoints.getCurrentUser)), ...tokens, ...userClient };
  }

  /** Signs a new user up. Their hours are Monday to Friday, 09:00 to 17:00 in `timeZone`. */
  async function createAccount({
    email = createEmailAddress(),
    displayName = 'Nora Quist',
    timeZone = 'UTC',
    password,
  } = {}) {
    await client.call(endpoints.requestVerification, { body: { email } });
    const { token } = await waitForVerification(email);
    const { verificationToken } = await client.call(endpoints.verifyLink, { body: { token } });
    return loadAccount(
      await client.call(endpoints.signUp, { body: { verificationToken, displayName, timeZone, password } }),
    );
  }

  async function signInToDemoAccount(email = 'sofia@example.com') {
    return loadAccount(await client.call(endpoints.signInWithPassword, { body: { email, password: 'demo-password' } }));
  }

  /** Returns the instant of `time`, such as '10:00', in UTC on the first Monday that is at least two days away. */
  function getNextMondayAt(time, dayOffset = 0) {
    const earliestDate = addDays(getLocalDate(Date.now(), 'UTC'), 2);
    return `${addDays(earliestDate, ((8 - getWeekday(earliestDate)) % 7) + dayOffset)}T${time}:00.000Z`;
  }

  return {
    ...client,
    url,
    waitForEmail,
    waitForVerification,
    createEmailAddress,
    createAccount,
    signInToDemoAccount,
    getNextMondayAt,
  };
}
