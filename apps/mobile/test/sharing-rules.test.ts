import * as v from 'valibot';
import { isOwnPublicUrl } from '../src/features/sharing/public-url';
import { createShareEmailFormSchema, splitEmailAddresses } from '../src/features/sharing/share-email-form';

function listFormErrors(emails, clientIds = []) {
  const schema = createShareEmailFormSchema({ timeZone: 'UTC', uses24HourClock: true });
  return v.safeParse(schema, { emails, clientIds, message: '' }).issues?.map(({ message }) => message) ?? [];
}

function buildAddressList(addressCount) {
  return Array.from({ length: addressCount }, (_, index) => `guest${index}@example.com`).join(' ');
}

test.each([
  'ana@example.com,ben@example.com',
  ' ana@example.com  ben@example.com, ',
  'ana@example.com\r\nben@example.com\r\n',
  'ana@example.com;\tben@example.com',
  'Ana Ruiz <ana@example.com>, "Okafor, Ben" <ben@example.com>',
  'ana@example.com Ben <ben@example.com>',
])('the list %j has two addresses', (text) => {
  expect(splitEmailAddresses(text)).toEqual(['ana@example.com', 'ben@example.com']);
});

test('a name with an incomplete address is an error', () => {
  expect(listFormErrors('ana@example.com, Ben <ben>')).toEqual(['“ben” isn’t an email address.']);
});

test('an email needs a recipient', () => {
  expect(listFormErrors(' , ')).toEqual(['Add at least one recipient.']);
});

test('50 recipients are accepted', () => {
  expect(listFormErrors(buildAddressList(50))).toEqual([]);
});

test('picked clients count toward the limit of 50', () => {
  expect(listFormErrors(buildAddressList(50), ['client-1'])).toEqual(['Send to at most 50 people at a time.']);
});

test.each([
  ['https://book.example.com/s/token', true],
  ['https://book.example.com/nora/review?token=secret', true],
  ['https://book.example.com.other.example/nora', false],
  ['https://book.example.com@other.example/nora', false],
  ['https://book.example.com/ https://other.example', false],
  ['http://book.example.com/nora', false],
  ['', false],
])('isOwnPublicUrl(%j) is %s', (url, expected) => {
  expect(isOwnPublicUrl(url, 'https://book.example.com/nora')).toBe(expected);
});

test('a URL too long for a QR code is refused', () => {
  expect(isOwnPublicUrl(`https://book.example.com/${'a'.repeat(3000)}`, 'https://book.example.com/nora')).toBe(false);
});
