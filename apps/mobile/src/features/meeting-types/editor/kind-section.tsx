import { LIMITS, meetingKindSchema, type MeetingKind } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../ui/card';
import { FormIntegerField } from '../../../ui/form-fields';
import { Column } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { KIND_LABELS } from '../meeting-type-labels';
import { FieldNote } from '../../../ui/field-note';
import type { EditorSectionProps } from './meeting-type-form';

const KIND_OPTIONS = meetingKindSchema.options.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));

const KIND_HINTS: Record<MeetingKind, string> = {
  one_on_one: 'One person books each time.',
  group: 'Several people book the same time, until it’s full.',
  poll: 'People vote on your times, then you confirm one.',
};

export function KindSection({ control, meetingType }: EditorSectionProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'kind' });
  // A booking or vote may arrive during the edit. The control then stays enabled, so that the change can be undone.
  const isLocked = meetingType?.isKindLocked && field.value === meetingType.kind;
  const lockReason = `The kind can’t change once someone has ${field.value === 'poll' ? 'voted' : 'booked'}.`;
  return (
    <>
      <Column gap="sm">
        <SegmentedControl options={KIND_OPTIONS} value={field.value} onChange={field.onChange} disabled={isLocked} />
        <FieldNote error={fieldState.error?.message} hint={isLocked ? lockReason : KIND_HINTS[field.value]} />
      </Column>
      {field.value === 'group' && (
        <Card>
          <FormIntegerField
            control={control}
            name="maxParticipants"
            variant="row"
            label="Participant limit"
            hint={`Up to ${LIMITS.participantCount}. Lowering it removes nobody.`}
          />
        </Card>
      )}
    </>
  );
}
