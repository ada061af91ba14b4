import { createValidationError } from '../../http/api-error';
import type { MeetingTypeDocument } from './collections';

export function isDurationLocked({ poll }: MeetingTypeDocument): boolean {
  return (poll?.voteRevision ?? 0) > 0;
}

export function isKindLocked(meetingType: MeetingTypeDocument): boolean {
  return meetingType.bookingCount > 0 || isDurationLocked(meetingType);
}

export function assertLockedFieldsUnchanged(
  stored: MeetingTypeDocument,
  { kind, durationMin }: Pick<MeetingTypeDocument, 'kind' | 'durationMin'>,
): void {
  if (kind !== stored.kind && isKindLocked(stored)) {
    throw createValidationError({ kind: 'The kind can’t change once someone has booked or voted.' });
  }
  if (durationMin !== stored.durationMin && isDurationLocked(stored)) {
    throw createValidationError({ durationMin: 'The duration can’t change once someone has voted.' });
  }
}
