import { meetingTypeInputSchema, type MeetingType } from '@repo/contracts';
import type { ReactNode } from 'react';
import { FormScreen } from '../../../ui/form-screen';
import { QueryView } from '../../../ui/query-view';
import { ModalScreen } from '../../../ui/stack-screen';
import { showToast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useCopyLink } from '../../sharing/use-copy-link';
import { useCreateMeetingTypeMutation, useMeetingTypesQuery, useUpdateMeetingTypeMutation } from '../queries';
import { BookingRulesSection } from './booking-rules-section';
import { DurationSection } from './duration-section';
import { LinkSection } from './link-section';
import { LocationSection } from './location-section';
import { NEW_MEETING_TYPE_VALUES } from './meeting-type-form';
import { NameSection } from './name-section';
import { RequestError } from '../../../api/request-error';

function MeetingTypeEditor({ meetingType }: { meetingType?: MeetingType }): ReactNode {
  const createMeetingType = useCreateMeetingTypeMutation();
  const updateMeetingType = useUpdateMeetingTypeMutation();
  const copyLink = useCopyLink();
  const form = useSchemaForm({
    schema: meetingTypeInputSchema,
    defaultValues: meetingType ?? NEW_MEETING_TYPE_VALUES,
    async onSubmit(body) {
      if (meetingType) return updateMeetingType.mutateAsync({ params: { id: meetingType.id }, body });
      const { url } = await createMeetingType.mutateAsync({ body });
      showToast({ title: 'Meeting type created', action: { label: 'Copy link', onPress: () => void copyLink(url) } });
    },
  });

  return (
    <FormScreen title={meetingType ? 'Edit meeting type' : 'New meeting type'} form={form}>
      <NameSection control={form.control} />
      <DurationSection control={form.control} />
      <LocationSection control={form.control} />
      <BookingRulesSection control={form.control} />
      <LinkSection control={form.control} />
    </FormScreen>
  );
}

export function NewMeetingTypeScreen(): ReactNode {
  return <MeetingTypeEditor />;
}

export function EditMeetingTypeScreen({ meetingTypeId }: { meetingTypeId: string }): ReactNode {
  const query = useMeetingTypesQuery();
  const meetingType = query.data?.items.find(({ id }) => id === meetingTypeId);
  if (meetingType) return <MeetingTypeEditor meetingType={meetingType} />;
  return (
    <ModalScreen title="Edit meeting type">
      <QueryView query={query.data ? { ...query, error: new RequestError('not_found') } : query}>
        {() => null}
      </QueryView>
    </ModalScreen>
  );
}
