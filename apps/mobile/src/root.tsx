import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers';
import type { DeviceServices } from './device/device-services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function Root({ deviceServices }: { deviceServices: DeviceServices }): ReactNode {
  return (
    <AppProviders deviceServices={deviceServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
