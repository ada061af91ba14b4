import { convertToInstant, findTimeZone, HOUR_MS, SECOND_MS } from '@repo/time';
import ICAL from 'ical.js';
import { findProperty, type Component } from './read-components';
import { findZoneByDisplayName, findZoneByPath, findZoneByWindowsName } from './time-zone-names';

export interface Zone {
  convertToInstant: (wallTime: number) => number;
}

export interface FeedZones {
  /** The zone of all-day and floating times. */
  userZone: Zone;
  /** Throws a `RangeError` for an unknown `tzid`. */
  getZone: (tzid: string) => Zone;
}

export const UTC_ZONE: Zone = { convertToInstant: (wallTime) => wallTime };

/** Inverts `zone.convertToInstant`. The second step corrects an estimate on the wrong side of a transition. */
export function convertToZoneWallTime(instant: number, zone: Zone): number {
  const estimate = instant + (instant - zone.convertToInstant(instant));
  return estimate + (instant - zone.convertToInstant(estimate));
}

function createIanaZone(timeZone: string): Zone {
  return { convertToInstant: (wallTime) => convertToInstant(wallTime, timeZone) };
}

function serializeComponent({ name, properties, children }: Component): string {
  const lines = properties.map((property) => `${property.name}${property.parameters}:${property.value.toUpperCase()}`);
  return [`BEGIN:${name}`, ...lines, ...children.map(serializeComponent), `END:${name}`].join('\r\n');
}

function createDefinedZone(definition: Component): Zone {
  const timezone = new ICAL.Timezone(ICAL.Component.fromString(serializeComponent(definition)));
  return {
    convertToInstant(wallTime) {
      // ical.js applies the new offset inside a DST gap or overlap. RFC 5545 requires the old one, of an hour earlier.
      const offsetSec = timezone.utcOffset(ICAL.Time.fromJSDate(new Date(wallTime - HOUR_MS), true));
      return wallTime - offsetSec * SECOND_MS;
    },
  };
}

/** A TZID property escapes commas with a backslash, and a TZID parameter does not. */
function normalizeTzid(tzid: string): string {
  return tzid.replace(/[\\"]/g, '').toLowerCase();
}

/** An IANA name wins over its VTIMEZONE, which is often outdated or covers only a few years. */
export function createFeedZones(components: Component[], userTimeZone: string, referenceInstant: number): FeedZones {
  const definitions = new Map(
    components
      .filter(({ name, children }) => name === 'VTIMEZONE' && children.length > 0)
      .map((definition) => [normalizeTzid(findProperty(definition, 'TZID')?.value ?? ''), definition]),
  );
  const zoneCache = new Map<string, Zone>();

  function createZone(tzid: string): Zone {
    const definition = definitions.get(tzid);
    if (definition && !findTimeZone(tzid)) return createDefinedZone(definition);
    const timeZone =
      findZoneByPath(tzid) ?? findZoneByWindowsName(tzid) ?? findZoneByDisplayName(tzid, referenceInstant);
    if (!timeZone) throw new RangeError(`TZID must name a known zone or a VTIMEZONE, received ${tzid}`);
    return createIanaZone(timeZone);
  }

  function getZone(tzid: string): Zone {
    const zone = zoneCache.get(tzid) ?? createZone(normalizeTzid(tzid));
    zoneCache.set(tzid, zone);
    return zone;
  }

  return { userZone: createIanaZone(userTimeZone), getZone };
}
