import { DAY_MS } from '@repo/time';
import { measureDuration, parseDateValue, parseDuration, type DateValue, type EventDuration } from './date-values';
import { findParameter, findProperty, listProperties, type Component, type Property } from './read-components';
import type { FeedZones, Zone } from './time-zones';

export interface Occurrence {
  start: DateValue;
  duration: EventDuration;
}

export interface FeedEvent extends Occurrence {
  isBusy: boolean;
  rules: string[];
  addedOccurrences: Occurrence[];
  excludedDates: DateValue[];
  /** Set on an event that replaces an occurrence of its series. */
  recurrenceId: DateValue | undefined;
  /** RANGE=THISANDFUTURE. */
  changesLaterOccurrences: boolean;
}

const FREE_VALUES = { TRANSP: 'TRANSPARENT', STATUS: 'CANCELLED', 'X-MICROSOFT-CDO-BUSYSTATUS': 'FREE' };

export function isEventBusy(component: Component): boolean {
  return Object.entries(FREE_VALUES).every(
    ([name, freeValue]) => findProperty(component, name)?.value.toUpperCase() !== freeValue,
  );
}

/** A DATE is in the user's zone even if it has a TZID. A DATE-TIME without a TZID is in `floatingZone`. */
function readDate(property: Property, zones: FeedZones, floatingZone: Zone): DateValue {
  if (!/T/i.test(property.value)) return parseDateValue(property.value, zones.userZone);
  const tzid = /Z$/i.test(property.value) ? undefined : findParameter(property, 'TZID');
  return parseDateValue(property.value, tzid ? zones.getZone(tzid) : floatingZone);
}

function readDuration(component: Component, start: DateValue, zones: FeedZones): EventDuration {
  const endProperty = findProperty(component, 'DTEND');
  const duration = endProperty
    ? measureDuration(start, readDate(endProperty, zones, start.zone))
    : parseDuration(findProperty(component, 'DURATION')?.value ?? 'PT0S');
  return start.isDate && duration.wallMs + duration.exactMs === 0 ? { wallMs: DAY_MS, exactMs: 0 } : duration;
}

/** Returns one property for each value of the comma-separated lists called `name`. */
function splitListProperties(component: Component, name: string): Property[] {
  return listProperties(component, name)
    .flatMap((property) => property.value.split(',').map((value) => ({ ...property, value: value.trim() })))
    .filter(({ value }) => value !== '');
}

/** An RDATE is a start, or a PERIOD: "start/end" or "start/duration". */
function readAddedOccurrence(property: Property, first: Occurrence, zones: FeedZones): Occurrence {
  const [startText = '', endText] = property.value.split('/');
  const start = readDate({ ...property, value: startText }, zones, first.start.zone);
  if (!endText) return { start, duration: first.duration };
  if (/^\+?P/i.test(endText)) return { start, duration: parseDuration(endText) };
  return { start, duration: measureDuration(start, parseDateValue(endText, start.zone)) };
}

/** Throws if a date, a duration or a TZID of the VEVENT is unreadable. */
export function readEvent(component: Component, zones: FeedZones): FeedEvent {
  const recurrenceIdProperty = findProperty(component, 'RECURRENCE-ID');
  // A cancelled occurrence can have a RECURRENCE-ID and no DTSTART.
  const startProperty = findProperty(component, 'DTSTART') ?? recurrenceIdProperty;
  if (!startProperty) throw new RangeError('VEVENT must have a DTSTART');
  const start = readDate(startProperty, zones, zones.userZone);
  const duration = readDuration(component, start, zones);
  const range = recurrenceIdProperty && findParameter(recurrenceIdProperty, 'RANGE');
  return {
    start,
    duration,
    isBusy: isEventBusy(component),
    rules: listProperties(component, 'RRULE')
      .map(({ value }) => value)
      .filter(Boolean),
    addedOccurrences: splitListProperties(component, 'RDATE').map((property) =>
      readAddedOccurrence(property, { start, duration }, zones),
    ),
    excludedDates: splitListProperties(component, 'EXDATE').map((property) => readDate(property, zones, start.zone)),
    recurrenceId: recurrenceIdProperty && readDate(recurrenceIdProperty, zones, start.zone),
    changesLaterOccurrences: range?.toUpperCase() === 'THISANDFUTURE',
  };
}
