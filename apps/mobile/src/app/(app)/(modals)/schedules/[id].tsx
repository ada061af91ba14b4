import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditScheduleScreen } from '../../../../features/schedules/editor/schedule-editor';

export default function EditScheduleRoute(): ReactNode {
  return <EditScheduleScreen scheduleId={useLocalSearchParams<{ id: string }>().id} />;
}
