import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  createSlug,
  emailSchema,
  instantSchema,
  locationInputSchema,
  longTextSchema,
  nameSchema,
  normalizeSearchText,
  parsePhoneNumber,
} from '../src';

test('an email address is trimmed and lower-cased', () => {
  expect(v.parse(emailSchema, " Mei.O'Neil+work@Example.COM\n")).toBe("mei.o'neil+work@example.com");
});

test.each(['mei', 'mei@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  '%j is not an email address',
  (text) => {
    expect(v.is(emailSchema, text)).toBe(false);
  },
);

test('line breaks in a name become one space', () => {
  expect(v.parse(nameSchema, ' Mei\r\n Tanaka ')).toBe('Mei Tanaka');
});

test('long text uses LF line ends', () => {
  expect(v.parse(longTextSchema, 'one\r\ntwo\rthree')).toBe('one\ntwo\nthree');
});

test.each([
  ['+1 (202) 555-0123', undefined, '+12025550123'],
  ['0044 20 7946 0958', undefined, '+442079460958'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['020 7946 0958', undefined, undefined],
])('parsePhoneNumber(%j, %j) returns %j', (text, countryCode, expected) => {
  expect(parsePhoneNumber(text, countryCode)).toBe(expected);
});

test.each(['2027-02-30T10:00:00Z', '2027-02-09T10:00:00', '2027-02-09T25:00:00Z'])('%s is not an instant', (text) => {
  expect(v.is(instantSchema, text)).toBe(false);
});

test('a video link without a scheme becomes an https URL', () => {
  expect(v.parse(locationInputSchema, { kind: 'video', value: 'meet.example.com/a' }).value).toBe(
    'https://meet.example.com/a',
  );
});

test('a video link with the javascript scheme is refused', () => {
  expect(v.is(locationInputSchema, { kind: 'video', value: 'javascript:alert(1)' })).toBe(false);
});

test('search text ignores case and accents', () => {
  expect(normalizeSearchText(' Łukasz  MÜLLER-Søren ')).toBe('lukasz muller-soren');
});

test('a slug has lower-case ASCII words joined by hyphens', () => {
  expect(createSlug("Zoë's Café chat!")).toBe('zoes-cafe-chat');
});
