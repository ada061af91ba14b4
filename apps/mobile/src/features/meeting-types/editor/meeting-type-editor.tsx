import type { MeetingType, MeetingTypeInput } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '../../../ui/form-screen';
import { showToast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { PollSection } from '../../polls/editor/poll-section';
import { useCopyLink } from '../../sharing/use-copy-link';
import { useCreateMeetingTypeMutation, useUpdateMeetingTypeMutation } from '../queries';
import { ActionsSection } from './actions-section';
import { BookingRulesSection } from './booking-rules-section';
import { DurationSection } from './duration-section';
import { HostsSection } from './hosts-section';
import { KindSection } from './kind-section';
import { LinkSection } from './link-section';
import { LocationSection } from './location-section';
import { meetingTypeFormSchema, type MeetingTypeFormValues } from './meeting-type-form';
import { NameSection } from './name-section';

interface MeetingTypeEditorProps {
  title: string;
  defaultValues: MeetingTypeFormValues;
  /** The saved type. Absent while creating one. */
  meetingType?: MeetingType;
}

function useSaveMeetingType(meetingType?: MeetingType): (body: MeetingTypeInput) => Promise<void> {
  const createMutation = useCreateMeetingTypeMutation();
  const updateMutation = useUpdateMeetingTypeMutation();
  const copyLink = useCopyLink();
  return async (body) => {
    const { url, active, poll } = await (meetingType
      ? updateMutation.mutateAsync({ params: { id: meetingType.id }, body })
      : createMutation.mutateAsync({ body }));
    const hasNewLink = active && url !== meetingType?.url;
    showToast({
      title: `${poll ? 'Poll' : 'Meeting type'} ${meetingType ? 'saved' : 'created'}`,
      action: hasNewLink ? { label: 'Copy link', onPress: () => void copyLink(url) } : undefined,
    });
  };
}

export function MeetingTypeEditor({ title, defaultValues, meetingType }: MeetingTypeEditorProps): ReactNode {
  const saveMeetingType = useSaveMeetingType(meetingType);
  const form = useSchemaForm({ schema: meetingTypeFormSchema, defaultValues, onSubmit: saveMeetingType });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [isDeleted, setIsDeleted] = useState(false);
  const sectionProps = { control: form.control, meetingType };

  /** The invalid field may be scrolled out of view, so a toast repeats its message. */
  function submitForm(): Promise<boolean> {
    const { issues } = v.safeParse(meetingTypeFormSchema, form.getValues());
    if (issues) showToast({ kind: 'error', title: 'Not saved', message: issues[0].message });
    return form.submit();
  }

  function handleDeleted(): void {
    showToast({ title: meetingType?.poll ? 'Poll deleted' : 'Meeting type deleted' });
    setIsDeleted(true);
  }

  function handleDeactivated(): void {
    showToast({ title: 'Turned off', message: 'Its upcoming bookings stay.' });
    form.resetField('active', { defaultValue: false });
  }

  return (
    <FormScreen title={title} form={{ ...form, submit: submitForm }} isFinished={isDeleted}>
      <NameSection {...sectionProps} />
      <KindSection {...sectionProps} />
      <DurationSection {...sectionProps} />
      {kind === 'poll' && <PollSection {...sectionProps} />}
      <LocationSection {...sectionProps} />
      <HostsSection {...sectionProps} />
      <BookingRulesSection {...sectionProps} />
      <LinkSection {...sectionProps} />
      {meetingType && (
        <ActionsSection
          meetingType={meetingType}
          hasUnsavedChanges={form.formState.isDirty}
          onDeleted={handleDeleted}
          onDeactivated={handleDeactivated}
        />
      )}
    </FormScreen>
  );
}
