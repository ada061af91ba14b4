import moment from 'moment-timezone';
import { addDays, getDateOfWallTime, parseDate } from './calendar-dates';
import { DAY_MS, MINUTE_MS } from './durations';

// Offsets come from moment-timezone's bundled tzdata, because the data in Node and on phones can be years old.

const zoneCache = new Map<string, moment.MomentZone>();

function getZone(timeZone: string): moment.MomentZone {
  const zone = zoneCache.get(timeZone) ?? moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone must be an IANA name, received ${timeZone}`);
  zoneCache.set(timeZone, zone);
  return zone;
}

const namesByLowerCase = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]));

/** Returns the IANA spelling of `name`, ignoring case and surrounding whitespace, or undefined for an unknown zone. */
export function findTimeZone(name: string): string | undefined {
  return namesByLowerCase.get(name.trim().toLowerCase());
}

/** Returns the offset east of UTC: 60 for Berlin in winter. */
export function getUtcOffsetMin(instant: number, timeZone: string): number {
  return 0 - getZone(timeZone).utcOffset(instant);
}

export function convertToWallTime(instant: number, timeZone: string): number {
  return instant + getUtcOffsetMin(instant, timeZone) * MINUTE_MS;
}

/** A wall time in a DST gap moves forward; one in a DST overlap resolves to its first occurrence. */
export function convertToInstant(wallTime: number, timeZone: string): number {
  const zone = getZone(timeZone);
  // `utcOffset` is a binary search and `parse` a linear one, so `parse` runs only within a day of a transition.
  const earlierOffsetMin = zone.utcOffset(wallTime - DAY_MS);
  const isNearTransition = earlierOffsetMin !== zone.utcOffset(wallTime + DAY_MS);
  return wallTime + (isNearTransition ? zone.parse(wallTime) : earlierOffsetMin) * MINUTE_MS;
}

export function getLocalDate(instant: number, timeZone: string): string {
  return getDateOfWallTime(convertToWallTime(instant, timeZone));
}

export function getDayStart(date: string, timeZone: string): number {
  return convertToInstant(parseDate(date), timeZone);
}

/** Returns the half-open interval of instants from `startDate` through `endDate`. */
export function getDateRangeInterval(
  startDate: string,
  endDate: string,
  timeZone: string,
): { start: number; end: number } {
  return { start: getDayStart(startDate, timeZone), end: getDayStart(addDays(endDate, 1), timeZone) };
}

/** Tells whether the wall time of `instant` occurs twice, because of a DST overlap. */
export function isInDstOverlap(instant: number, timeZone: string): boolean {
  const shiftMs =
    (getUtcOffsetMin(instant - DAY_MS, timeZone) - getUtcOffsetMin(instant + DAY_MS, timeZone)) * MINUTE_MS;
  if (shiftMs <= 0) return false;
  const wallTime = convertToWallTime(instant, timeZone);
  return [instant - shiftMs, instant + shiftMs].some((other) => convertToWallTime(other, timeZone) === wallTime);
}

/** Groups `items` by local date, keeping their order. */
export function groupByLocalDate<Item>(
  items: Item[],
  getInstant: (item: Item) => number,
  timeZone: string,
): Map<string, Item[]> {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    const date = getLocalDate(getInstant(item), timeZone);
    const group = itemsByDate.get(date);
    if (group) group.push(item);
    else itemsByDate.set(date, [item]);
  }
  return itemsByDate;
}
