import { createTimeFormatter } from '@repo/time';
import { QueryClient } from '@tanstack/react-query';
import { describeClientActivity } from '../src/features/clients/client-labels';
import { upsertClient } from '../src/features/clients/client-pages';
import { groupClientsByInitial, searchClients } from '../src/features/clients/client-search';
import { saveOfflineNotes } from '../src/features/clients/offline-notes';

function buildClient(name, fields) {
  return { id: name, name, email: null, phoneE164: null, nextBookingStart: null, lastBookingStart: null, ...fields };
}

function listNames(clients) {
  return clients.map(({ name }) => name);
}

test.each(['ALVAREZ', ' álv  bruno ', 'BRUNO@', '020 7946', '+44 (0)20 7946-0321'])(
  'the search %p finds its client',
  (search) => {
    const clients = [
      buildClient('Aiko Mori', { phoneE164: '+819012345678' }),
      buildClient('Bruno Álvarez', { email: 'bruno@example.com', phoneE164: '+442079460321' }),
    ];

    expect(listNames(searchClients(clients, search))).toEqual(['Bruno Álvarez']);
  },
);

test('groups ignore case and accents, and names without an initial letter come last', () => {
  const clients = ['3M', 'émile', 'Eva', 'Ольга', '田中'].map((name) => buildClient(name));

  const groups = groupClientsByInitial(clients);

  expect(groups.map(({ title, items }) => [title, listNames(items)])).toEqual([
    ['E', ['émile', 'Eva']],
    ['О', ['Ольга']],
    ['#', ['3M', '田中']],
  ]);
});

test.each([
  [{ nextBookingStart: '2027-03-09T09:00:00Z', lastBookingStart: '2027-02-12T09:00:00Z' }, 'Next: today, 10:00'],
  [{ nextBookingStart: '2027-03-09T23:30:00Z' }, 'Next: tomorrow, 00:30'],
  [{ nextBookingStart: '2027-03-08T09:00:00Z' }, 'Last met yesterday'],
  [{ lastBookingStart: '2027-02-12T09:00:00Z' }, 'Last met 12 Feb'],
  [{ lastBookingStart: '2026-02-12T09:00:00Z' }, 'Last met 12 Feb 2026'],
  [{}, 'No meetings yet'],
])('the activity %j reads %p', (starts, expectedText) => {
  const now = Date.parse('2027-03-09T08:00:00Z');
  const formatter = createTimeFormatter({ timeZone: 'Europe/Berlin' });

  expect(describeClientActivity(buildClient('Mei', starts), now, formatter)).toBe(expectedText);
});

describe('upsertClient', () => {
  function buildPages(lastCursor) {
    return [
      { items: [buildClient('Ada'), buildClient('Cy')], nextCursor: 'cursor' },
      { items: [buildClient('Eva')], nextCursor: lastCursor },
    ];
  }

  test.each([
    ['inserts a client in name order', buildClient('Bo'), null, ['Ada', 'Bo', 'Cy', 'Eva']],
    ['moves a renamed client', buildClient('Zoe', { id: 'Ada' }), null, ['Cy', 'Eva', 'Zoe']],
    ['leaves a client past the loaded pages to a later page', buildClient('Zoe'), 'cursor', ['Ada', 'Cy', 'Eva']],
  ])('%s', (_title, client, lastCursor, expectedNames) => {
    const pages = upsertClient(buildPages(lastCursor), client);

    expect(listNames(pages.flatMap(({ items }) => items))).toEqual(expectedNames);
  });
});

describe('saveOfflineNotes', () => {
  function listKeptIds(entries) {
    const queryClient = new QueryClient();
    for (const entry of entries) saveOfflineNotes(queryClient, entry);
    return queryClient.getQueryData(['clientNotes']).map(({ id }) => id);
  }

  test('drops the oldest of 101 notes', () => {
    const ids = listKeptIds(
      Array.from({ length: 101 }, (_, index) => ({ id: `client${index}`, notes: 'Call first.' })),
    );

    expect([ids.length, ids.at(-1)]).toEqual([100, 'client1']);
  });

  test('removes notes that were cleared', () => {
    expect(
      listKeptIds([
        { id: 'mei', notes: 'Call first.' },
        { id: 'mei', notes: '' },
      ]),
    ).toEqual([]);
  });
});
