import { endpoints, LIMITS, type ClientSummary, type MeetingType } from '@repo/contracts';
import { formatDuration, getTimeZoneCity } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { SelectRow } from '../../../ui/select-row';
import { TextField } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { SlotPicker } from '../../slots/slot-picker';
import { useSlotSelection } from '../../slots/use-slot-selection';
import { useBookingMutation } from '../mutations';
import { describeEmailRecipients } from '../participant-labels';
import { ActionScreen } from './action-screen';
import { ParticipantFields } from './participant-fields';
import { useParticipantForm } from './use-participant-form';

interface NewBookingFormProps {
  meetingTypes: MeetingType[];
  initialMeetingTypeId: string;
  initialClient?: ClientSummary;
}

function describeMeetingType({ kind, durationMin, maxParticipants, hosts, orgId }: MeetingType): string {
  return [
    formatDuration(durationMin),
    kind === 'group' && `${maxParticipants} seats`,
    orgId && hosts.map(({ displayName }) => displayName).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function NewBookingForm({ meetingTypes, initialMeetingTypeId, initialClient }: NewBookingFormProps): ReactNode {
  const viewer = useViewerTimeFormatter();
  const [meetingTypeId, setMeetingTypeId] = useState(initialMeetingTypeId);
  const [notes, setNotes] = useState('');
  const selection = useSlotSelection({ endpoint: endpoints.listSlots, id: meetingTypeId });
  const createBooking = useBookingMutation(endpoints.createBooking);
  const { slot } = selection;
  const startText = slot && viewer.formatDateTime(Date.parse(slot.start));

  const form = useParticipantForm(async (participant) => {
    if (!slot) return;
    await createBooking.mutateAsync({ body: { meetingTypeId, start: slot.start, participant, notes } });
    showToast({ title: `Booked for ${startText}` });
  }, initialClient);
  const { name = '', email, timeZone } = useWatch({ control: form.control });

  function bookSlot(): void {
    // The slots are a screen below the fields, so a toast repeats the message of an invalid one.
    const message = form.findValidationMessage();
    if (message) showToast({ kind: 'error', title: 'Not booked', message });
    void form.submit();
  }

  return (
    <ActionScreen
      title="New booking"
      mutation={createBooking}
      hasTypedInput={form.formState.isDirty || notes !== ''}
      button={{ label: slot ? `Book ${startText}` : 'Pick a time', disabled: !slot, onPress: bookSlot }}
      effect={
        name.trim() ? describeEmailRecipients([{ name, email: email?.trim() ?? null, status: 'accepted' }]) : undefined
      }
    >
      <Card>
        <SelectRow
          label="Meeting type"
          options={meetingTypes.map((type) => ({
            value: type.id,
            label: type.name,
            description: describeMeetingType(type),
          }))}
          value={meetingTypeId}
          onChange={setMeetingTypeId}
        />
      </Card>
      <Section title="Who">
        <ParticipantFields form={form} />
      </Section>
      <Section title="When" trailing={`times in ${getTimeZoneCity(viewer.timeZone)}`}>
        <Column gap="md">
          <SlotPicker
            selection={selection}
            meetingTypeId={meetingTypeId}
            participant={{ name, timeZone: timeZone ?? viewer.timeZone }}
          />
        </Column>
      </Section>
      <Card>
        <TextField
          label="Notes"
          variant="row"
          placeholder="Only hosts see these"
          multiline
          maxLength={LIMITS.longTextLength}
          value={notes}
          onChangeText={setNotes}
        />
      </Card>
    </ActionScreen>
  );
}
