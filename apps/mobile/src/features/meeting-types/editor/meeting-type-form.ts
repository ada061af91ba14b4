import type { MeetingTypeInput, meetingTypeInputSchema } from '@repo/contracts';
import type { Control } from 'react-hook-form';
import type * as v from 'valibot';

export type MeetingTypeFormValues = v.InferInput<typeof meetingTypeInputSchema>;

export interface EditorSectionProps {
  control: Control<MeetingTypeFormValues, unknown, MeetingTypeInput>;
}

export const NEW_MEETING_TYPE_VALUES: MeetingTypeFormValues = {
  name: '',
  description: '',
  color: 'teal',
  durationMin: 30,
  slotStepMin: null,
  bufferBeforeMin: 0,
  bufferAfterMin: 0,
  minNoticeMin: 240,
  horizonDays: 60,
  location: { kind: 'video', value: '' },
  slug: '',
  active: true,
};
