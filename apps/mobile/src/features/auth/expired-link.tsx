import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

export function ExpiredLink(): ReactNode {
  return (
    <EmptyState
      icon={Hourglass}
      title="This link has expired"
      message="Links and codes work once, for 15 minutes."
      action={{ label: 'Get a new link', onPress: () => router.replace('/enter-email') }}
    />
  );
}
