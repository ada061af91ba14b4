import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { readPackageFile } from './assets';

const ICON_FILE_NAMES = {
  calendar: 'calendar',
  calendarClock: 'calendar-clock',
  calendarPlus: 'calendar-plus',
  calendarX: 'calendar-x',
  check: 'check',
  chevronDown: 'chevron-down',
  chevronLeft: 'chevron-left',
  chevronRight: 'chevron-right',
  clock: 'clock',
  globe: 'globe',
  info: 'info',
  listChecks: 'list-checks',
  mapPin: 'map-pin',
  phone: 'phone',
  searchX: 'search-x',
  smartphone: 'smartphone',
  users: 'users',
  video: 'video',
};

export type IconName = keyof typeof ICON_FILE_NAMES;

const svgByName = new Map(
  Object.entries(ICON_FILE_NAMES).map(([name, fileName]) => [
    name,
    readPackageFile(`lucide-static/icons/${fileName}.svg`).toString(),
  ]),
);

export function Icon({ name }: { name: IconName }): JSX.Element {
  return (
    <span class="icon" aria-hidden="true">
      {raw(svgByName.get(name))}
    </span>
  );
}
