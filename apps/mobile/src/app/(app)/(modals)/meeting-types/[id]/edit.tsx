import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditMeetingTypeScreen } from '../../../../../features/meeting-types/editor/meeting-type-editor';

export default function EditMeetingTypeRoute(): ReactNode {
  return <EditMeetingTypeScreen meetingTypeId={useLocalSearchParams<{ id: string }>().id} />;
}
