import fc from 'fast-check';

export const PROPERTY_OPTIONS = {
  seed: 20270209,
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 10),
  endOnFailure: true,
};

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\uD800', 'a\uDC00b', '\r\nBcc: eve@example.com', '<script>alert(1)</script>'],
  ...['__proto__', 'constructor', '$name', '$$ROOT', 'a.b', '.*(', '\\', '%', '%E0%A4%A', '😀', 'ﷺ'.repeat(80)],
  ...['x'.repeat(81), 'x'.repeat(2001), '-1', '0', '1e309', 'NaN', '99999999999999_0', 'e30', 'bnVsbA'],
];
const DATES = ['0000-00-00', '1970-01-01', '2027-02-30', '2027-03-28', '2027-10-31', '2999-12-31', '9999-12-31'];
const TIMES = ['00:00:00Z', '01:30:00.123456789Z', '23:59:59-23:59', '00:00+23:59', '24:00:00Z', '25:61:61Z'];
const TIME_ZONES = ['Pacific/Kiritimati', 'Etc/GMT+12', 'Australia/Lord_Howe', 'asia/calcutta', 'Factory', '+05:30'];
const NUMBERS = [0, -1, 0.5, 1, 5, 240, 365, 480, 481, -365, 129_600, 2 ** 31, 2 ** 53, 1e308, -1e308];

const anyText = fc.oneof(fc.constantFrom(...TEXTS), fc.string({ unit: 'binary' }));
const anyDate = fc.constantFrom(...DATES);
const anyInstant = fc.tuple(anyDate, fc.constantFrom(...TIMES)).map((parts) => parts.join('T'));
const anyJsonValue = fc.oneof(fc.constantFrom(undefined, null, true, [], {}, [null], { $ne: null }), fc.jsonValue());

/** Generates values in the format of `validValue`, which pass validation more often than arbitrary ones. */
function createSimilarArbitrary(validValue, recordIds) {
  if (typeof validValue === 'number') return fc.constantFrom(...NUMBERS);
  if (Array.isArray(validValue)) return fc.constantFrom([], [...validValue, ...validValue]);
  if (typeof validValue !== 'string') return anyJsonValue;
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return anyInstant;
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return anyDate;
  if (/^[0-9a-f]{24}$/.test(validValue)) return fc.constantFrom(...recordIds);
  if (validValue.startsWith('Europe/')) return fc.constantFrom(...TIME_ZONES);
  return anyText.map((text) => validValue + text);
}

/** Lists each defined value at any depth of `parent`, with its path of keys. */
export function listFields(parent, parentPath = []) {
  return Object.entries(parent).flatMap(([key, value]) => {
    if (value === undefined) return [];
    const path = [...parentPath, key];
    return [{ path, value }, ...(value && typeof value === 'object' ? listFields(value, path) : [])];
  });
}

export function replaceField(parent, [key, ...childPath], value) {
  const copy = structuredClone(parent);
  copy[key] = childPath.length === 0 ? value : replaceField(parent[key], childPath, value);
  return copy;
}

/** Generates copies of `request` with one field replaced. Only `body` is JSON; a URL or a form holds well-formed text. */
export function createMutationArbitrary(request, { users, records }) {
  const recordIds = Object.values({ ...users, ...records }).flatMap(({ id }) => id ?? []);
  const mutations = listFields(request).flatMap(({ path, value }) => {
    const isJson = path[0] === 'body';
    if (!isJson && path.length === 1) return [];
    const similarValue = createSimilarArbitrary(value, recordIds);
    const replacement = isJson
      ? fc.oneof(similarValue, anyText, anyJsonValue)
      : fc.oneof(similarValue, anyText).map((text) => text.toWellFormed());
    return replacement.map((newValue) => replaceField(request, path, newValue));
  });
  return fc.oneof(...mutations);
}
