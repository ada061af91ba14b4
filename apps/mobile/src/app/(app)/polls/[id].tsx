import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollResultsScreen } from '../../../features/polls/results/poll-results-screen';

export default function PollResultsRoute(): ReactNode {
  return <PollResultsScreen meetingTypeId={useLocalSearchParams<{ id: string }>().id} />;
}
