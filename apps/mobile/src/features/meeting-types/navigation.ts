import type { MeetingType } from '@repo/contracts';
import { router } from 'expo-router';
import { runIfOnline } from '../../api/online';

export function openNewMeetingType(): void {
  runIfOnline(() => router.push('/meeting-types/new'));
}

/** Opens the editor, or the read-only settings when `canEdit` is false. Those need no connection. */
export function openMeetingTypeSettings({ id, canEdit }: MeetingType): void {
  const pushRoute = (): void => router.push(`/meeting-types/${id}/edit`);
  if (canEdit) runIfOnline(pushRoute);
  else pushRoute();
}

export function openMeetingType(meetingType: MeetingType): void {
  if (meetingType.poll) router.push(`/polls/${meetingType.id}`);
  else openMeetingTypeSettings(meetingType);
}

export function openShareScreen(meetingTypeId: string): void {
  runIfOnline(() => router.push({ pathname: '/share', params: { meetingTypeId } }));
}
