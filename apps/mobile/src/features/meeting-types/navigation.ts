import { router } from 'expo-router';
import { runIfOnline } from '../../api/online';

export function openNewMeetingType(): void {
  runIfOnline(() => router.push('/meeting-types/new'));
}
