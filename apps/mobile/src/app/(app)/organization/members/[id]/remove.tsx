import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RemoveMemberScreen } from '../../../../../features/organizations/removal/remove-member-screen';

export default function RemoveMemberRoute(): ReactNode {
  return <RemoveMemberScreen memberId={useLocalSearchParams<{ id: string }>().id} />;
}
