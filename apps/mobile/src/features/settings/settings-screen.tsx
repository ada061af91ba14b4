import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/tab-screen';

export function SettingsScreen(): ReactNode {
  return <TabScreen title="Settings" />;
}
