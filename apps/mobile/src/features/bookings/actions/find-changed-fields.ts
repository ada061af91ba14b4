import type { Booking } from '@repo/contracts';

type EditableFields = Partial<Pick<Booking, 'title' | 'notes' | 'location'>>;

/** Returns the given fields that differ from `original`. The others are undefined. */
export function findChangedFields(original: Booking, { title, notes, location }: EditableFields): EditableFields {
  const isSameLocation = location?.kind === original.location.kind && location.value === original.location.value;
  return {
    title: title === original.title ? undefined : title,
    notes: notes === original.notes ? undefined : notes,
    location: isSameLocation ? undefined : location,
  };
}
