import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditMeetingTypeScreen } from '../../../../../features/meeting-types/editor/editor-screens';

export default function EditMeetingTypeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMeetingTypeScreen key={id} meetingTypeId={id} />;
}
