import { FeedError } from '../../../adapters/feed-error';

// ICAL.parse rejects a whole feed for one malformed line and keeps every property in memory.
// This reader keeps the properties that determine busy time, and ignores all other lines.

export interface Property {
  name: string;
  /** The unparsed parameters, each with its leading semicolon. */
  parameters: string;
  value: string;
}

export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
}

const PROPERTY_NAMES = [
  ...['BEGIN', 'END', 'UID', 'SEQUENCE', 'STATUS', 'TRANSP', 'X-MICROSOFT-CDO-BUSYSTATUS'],
  ...['DTSTART', 'DTEND', 'DURATION', 'RRULE', 'RDATE', 'EXDATE', 'RECURRENCE-ID'],
  ...['TZID', 'TZOFFSETFROM', 'TZOFFSETTO'],
];
/** A line with its continuation lines. */
const FOLDED_LINE_PATTERN = /[^\r\n]+(?:[\r\n]+[ \t][^\r\n]*)*/g;
const FOLD_PATTERN = /[\r\n]+[ \t]/g;
const PROPERTY_NAME_PATTERN = new RegExp(`^(?:${PROPERTY_NAMES.join('|')})(?= *[;:])`, 'i');
/** Splits at the first colon outside double quotes. */
const PARAMETERS_AND_VALUE_PATTERN = /^((?:"[^"]*"|[^:"])*):(.*)/;
const TOP_LEVEL_NAMES = new Set(['VEVENT', 'VTIMEZONE']);

function* readProperties(icsText: string): Generator<Property> {
  for (const [foldedLine] of icsText.matchAll(FOLDED_LINE_PATTERN)) {
    const line = foldedLine.replace(FOLD_PATTERN, '').trimStart();
    const name = PROPERTY_NAME_PATTERN.exec(line)?.[0];
    if (!name) continue;
    const [, parameters = '', value = ''] = PARAMETERS_AND_VALUE_PATTERN.exec(line.slice(name.length)) ?? [];
    yield { name: name.toUpperCase(), parameters, value: value.trim() };
  }
}

/** Returns the VEVENT and VTIMEZONE components. Throws a `FeedError` unless `icsText` is a complete calendar. */
export function readComponents(icsText: string): Component[] {
  const components: Component[] = [];
  let openComponents: Component[] = [];
  let lastCalendarDelimiter: string | undefined;

  for (const property of readProperties(icsText)) {
    if (property.name !== 'BEGIN' && property.name !== 'END') {
      openComponents.at(-1)?.properties.push(property);
      continue;
    }
    const name = property.value.toUpperCase();
    if (name === 'VCALENDAR') {
      lastCalendarDelimiter = property.name;
    } else if (property.name === 'END') {
      if (openComponents.at(-1)?.name === name) openComponents.pop();
    } else if (/^[A-Z-]+$/.test(name)) {
      const component: Component = { name, properties: [], children: [] };
      // A top-level component also closes a predecessor that lacks its END line.
      if (TOP_LEVEL_NAMES.has(name)) openComponents = [];
      (openComponents.at(-1)?.children ?? components).push(component);
      openComponents.push(component);
    }
  }

  if (!lastCalendarDelimiter) throw new FeedError('not_a_calendar', 'icsText has no BEGIN:VCALENDAR line');
  if (lastCalendarDelimiter !== 'END') throw new FeedError('truncated', 'icsText ends before END:VCALENDAR');
  return components.filter(({ name }) => TOP_LEVEL_NAMES.has(name));
}

export function findProperty({ properties }: Component, name: string): Property | undefined {
  return properties.find((property) => property.name === name);
}

export function listProperties({ properties }: Component, name: string): Property[] {
  return properties.filter((property) => property.name === name);
}

export function findParameter({ parameters }: Property, name: string): string | undefined {
  for (const [, key = '', quotedValue, plainValue] of parameters.matchAll(/;\s*([\w-]+)=(?:"([^"]*)"|([^;]*))/g)) {
    if (key.toUpperCase() === name) return (quotedValue ?? plainValue)?.trim();
  }
  return undefined;
}
