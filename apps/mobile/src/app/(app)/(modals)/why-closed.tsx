import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WhyClosedScreen } from '../../../features/slots/why-closed/why-closed-screen';

export default function WhyClosedRoute(): ReactNode {
  const { meetingTypeId, date } = useLocalSearchParams<{ meetingTypeId?: string; date?: string }>();
  return <WhyClosedScreen initialMeetingTypeId={meetingTypeId} initialDate={date} />;
}
