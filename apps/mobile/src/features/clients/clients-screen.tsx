import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/tab-screen';

export function ClientsScreen(): ReactNode {
  return <TabScreen title="Clients" />;
}
