import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { createNativeDeviceServices } from './src/device/native/create-native-device-services';
import { Root } from './src/root';

void SplashScreen.preventAutoHideAsync();
const deviceServices = createNativeDeviceServices();

function App(): ReactNode {
  return <Root deviceServices={deviceServices} />;
}

registerRootComponent(App);
