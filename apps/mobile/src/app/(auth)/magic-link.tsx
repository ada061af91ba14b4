import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MagicLinkScreen } from '../../features/auth/magic-link-screen';

export default function MagicLinkRoute(): ReactNode {
  return <MagicLinkScreen token={useLocalSearchParams<{ token?: string }>().token ?? ''} />;
}
