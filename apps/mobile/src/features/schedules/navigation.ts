import { router } from 'expo-router';
import { runIfOnline } from '../../api/online';

export function openSchedule(scheduleId: string): void {
  runIfOnline(() => router.push(`/schedules/${scheduleId}`));
}

export function openNewSchedule(): void {
  runIfOnline(() => router.push('/schedules/new'));
}
