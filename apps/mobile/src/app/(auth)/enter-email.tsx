import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnterEmailScreen, type EnterEmailParams } from '../../features/auth/enter-email-screen';

export default function EnterEmailRoute(): ReactNode {
  return <EnterEmailScreen {...useLocalSearchParams<EnterEmailParams>()} />;
}
