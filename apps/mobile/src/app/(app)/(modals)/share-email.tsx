import { shareSelectionSchema } from '@repo/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { ShareEmailScreen } from '../../../features/sharing/share-email-screen';
import { NotFoundScreen } from '../../../navigation/fallback-screens';

export default function ShareEmailRoute(): ReactNode {
  const { meetingTypeId, ...params } = useLocalSearchParams<{ meetingTypeId?: string }>();
  const selection = v.safeParse(shareSelectionSchema, params);
  if (!meetingTypeId || !selection.success) return <NotFoundScreen />;
  return <ShareEmailScreen meetingTypeId={meetingTypeId} selection={selection.output} />;
}
