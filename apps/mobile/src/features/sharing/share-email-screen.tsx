import { LIMITS, type MeetingType, type ShareSelection } from '@repo/contracts';
import { formatCount, getLocalDate, getTimeZoneCity } from '@repo/time';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { ColorBar } from '../../ui/avatar';
import { Card, Section } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { ListRow } from '../../ui/list-row';
import { EMAIL_INPUT_PROPS } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useNow } from '../../ui/use-now';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useCurrentUser } from '../auth/current-user';
import { useMeetingTypesQuery } from '../meeting-types/queries';
import { formatPeriod } from '../schedules/schedule-labels';
import { ClientRecipients } from './client-recipients';
import { useSendShareEmailMutation } from './queries';
import { createShareEmailFormSchema } from './share-email-form';

interface SelectionSummaryProps {
  meetingType: MeetingType;
  selection: ShareSelection;
}

interface ShareEmailScreenProps {
  meetingTypeId: string;
  selection: ShareSelection;
}

function SelectionSummary({ meetingType, selection }: SelectionSummaryProps): ReactNode {
  const { rangeStart: startDate, rangeEnd: endDate, timeZone } = selection;
  const formatter = useTimeFormatter();
  const today = getLocalDate(useNow(), timeZone);
  const dates = startDate && endDate ? formatPeriod({ startDate, endDate }, today, formatter) : 'Times to vote on';
  return (
    <Card>
      <ListRow
        leading={<ColorBar color={meetingType.color} />}
        title={meetingType.name}
        subtitle={`${dates} · ${getTimeZoneCity(timeZone)} time`}
        isEmphasized
      />
    </Card>
  );
}

export function ShareEmailScreen({ meetingTypeId, selection }: ShareEmailScreenProps): ReactNode {
  const { uses24HourClock } = useDeviceServices().getLocale();
  const { email: senderEmail } = useCurrentUser();
  const meetingType = useMeetingTypesQuery().data?.items.find(({ id }) => id === meetingTypeId);
  const sendShareEmail = useSendShareEmailMutation();
  const form = useSchemaForm({
    schema: createShareEmailFormSchema({ ...selection, uses24HourClock }),
    defaultValues: { emails: '', clientIds: [], message: '' },
    async onSubmit(body) {
      const { recipientCount } = await sendShareEmail.mutateAsync({ params: { id: meetingTypeId }, body });
      showToast({ title: `Sent to ${formatCount(recipientCount, 'person', 'people')}` });
    },
  });

  return (
    <FormScreen title="Email slots" submitLabel="Send" form={form}>
      {meetingType && <SelectionSummary meetingType={meetingType} selection={selection} />}
      <Section title="To" footer={`Up to ${LIMITS.shareRecipientCount} people. Each gets their own email.`}>
        <Card>
          <FormTextField
            control={form.control}
            name="emails"
            variant="row"
            label="Email addresses"
            placeholder="Separate with spaces or commas"
            multiline
            {...EMAIL_INPUT_PROPS}
          />
        </Card>
        <ClientRecipients control={form.control} />
      </Section>
      <Section title="Personal note" footer={`Replies go to ${senderEmail}.`}>
        <Card>
          <FormTextField
            control={form.control}
            name="message"
            variant="row"
            label="Message"
            placeholder="Optional. It appears above the times."
            multiline
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
