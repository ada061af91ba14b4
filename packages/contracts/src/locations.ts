import * as v from 'valibot';
import { createLineSchema } from './fields';
import { isHttpUrl } from './text';

export const LOCATION_KINDS = ['video', 'phone', 'in_person', 'custom'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const LOCATION_KIND_LABELS: Record<LocationKind, string> = {
  video: 'Video call',
  phone: 'Phone call',
  in_person: 'In person',
  custom: 'Other location',
};

export const locationSchema = v.object({ kind: v.picklist(LOCATION_KINDS), value: v.string() });
export type MeetingLocation = v.InferOutput<typeof locationSchema>;

const URL_WITHOUT_SCHEME_PATTERN = /^[\w-]+(\.[\w-]+)+([/?]\S*)?$/;

function addMissingScheme({ kind, value }: MeetingLocation): MeetingLocation {
  return { kind, value: kind === 'video' && URL_WITHOUT_SCHEME_PATTERN.test(value) ? `https://${value}` : value };
}

/** `value` may be empty: the host then supplies it on the booking. */
export const locationInputSchema = v.pipe(
  v.object({ kind: v.picklist(LOCATION_KINDS), value: createLineSchema(500) }),
  v.transform(addMissingScheme),
  v.forward(
    v.check(
      ({ kind, value }) => kind !== 'video' || value === '' || isHttpUrl(value),
      'Enter a link like meet.example.com/room.',
    ),
    ['value'],
  ),
);

/** The text for people who have not booked: never a video link or a phone number. */
export function formatPublicLocation({ kind, value }: MeetingLocation): string {
  if (kind === 'custom') return 'Location shared after booking';
  return kind === 'in_person' && value ? value : LOCATION_KIND_LABELS[kind];
}

/** The text for hosts and participants. */
export function formatLocation({ kind, value }: MeetingLocation): string {
  if (!value) return LOCATION_KIND_LABELS[kind];
  return kind === 'phone' ? `${LOCATION_KIND_LABELS.phone}, ${value}` : value;
}
