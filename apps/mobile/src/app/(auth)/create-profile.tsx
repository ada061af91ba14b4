import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CreateProfileScreen } from '../../features/auth/create-profile-screen';

export default function CreateProfileRoute(): ReactNode {
  return <CreateProfileScreen {...useLocalSearchParams<{ verificationToken: string }>()} />;
}
