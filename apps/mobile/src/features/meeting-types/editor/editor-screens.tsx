import type { ReactNode } from 'react';
import { PendingModalScreen } from '../../../ui/pending-modal-screen';
import { useHasFreshData } from '../../../ui/use-has-fresh-data';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser } from '../../auth/current-user';
import { useMeetingTypeQuery, useMeetingTypesQuery } from '../queries';
import { ReadOnlySettingsScreen } from '../read-only-settings-screen';
import { MeetingTypeEditor } from './meeting-type-editor';
import { buildNewFormValues, buildSavedFormValues } from './meeting-type-form';

export function NewMeetingTypeScreen(): ReactNode {
  const title = 'New meeting type';
  const user = useCurrentUser();
  const now = useNow();
  const query = useMeetingTypesQuery();
  if (!query.data) return <PendingModalScreen title={title} query={query} />;
  return <MeetingTypeEditor title={title} defaultValues={buildNewFormValues(user, query.data.items, now)} />;
}

export function EditMeetingTypeScreen({ meetingTypeId }: { meetingTypeId: string }): ReactNode {
  const user = useCurrentUser();
  const now = useNow();
  const query = useMeetingTypeQuery(meetingTypeId);
  const hasFreshData = useHasFreshData(query);
  const meetingType = query.data;
  const title = meetingType?.poll ? 'Edit poll' : 'Edit meeting type';
  if (meetingType && !meetingType.canEdit) return <ReadOnlySettingsScreen meetingType={meetingType} />;
  if (!meetingType || !hasFreshData) return <PendingModalScreen title={title} query={query} />;
  return (
    <MeetingTypeEditor
      title={title}
      meetingType={meetingType}
      defaultValues={buildSavedFormValues(user, meetingType, now)}
    />
  );
}
