import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClientScreen } from '../../../features/clients/detail/client-screen';

export default function ClientRoute(): ReactNode {
  return <ClientScreen clientId={useLocalSearchParams<{ id: string }>().id} />;
}
