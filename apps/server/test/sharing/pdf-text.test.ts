import { expect, test } from 'vitest';
import { listFontFamilies, splitAtBreakPoints } from '../../src/features/sharing/pdf/fonts';
import { shapeArabic } from '../../src/features/sharing/pdf/shape-arabic';

test.each([
  ['initial, medial and final forms', 'شيخ', '\uFEB7\uFEF4\uFEA6'],
  ['letters that never join the next one', 'دار', '\uFEA9\uFE8D\uFEAD'],
  ['the lam-alef ligature', 'سلام', '\uFEB3\uFEFC\uFEE1'],
  ['a hamza, which joins neither side', 'شيء', '\uFEB7\uFEF2\uFE80'],
  ['a join across a vowel mark', 'مَن', '\uFEE3\u064E\uFEE6'],
  ['Persian letters', 'پیچ', '\uFB58\uFBFF\uFB7B'],
  ['each word separately', 'من, Tom من', '\uFEE3\uFEE6, Tom \uFEE3\uFEE6'],
])('shapeArabic handles %s', (_title, text, expectedText) => {
  expect(shapeArabic(text)).toBe(expectedText);
});

test('shapeArabic leaves a word with a letter that has no presentation form', () => {
  expect(shapeArabic('هێمن')).toBe('هێمن');
});

test.each([
  ['Sofia Lind', ['Inter']],
  ['Олена', ['Inter', 'NotoSans']],
  ['王小明', ['Inter', 'NotoSans', 'NotoSansSC']],
])('%s loads only the fonts %j', (text, expectedFamilies) => {
  expect(listFontFamilies(text)).toEqual(expectedFamilies);
});

test.each([
  ['a short name not at all', 'Lind-Quist', ['Lind-Quist']],
  ['Thai between its words', 'โครงการและกำหนดเวลา', ['โครงการ', 'และ', 'กำหนด', 'เวลา']],
  ['a long word between graphemes', 'q\u0301'.repeat(9), Array(9).fill('q\u0301')],
])('splitAtBreakPoints splits %s', (_title, text, expectedParts) => {
  expect(splitAtBreakPoints(text)).toEqual(expectedParts);
});
