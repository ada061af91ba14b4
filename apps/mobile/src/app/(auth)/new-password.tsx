import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPasswordScreen } from '../../features/auth/new-password-screen';

export default function NewPasswordRoute(): ReactNode {
  return <NewPasswordScreen {...useLocalSearchParams<{ verificationToken: string }>()} />;
}
