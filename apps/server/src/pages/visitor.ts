import { appendQuery } from '@repo/contracts';
import { createTimeFormatter, findTimeZone, type TimeFormatter } from '@repo/time';
import type { HttpContext } from '../http/app';

export type PageQuery = Record<string, string | undefined>;

/** How one visitor sees times. The choices travel in the query string, so pages need no cookie. */
export interface Visitor extends TimeFormatter {
  uses24HourClock: boolean;
  firstWeekday: number;
  /** The parameters that every link between the visitor's pages carries. */
  persistentQuery: PageQuery;
  buildUrl: (path: string, query?: PageQuery) => string;
}

export function createVisitor(
  http: HttpContext,
  { defaultTimeZone, token }: { defaultTimeZone: string; token?: string },
): Visitor {
  const timeZone = findTimeZone(http.req.query('tz') ?? '') ?? defaultTimeZone;
  const isUsEnglish = /^en-US/i.test(http.req.header('Accept-Language') ?? '');
  const clock = ['12', '24'].find((value) => value === http.req.query('clock'));
  const uses24HourClock = clock ? clock === '24' : !isUsEnglish;
  const persistentQuery = { token, tz: timeZone, clock };
  return {
    ...createTimeFormatter({ timeZone, uses24HourClock, locale: isUsEnglish ? 'en-US' : 'en-GB' }),
    uses24HourClock,
    firstWeekday: isUsEnglish ? 0 : 1,
    persistentQuery,
    buildUrl: (path, query) => appendQuery(path, { ...persistentQuery, ...query }),
  };
}
