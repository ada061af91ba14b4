import { createSlug } from '@repo/contracts';
import type { Context } from '../../context';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { ShareLinkDocument } from './collections';

export function buildSharePath(link: ShareLinkDocument): string {
  return `/s/${link._id}`;
}

export function buildShareUrl({ config }: Context, link: ShareLinkDocument): string {
  return config.publicUrl + buildSharePath(link);
}

/** Returns the value of the public pages' `clock` parameter. */
export function formatClockParameter(uses24HourClock: boolean): string {
  return uses24HourClock ? '24' : '12';
}

/** The result has only `a-z`, digits and hyphens before its extension, so it is safe in a header and a file path. */
export function buildPdfFileName(meetingType: MeetingTypeDocument, link: ShareLinkDocument): string {
  const parts = [createSlug(meetingType.name) || 'meeting', 'times', link.rangeStart];
  return `${parts.filter(Boolean).join('-')}.pdf`;
}
