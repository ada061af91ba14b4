import * as Sentry from '@sentry/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { RequestError } from '../../src/api/request-error';
import { startMonitoring } from '../../src/device/native/monitoring';

// Without its native module the SDK sends through `fetch`, so these tests read what arrives at a loopback server.

let sentryServer;

beforeEach(async () => {
  sentryServer = createServer().listen(0, '127.0.0.1');
  await once(sentryServer, 'listening');
});

afterEach(() => {
  sentryServer.closeAllConnections();
  sentryServer.close();
});

/** Starts monitoring, runs `triggerEvent`, and resolves to the envelope's text and its event. */
async function captureEnvelope(triggerEvent) {
  const requestPromise = once(sentryServer, 'request');
  triggerEvent(startMonitoring(`http://key@127.0.0.1:${sentryServer.address().port}/1`));
  const [request, response] = await requestPromise;
  const text = await readText(request);
  response.end();
  await Sentry.flush();
  return { text, event: JSON.parse(text.trim().split('\n').at(-1)) };
}

test('without a DSN the SDK is not started', () => {
  const clientBefore = Sentry.getClient();

  startMonitoring(undefined);

  expect(Sentry.getClient()).toBe(clientBefore);
});

test('an event has the error type, its frames and the user id', async () => {
  const { event } = await captureEnvelope(({ setMonitoredUserId, reportError }) => {
    setMonitoredUserId('user-1');
    reportError(new TypeError('failure'));
  });

  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.exception.values).toMatchObject([{ type: 'TypeError' }]);
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test.each([
  ['an error message', new Error('No client\nat Mei Tanaka (mei@example.com)')],
  ['a thrown object', { name: 'Mei Tanaka', email: 'mei@example.com' }],
  ['a thrown string', 'Mei Tanaka, mei@example.com'],
])('client data in %s, a breadcrumb or the scope is not sent', async (_name, error) => {
  const { text } = await captureEnvelope(({ reportError }) => {
    Sentry.addBreadcrumb({ message: 'GET /bookings?search=Tanaka' });
    Sentry.setExtra('email', 'mei@example.com');
    reportError(error);
  });

  expect(text).not.toMatch(/Tanaka|mei@example/);
});

test('an API error is sent with its code', async () => {
  const { event } = await captureEnvelope(({ reportError }) => reportError(new RequestError('internal_error')));

  expect(event.exception.values).toMatchObject([{ value: 'code=internal_error' }]);
});

test('after a sign-out an event has no user', async () => {
  const { event } = await captureEnvelope(({ setMonitoredUserId, reportError }) => {
    setMonitoredUserId('user-1');
    setMonitoredUserId(null);
    reportError(new Error('failure'));
  });

  expect(event.user).toBeUndefined();
});
