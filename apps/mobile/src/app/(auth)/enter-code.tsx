import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnterCodeScreen, type EnterCodeParams } from '../../features/auth/enter-code-screen';

export default function EnterCodeRoute(): ReactNode {
  return <EnterCodeScreen {...useLocalSearchParams<EnterCodeParams>()} />;
}
