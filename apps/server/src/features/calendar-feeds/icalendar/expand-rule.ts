import type { Interval } from '@repo/scheduling';
import { DAY_MS, SECOND_MS } from '@repo/time';
import { RRuleTemporal } from 'rrule-temporal';
import { convertToSeriesWallTime, parseDateValue, type DateValue } from './date-values';

/** Returns the last wall time that UNTIL admits. */
function getUntilWallTime(until: DateValue, start: DateValue): number {
  if (until.isDate) return until.wallTime + DAY_MS - SECOND_MS;
  const isEndOfDay = start.isDate && new Date(until.wallTime).getUTCSeconds() === 59;
  if (isEndOfDay) return convertToSeriesWallTime({ ...until, wallTime: until.wallTime + SECOND_MS }, start) - SECOND_MS;
  return convertToSeriesWallTime(until, start);
}

/**
 * Returns the wall times of the RRULE `rule` inside `wallInterval`. Throws for an invalid or too frequent rule.
 * The rule is expanded as if in UTC, so that zone offsets come from `start.zone` alone. rrule-temporal bounds its
 * iterations, whereas ical.js never returns from a rule without a match.
 */
export function expandRule(rule: string, start: DateValue, wallInterval: Interval): number[] {
  const parts = rule.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const until = untilPart ? parseDateValue(untilPart.slice('UNTIL='.length), start.zone) : undefined;
  const endWallTime = until && until.wallTime < wallInterval.end ? getUntilWallTime(until, start) : wallInterval.end;
  if (endWallTime < Math.max(wallInterval.start, start.wallTime)) return [];

  const dtstart = new Date(start.wallTime).toISOString().replace(/[-:]|\.000/g, '');
  const rruleString = `DTSTART:${dtstart}\nRRULE:${parts.filter((part) => part !== untilPart).join(';')}`;
  return new RRuleTemporal({ rruleString })
    .between(new Date(wallInterval.start), new Date(endWallTime), true)
    .map((occurrence) => occurrence.epochMilliseconds);
}
