import type { Interval } from '@repo/scheduling';
import { DAY_MS } from '@repo/time';
import { convertToSeriesWallTime, getInstant, type DateValue } from './date-values';
import { expandRule } from './expand-rule';
import type { FeedEvent, Occurrence } from './read-event';

/** An override with RANGE=THISANDFUTURE: occurrences from `fromWallTime` move by `shiftMs` and take its settings. */
interface RangeChange {
  fromWallTime: number;
  shiftMs: number;
  override: FeedEvent;
}

/** Exceeds the distance between an instant and its wall time in any zone. */
const ZONE_MARGIN_MS = 2 * DAY_MS;

export function getOccurrenceInterval({ start, duration }: Occurrence): Interval {
  return {
    start: getInstant(start),
    end: start.zone.convertToInstant(start.wallTime + duration.wallMs) + duration.exactMs,
  };
}

/** Returns the changes latest first. */
function listRangeChanges(seriesStart: DateValue, overrides: FeedEvent[]): RangeChange[] {
  return overrides
    .flatMap((override) => {
      if (!override.changesLaterOccurrences || !override.recurrenceId) return [];
      const fromWallTime = convertToSeriesWallTime(override.recurrenceId, seriesStart);
      return { fromWallTime, shiftMs: convertToSeriesWallTime(override.start, seriesStart) - fromWallTime, override };
    })
    .sort((first, second) => second.fromWallTime - first.fromWallTime);
}

/** Widens `queryInterval` to every wall time whose occurrence can overlap it, after any move. */
function getWallInterval(master: FeedEvent, changes: RangeChange[], queryInterval: Interval): Interval {
  const durations = [master, ...changes.map(({ override }) => override)].map(({ duration }) => duration);
  const maxDurationMs = Math.max(...durations.map(({ wallMs, exactMs }) => wallMs + exactMs));
  const marginMs = ZONE_MARGIN_MS + Math.max(0, ...changes.map(({ shiftMs }) => Math.abs(shiftMs)));
  return { start: queryInterval.start - marginMs - maxDurationMs, end: queryInterval.end + marginMs };
}

function listOccurrences(master: FeedEvent, wallInterval: Interval): Occurrence[] {
  const { start, duration } = master;
  const ruleOccurrences = master.rules
    .flatMap((rule) => expandRule(rule, start, wallInterval))
    .map((wallTime) => ({ start: { ...start, wallTime }, duration }));
  return [{ start, duration }, ...ruleOccurrences, ...master.addedOccurrences];
}

/** Returns the busy occurrences of `master` near `queryInterval`, without those that `overrides` replace. */
export function expandSeries(master: FeedEvent, overrides: FeedEvent[], queryInterval: Interval): Interval[] {
  const changes = listRangeChanges(master.start, overrides);
  if (!master.isBusy && changes.length === 0) return [];
  const removedDates = [...master.excludedDates, ...overrides.flatMap(({ recurrenceId }) => recurrenceId ?? [])];
  const removedWallTimes = new Set(removedDates.map((date) => convertToSeriesWallTime(date, master.start)));

  return listOccurrences(master, getWallInterval(master, changes, queryInterval)).flatMap(({ start, duration }) => {
    const wallTime = convertToSeriesWallTime(start, master.start);
    const change = changes.find(({ fromWallTime }) => fromWallTime <= wallTime);
    if (removedWallTimes.has(wallTime) || !(change?.override ?? master).isBusy) return [];
    if (!change)
      return getOccurrenceInterval({ start: start.isDate ? { ...master.start, wallTime } : start, duration });
    return getOccurrenceInterval({
      start: { ...master.start, wallTime: wallTime + change.shiftMs },
      duration: change.override.duration,
    });
  });
}
