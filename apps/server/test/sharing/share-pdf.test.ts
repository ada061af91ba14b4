import { beforeEach, expect, test } from 'vitest';
import { createBooking } from '../support/factories';
import { decodeQrCode, fetchPdf, readPdf } from '../support/pdf';
import { createSharedLink, NO_RANGE, POLL_SETTINGS } from '../support/sharing';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function createPdf(settings, selection) {
  const { link } = await createSharedLink(server, settings, selection);
  return { link, ...(await readPdf(await fetchPdf(server, link))) };
}

test('the PDF lists the dates and times in the chosen zone', async () => {
  const { text } = await createPdf({}, { timeZone: 'Asia/Tokyo' });

  expect(text).toContain('Tuesday 9 Feb 2027 18:00 19:00 Wednesday 10 Feb 2027 18:00 19:00');
});

test('the PDF names the host, the meeting, the zone and the time when it was made', async () => {
  const { text } = await createPdf({ description: 'A first talk.' });

  expect(text).toContain('Sofia Lind Consultation A first talk.');
  expect(text).toContain('Time zone Berlin (GMT+1)');
  expect(text).toContain('Made on 1 Feb 2027, 09:00, Berlin time.');
});

test('the PDF follows the sender’s 12-hour clock', async () => {
  expect((await createPdf({}, { uses24HourClock: false })).text).toContain('10:00 am 11:00 am');
});

test('each slot links to its booking form', async () => {
  const { link, links } = await createPdf({}, { rangeEnd: '2027-02-09' });

  expect(links.filter((url) => url !== link.url)).toEqual([
    `${link.url}/book?start=2027-02-09T09%3A00%3A00.000Z&tz=Europe%2FBerlin&clock=24`,
    `${link.url}/book?start=2027-02-09T10%3A00%3A00.000Z&tz=Europe%2FBerlin&clock=24`,
  ]);
});

test('the QR code decodes to the share link', async () => {
  const { link, document } = await createPdf();

  expect(await decodeQrCode(document)).toBe(link.url);
});

test('a 92-day range lists every day, and no day spans two pages', async () => {
  const { pages } = await createPdf({ dailyHours: '09:00-18:00' }, { rangeEnd: '2027-05-11' });

  const completeDays = pages.flatMap((page) => page.match(/day \d+ \w+ 2027( \d\d:00){9}/g));
  expect(completeDays).toHaveLength(92);
});

test('a listing past the size limit links to the remaining times', async () => {
  const { text } = await createPdf({ dailyHours: '09:00-19:00', durationMin: 5 }, { rangeEnd: '2027-02-28' });

  expect(text).toContain('+24 more See all 2400 times online');
});

test('a poll’s PDF lists its candidates', async () => {
  const { text } = await createPdf(POLL_SETTINGS, NO_RANGE);

  expect(text).toContain(
    'Select a time to vote Tuesday 2 Feb 2027 19:00 Tuesday 9 Feb 2027 19:00 Thursday 8 Jul 2027 20:00',
  );
});

test.each(['Олена Ковальчук', 'Γιώργος Παπαδόπουλος', 'الشيخ', 'אברהם', '王小明', '김민수', 'สมชาย'])(
  'the name %s is printed',
  async (name) => {
    expect((await createPdf({ name })).text.normalize('NFKC')).toContain(name);
  },
);

test('a Thai tone mark is printed after the NIKHAHIT of SARA AM', async () => {
  const { text } = await createPdf({ name: '\u0E19\u0E49\u0E33' });

  expect(text.replaceAll(' ', '')).toContain('\u0E19\u0E4D\u0E49\u0E32');
});

test('emoji are dropped, and letters without a font become boxes', async () => {
  expect((await createPdf({ name: '🚀 Launch ሰላም' })).text).toContain('Sofia Lind Launch □□□ ');
});

test('the PDF does not show the video link', async () => {
  const { text, links } = await createPdf({ location: { kind: 'video', value: 'https://meet.example.com/private' } });

  expect(text).toContain('Where Video call');
  expect([text, ...links].join()).not.toContain('meet.example.com');
});

test('HTML and javascript: in a name and an address stay text', async () => {
  const { text, link, links } = await createPdf({
    name: '<b>Call</b>',
    location: { kind: 'in_person', value: 'javascript:alert(1)' },
  });

  expect(text).toMatch(/<b>Call<\/b>.*javascript:alert\(1\)/);
  expect(links.filter((url) => !url.startsWith(link.url))).toEqual([]);
});

test.each([
  ['../"Café"\r\nSet-Cookie: a', 'cafe-set-cookie-a-times-2027-02-09.pdf'],
  ['产品咨询', 'meeting-times-2027-02-09.pdf'],
])('the name %j gives a safe file name', async (name, expectedFileName) => {
  const { link } = await createSharedLink(server, { name });

  const { headers } = await fetchPdf(server, link);

  expect(headers.get('Content-Type')).toBe('application/pdf');
  expect(headers.get('Content-Disposition')).toBe(`attachment; filename="${expectedFileName}"`);
});

test('the PDF is refused once the range has no free slot', async () => {
  const { link, meetingType } = await createSharedLink(server, { durationMin: 120 }, { rangeEnd: '2027-02-09' });
  await createBooking(server, meetingType, '2027-02-09T09:00:00Z');

  const response = await fetchPdf(server, link);

  expect(response.status).toBe(409);
  expect(await response.text()).toContain('No free times');
});
