import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditClientScreen } from '../../../../../features/clients/editor/client-editor';

export default function EditClientRoute(): ReactNode {
  return <EditClientScreen clientId={useLocalSearchParams<{ id: string }>().id} />;
}
