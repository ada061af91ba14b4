import { formatTimeZone, listTimeZoneOptions } from '@repo/time';
import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './icon';
import type { PageQuery, Visitor } from './visitor';

/** Rendered once: these 400 options would otherwise be most of a page's rendering time. */
const OPTIONS_HTML = raw(
  listTimeZoneOptions()
    .map(({ timeZone, city }) => String(<option value={timeZone}>{city}</option>))
    .join(''),
);

interface TimeZoneFormProps {
  visitor: Visitor;
  path: string;
  /** The instant whose UTC offset labels the current zone. */
  instant: number;
  query?: PageQuery;
}

/** The time zone row of a `.facts` list. */
export function TimeZoneForm({ visitor, path, instant, query }: TimeZoneFormProps): JSX.Element {
  const hiddenFields = Object.entries({ ...visitor.persistentQuery, ...query }).filter(
    ([name, value]) => name !== 'tz' && value,
  );
  return (
    <form class="fact zone" action={path}>
      <Icon name="globe" />
      {hiddenFields.map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      <select name="tz" aria-label="Time zone">
        <option value={visitor.timeZone} selected>
          {formatTimeZone(instant, visitor.timeZone)}
        </option>
        {OPTIONS_HTML}
      </select>
      <Icon name="chevronDown" />
      <button class="text-button">Apply</button>
    </form>
  );
}
