import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShareScreen } from '../../../features/sharing/share-screen';

export default function ShareRoute(): ReactNode {
  return <ShareScreen meetingTypeId={useLocalSearchParams<{ meetingTypeId?: string }>().meetingTypeId} />;
}
