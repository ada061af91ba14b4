import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberScreen } from '../../../../../features/organizations/member-screen';

export default function MemberRoute(): ReactNode {
  return <MemberScreen memberId={useLocalSearchParams<{ id: string }>().id} />;
}
