import { appendQuery, formatPublicLocation } from '@repo/contracts';
import {
  createTimeFormatter,
  formatDuration,
  formatUtcOffset,
  getTimeZoneCity,
  groupByLocalDate,
  type TimeFormatter,
} from '@repo/time';
import type { Context } from '../../context';
import type { ShareLinkDocument } from './collections';
import { buildShareUrl, formatClockParameter } from './share-link-urls';
import type { SharedSlot, SlotSelection } from './shared-slots';

interface SlotLink {
  label: string;
  url: string;
}

export interface ListedDay {
  weekday: string;
  date: string;
  /** One link per slot. Past `slotsPerDay`, a last link opens the whole day. */
  links: SlotLink[];
}

/** What the email and the PDF print, as plain text. It holds only what an invitee may see before booking. */
export interface SlotListing {
  meetingName: string;
  isPoll: boolean;
  url: string;
  details: { label: string; value: string }[];
  days: ListedDay[];
  /** Counts the slots that the limits left out, too. */
  slotCount: number;
  hasUnlistedDays: boolean;
  /** Says when the slots were read, and in which zone. */
  freshnessNote: string;
}

export interface ListingLimits {
  slotsPerDay: number;
  /** No further day is listed once the listing has this many links. */
  linkCount: number;
}

interface ListingSource extends SlotSelection {
  link: ShareLinkDocument;
  uses24HourClock: boolean;
}

/** Names each offset that the slots have: "Berlin (GMT+1, then GMT+2)". */
function describeTimeZone(slots: SharedSlot[], timeZone: string): string {
  const offsets = new Set(slots.map(({ start }) => formatUtcOffset(start, timeZone)));
  return `${getTimeZoneCity(timeZone)} (${[...offsets].join(', then ')})`;
}

function listDetails({ meetingType, slots }: SlotSelection, formatter: TimeFormatter): SlotListing['details'] {
  const { durationMin, location, poll } = meetingType;
  return [
    { label: 'Duration', value: formatDuration(durationMin) },
    { label: 'Where', value: formatPublicLocation(location) },
    { label: 'Time zone', value: describeTimeZone(slots, formatter.timeZone) },
    ...(poll ? [{ label: 'Voting closes', value: formatter.formatDateTime(poll.closesAt.getTime()) }] : []),
  ];
}

export function buildSlotListing(context: Context, source: ListingSource, limits: ListingLimits): SlotListing {
  const { meetingType, slots, link, uses24HourClock } = source;
  const { timeZone } = link;
  const formatter = createTimeFormatter({ timeZone, uses24HourClock });
  const isPoll = meetingType.poll !== null;
  const url = buildShareUrl(context, link);
  const pageQuery = { tz: timeZone, clock: formatClockParameter(uses24HourClock) };

  /** Opens the booking form, or the voting page with `start` preselected. */
  function buildSlotUrl(start: number): string {
    return appendQuery(`${url}/book`, { start: new Date(start).toISOString(), ...pageQuery });
  }

  function buildDay(date: string, daySlots: SharedSlot[]): ListedDay {
    const links = daySlots
      .slice(0, limits.slotsPerDay)
      .map(({ start }) => ({ label: formatter.formatTime(start), url: buildSlotUrl(start) }));
    const unlistedCount = daySlots.length - links.length;
    if (unlistedCount > 0)
      links.push({ label: `+${unlistedCount} more`, url: appendQuery(url, { date, ...pageQuery }) });
    return { weekday: formatter.formatDate(date, 'weekday'), date: formatter.formatDate(date, 'dayMonthYear'), links };
  }

  const slotsByDate = groupByLocalDate(slots, ({ start }) => start, timeZone);
  const days: ListedDay[] = [];
  let linkCount = 0;
  for (const [date, daySlots] of slotsByDate) {
    if (linkCount >= limits.linkCount) break;
    const day = buildDay(date, daySlots);
    days.push(day);
    linkCount += day.links.length;
  }

  const readTime = formatter.formatDateTime(context.clock.getNow().getTime(), 'dayMonthYear');
  return {
    meetingName: meetingType.name,
    isPoll,
    url,
    details: listDetails(source, formatter),
    days,
    slotCount: slots.length,
    hasUnlistedDays: days.length < slotsByDate.size,
    freshnessNote: `Made on ${readTime}, ${getTimeZoneCity(timeZone)} time. The link always shows the latest times.`,
  };
}
