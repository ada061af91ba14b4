import { mergeIntervals, type Interval } from '@repo/scheduling';
import { FeedError } from '../../adapters/feed-error';
import { expandSeries, getOccurrenceInterval } from './icalendar/expand-series';
import { groupSeries } from './icalendar/group-series';
import { readComponents, type Component } from './icalendar/read-components';
import { isEventBusy, readEvent } from './icalendar/read-event';
import { createFeedZones, type FeedZones } from './icalendar/time-zones';

export interface FeedParseInput {
  icsText: string;
  /** The zone of all-day and floating times. */
  timeZone: string;
  queryInterval: Interval;
  ignoredUids?: string[];
}

export interface BusyIntervals {
  intervals: Interval[];
  /** Busy events that are unreadable, or whose rule cannot be expanded. */
  skippedEventCount: number;
}

/** Bounds memory: a small feed can define millions of occurrences. */
const MAX_OCCURRENCE_COUNT = 500_000;

function parseSeries(components: Component[], zones: FeedZones, queryInterval: Interval): BusyIntervals {
  let skippedEventCount = 0;
  const events = components.flatMap((component) => {
    try {
      return readEvent(component, zones);
    } catch {
      if (isEventBusy(component)) skippedEventCount += 1;
      return [];
    }
  });
  const overrides = events.filter(({ recurrenceId }) => recurrenceId);
  const intervals = events.flatMap((event) => {
    try {
      if (!event.recurrenceId) return expandSeries(event, overrides, queryInterval);
      return event.isBusy ? getOccurrenceInterval(event) : [];
    } catch {
      skippedEventCount += 1;
      return [];
    }
  });
  return { intervals, skippedEventCount };
}

/**
 * Returns the busy time of an iCalendar feed: sorted, merged and clipped to `queryInterval`.
 * Throws a `FeedError` if `icsText` is not a complete calendar or has too many occurrences.
 */
export function parseBusyIntervals({
  icsText,
  timeZone,
  queryInterval,
  ignoredUids = [],
}: FeedParseInput): BusyIntervals {
  const components = readComponents(icsText);
  const zones = createFeedZones(components, timeZone, queryInterval.start);
  const intervals: Interval[] = [];
  let skippedEventCount = 0;
  for (const seriesComponents of groupSeries(components, ignoredUids)) {
    const series = parseSeries(seriesComponents, zones, queryInterval);
    skippedEventCount += series.skippedEventCount;
    for (const interval of series.intervals) {
      const start = Math.max(interval.start, queryInterval.start);
      const end = Math.min(interval.end, queryInterval.end);
      if (start < end) intervals.push({ start, end });
    }
    if (intervals.length > MAX_OCCURRENCE_COUNT)
      throw new FeedError('too_large', `icsText has more than ${MAX_OCCURRENCE_COUNT} occurrences in queryInterval`);
  }
  return { intervals: mergeIntervals(intervals), skippedEventCount };
}
