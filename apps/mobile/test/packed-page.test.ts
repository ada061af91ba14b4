import { packPage, unpackPage } from '../src/api/packed-page';

test('a page with repeated, null and numeric values is restored unchanged', () => {
  const items = [
    { id: 'a', ownerId: 'rina', email: null, version: 1 },
    { id: 'b', ownerId: 'nora', email: null, version: 0 },
    { id: 'c', ownerId: 'rina', email: 'c@example.com', version: 1 },
    { id: 'd', ownerId: 'nora', email: null, version: 0 },
  ];

  const storedText = JSON.stringify(packPage({ items, nextCursor: 'cursor' }));

  expect(unpackPage(JSON.parse(storedText))).toEqual({ items, nextCursor: 'cursor' });
});

test('a page that was stored without dictionaries is restored', () => {
  const storedPage = { fieldNames: ['id', 'version'], rows: [['a', 3]], nextCursor: null };

  expect(unpackPage(storedPage)).toEqual({ items: [{ id: 'a', version: 3 }], nextCursor: null });
});
