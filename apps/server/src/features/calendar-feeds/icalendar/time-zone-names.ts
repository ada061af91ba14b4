import { DAY_MS, findTimeZone, getUtcOffsetMin } from '@repo/time';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

const DEFAULT_TERRITORY = '001';
const IANA_NAMES_BY_WINDOWS_NAME = new Map<string, string | undefined>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

const IANA_AREAS = ['Africa', 'America', 'Asia', 'Atlantic', 'Australia', 'Canada', 'Europe', 'Pacific', 'US'];
const DISPLAY_NAME_PATTERN = /^\((?:UTC|GMT)(?:([+-])(\d\d)[:.](\d\d))?\)(.+)$/i;

export function findZoneByWindowsName(name: string): string | undefined {
  return IANA_NAMES_BY_WINDOWS_NAME.get(name.toLowerCase());
}

/** Reads an IANA name after a vendor's prefix, as in "/mozilla.org/20050126_1/Europe/Berlin". */
export function findZoneByPath(path: string): string | undefined {
  const segments = path.split('/');
  return segments.map((_, index) => findTimeZone(segments.slice(index).join('/'))).find(Boolean);
}

/** `label` is a city, such as "Sydney", or a region, such as "Eastern Time". */
function listZonesOfLabel(label: string): string[] {
  const windowsName = label.replace(/( Time)?$/i, ' Standard Time');
  const cityZones = IANA_AREAS.map((area) => findTimeZone(`${area}/${label.replaceAll(' ', '_')}`));
  return [findZoneByWindowsName(windowsName), ...cityZones].filter((zone) => zone !== undefined);
}

/**
 * Reads an Outlook display name, such as "(UTC+10:00) Canberra, Melbourne, Sydney". The result is the first zone
 * that it names and that has the stated standard offset around `referenceInstant`.
 */
export function findZoneByDisplayName(displayName: string, referenceInstant: number): string | undefined {
  const [, sign, hours = 0, minutes = 0, labels] = DISPLAY_NAME_PATTERN.exec(displayName) ?? [];
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const sampleInstants = [0, 120, 240].map((dayCount) => referenceInstant + dayCount * DAY_MS);
  return labels
    ?.split(/[,()]/)
    .flatMap((label) => listZonesOfLabel(label.trim()))
    .find((zone) => Math.min(...sampleInstants.map((instant) => getUtcOffsetMin(instant, zone))) === offsetMin);
}
