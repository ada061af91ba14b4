import { endpoints } from '@repo/contracts';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createSentryErrorReporter, NULL_ERROR_REPORTER } from '../../src/adapters/error-reporter';
import { createUser } from '../support/factories';
import { startLoopbackServer } from '../support/loopback-server';
import { runScript } from '../support/run-script';
import { createTestServer, startServerInstance } from '../support/test-server';

const sentryServer = await startLoopbackServer();
afterAll(sentryServer.close);
beforeEach(() => void (sentryServer.requests = []));

vi.stubEnv('no_proxy', '127.0.0.1');
const dsn = `http://public@127.0.0.1:${sentryServer.port}/1`;
const errorReporter = await createSentryErrorReporter(dsn);

/** The lines of an envelope are its header, the item's header and the event. */
async function listSentEvents() {
  await errorReporter.flush();
  return sentryServer.requests.map(({ text }) => JSON.parse(text.split('\n')[2]));
}

test('without a DSN nothing is reported', async () => {
  expect(await createSentryErrorReporter(undefined)).toBe(NULL_ERROR_REPORTER);
});

test('an event has the type, code and stack of the error', async () => {
  errorReporter.reportError(Object.assign(new TypeError('duplicate key'), { code: 11000 }));

  const [{ type, value, stacktrace }] = (await listSentEvents())[0].exception.values;

  expect([type, value, stacktrace.frames.at(-1).filename]).toEqual(['TypeError', 'code=11000', import.meta.filename]);
});

test.each([
  ['a message', new Error('duplicate key: mei@example.com')],
  [
    'a message line that resembles a frame',
    new Error('bad note:\n at mei@example.com\nlunch at mei@example.com:10:30'),
  ],
  ['a cause', new Error('failed', { cause: new Error('mei@example.com') })],
  ['a property', Object.assign(new Error('failed'), { keyValue: { email: 'mei@example.com' } })],
  ['a thrown string', 'mei@example.com'],
  ['a thrown object', { email: 'mei@example.com' }],
])('client data in %s is not sent', async (_description, error) => {
  errorReporter.reportError(error);

  expect(await listSentEvents()).toHaveLength(1);
  expect(sentryServer.requests[0].text).not.toContain('mei@');
});

test('a failed request is reported with the user id and nothing of the request', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  const failingServer = await startServerInstance({ errorReporter, settings: { LOG_LEVEL: 'silent' } });
  failingServer.collections.handles.findOneAndUpdate = () => Promise.reject(new Error('write failed'));

  await failingServer.send(endpoints.updateProfile, {
    body: { handle: 'private-name' },
    headers: { Authorization: `Bearer ${user.accessToken}` },
  });

  const [event] = await listSentEvents();
  expect(event.user).toEqual({ id: user.id });
  expect(sentryServer.requests[0].text).not.toMatch(new RegExp(`private-name|${user.accessToken}|sofia`));
});

test('a user id does not carry over to the next event', async () => {
  errorReporter.reportError(new Error('first'), 'user-1');
  await errorReporter.flush();

  errorReporter.reportError(new Error('second'));

  expect((await listSentEvents()).map(({ user }) => user?.id)).toEqual(['user-1', undefined]);
});

test.each(['uncaughtException', 'unhandledRejection'])(
  'an %s is reported without client data and ends the process',
  async (origin) => {
    const { exitCode, stdout, stderr } = await runScript(`${import.meta.dirname}/crashing-process.ts`, {
      SENTRY_DSN: dsn,
      CRASH_ORIGIN: origin,
    });

    const errorTypes = (await listSentEvents()).map(({ exception }) => exception.values[0].type);
    expect([exitCode, errorTypes]).toEqual([1, ['RangeError']]);
    expect(sentryServer.requests[0].text + stdout + stderr).not.toContain('mei@');
  },
);
