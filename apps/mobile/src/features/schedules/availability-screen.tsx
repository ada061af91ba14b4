import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/tab-screen';

export function AvailabilityScreen(): ReactNode {
  return <TabScreen title="Availability" />;
}
