import type { MeetingType } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Section } from '../../../ui/card';
import { FormScreen } from '../../../ui/form-screen';
import { showToast } from '../../../ui/toast';
import { PollSection } from '../../polls/editor/poll-section';
import { LocationFields } from '../location-fields';
import { ActionsSection } from './actions-section';
import { BookingRulesSection } from './booking-rules-section';
import { DurationSection } from './duration-section';
import { HostsSection } from './hosts-section';
import { KindSection } from './kind-section';
import { LinkSection } from './link-section';
import type { MeetingTypeFormValues } from './meeting-type-form';
import { NameSection } from './name-section';
import { useMeetingTypeForm } from './use-meeting-type-form';

interface MeetingTypeEditorProps {
  title: string;
  defaultValues: MeetingTypeFormValues;
  /** The saved type. Absent while creating one. */
  meetingType?: MeetingType;
}

export function MeetingTypeEditor({ title, defaultValues, meetingType }: MeetingTypeEditorProps): ReactNode {
  const form = useMeetingTypeForm(defaultValues, meetingType);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [isDeleted, setIsDeleted] = useState(false);
  const sectionProps = { control: form.control, meetingType };

  function handleDeleted(): void {
    showToast({ title: meetingType?.poll ? 'Poll deleted' : 'Meeting type deleted' });
    setIsDeleted(true);
  }

  function handleDeactivated(): void {
    showToast({ title: 'Turned off', message: 'Its upcoming bookings stay.' });
    form.resetField('active', { defaultValue: false });
  }

  return (
    <FormScreen title={title} form={form} isFinished={isDeleted}>
      <NameSection {...sectionProps} />
      <KindSection {...sectionProps} />
      <DurationSection {...sectionProps} />
      {kind === 'poll' && <PollSection {...sectionProps} />}
      <Section title="Where" footer="People see a video link or phone number only once they’re booked.">
        <LocationFields control={form.control} />
      </Section>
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
