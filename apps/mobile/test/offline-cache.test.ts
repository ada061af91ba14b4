import { DAY_MS } from '@repo/time';
import { waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../dev/fake-device-services';
import { createApi } from '../src/api/create-api';
import { loadSessionStore } from '../src/api/session-store';
import { readStoredText } from './support/device-events';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const START = '2027-03-09T09:00:00.000Z';

function buildId(index) {
  return String(index).padStart(24, '0');
}

function buildClient(index) {
  return {
    id: buildId(index),
    name: `Zoë Müller-Ødegård ${index}`,
    email: `zoe.mueller${index}@example.com`,
    phoneE164: '+442079460958',
    timeZone: 'America/New_York',
    scope: 'organization',
    ownerId: buildId(index % 50),
    nextBookingStart: index % 10 === 0 ? START : null,
    lastBookingStart: START,
  };
}

function buildBooking(index) {
  const { id, name, email, phoneE164, timeZone } = buildClient(index);
  const emails = [{ id, recipientName: name, status: 'sent' }];
  return {
    id,
    meetingTypeId: id,
    meetingTypeName: 'Portfolio review',
    kind: 'one_on_one',
    color: 'teal',
    orgId: id,
    hosts: [{ id, displayName: 'Nora Quist' }],
    title: 'Portfolio review',
    start: START,
    end: START,
    status: 'rescheduled',
    location: { kind: 'video', value: 'https://meet.example.com/portfolio-review' },
    maxParticipants: 1,
    participants: [{ id, clientId: id, name, email, phoneE164, timeZone, note: 'n'.repeat(200), status: 'accepted' }],
    notes: 'n'.repeat(200),
    cancelReason: null,
    history: ['created', 'edited', 'rescheduled'].map((action) => ({ id, at: START, by: name, action, emails })),
    version: 3,
  };
}

function buildPagedData(buildItem, pageCount, pageSize) {
  const pages = Array.from({ length: pageCount }, (_page, pageIndex) => ({
    items: Array.from({ length: pageSize }, (_item, itemIndex) => buildItem(pageIndex * pageSize + itemIndex + 1)),
    nextCursor: pageIndex + 1 < pageCount ? 'cursor' : null,
  }));
  return { pages, pageParams: pages.map(() => 'cursor') };
}

/** Signs in on a new device, and resolves once `dataByResource` is in its storage. */
async function createCachedSession(dataByResource) {
  const device = createFakeDeviceServices('');
  await (await loadSessionStore(device)).startSession(TOKENS);
  const api = await createApi(device);
  api.queryClient.setDefaultOptions({ queries: { meta: { isPersisted: true } } });
  for (const [resource, data] of Object.entries(dataByResource)) {
    api.queryClient.setQueryData([resource], data);
    await waitFor(() => expect(readStoredText(device).includes(`"queryKey":["${resource}"]`)).toBe(true));
  }
  return { device, ...api };
}

async function readAfterColdStart(device, resource) {
  return (await createApi(device)).queryClient.getQueryData([resource]);
}

afterEach(() => jest.restoreAllMocks());

describe.each([5000, 20_000])('%d clients and 500 bookings', (clientCount) => {
  let device;

  beforeAll(async () => {
    ({ device } = await createCachedSession({
      bookings: buildPagedData(buildBooking, 10, 50),
      clients: buildPagedData(buildClient, clientCount / 250, 250),
    }));
  });

  test('stay within Android’s limits of 1 MB an entry and 6 MB in all', () => {
    const byteCounts = Object.values(device.state.storedEntries).map((entry) => Buffer.byteLength(entry));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(Buffer.byteLength(readStoredText(device))).toBeLessThan(6_000_000);
  });

  test.each([
    ['clients', buildClient(clientCount)],
    ['bookings', buildBooking(500)],
  ])('are restored up to the last of the %s', async (resource, expectedItem) => {
    const { pages } = await readAfterColdStart(device, resource);

    expect(pages.at(-1).items.at(-1)).toEqual(expectedItem);
  });
});

test.each([
  [29, { name: 'Mei Tanaka' }],
  [31, undefined],
])('after %d days the cache restores %j', async (dayCount, expectedData) => {
  const { device } = await createCachedSession({ clients: { name: 'Mei Tanaka' } });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);

  expect(await readAfterColdStart(device, 'clients')).toEqual(expectedData);
});

test('a sign-out removes the cache from storage', async () => {
  const { device, sessionStore } = await createCachedSession({ clients: { name: 'Mei Tanaka' } });

  await sessionStore.endSession();

  await waitFor(() => expect(device.state.storedEntries).toEqual({}));
});

test('the cache of one session is never restored in another', async () => {
  const { device } = await createCachedSession({ clients: { name: 'Mei Tanaka' } });

  await (await loadSessionStore(device)).startSession(TOKENS);

  expect(await readAfterColdStart(device, 'clients')).toBeUndefined();
});
