import { Root } from '@repo/mobile/src/root';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createBrowserDeviceServices } from './src/browser-device-services';

const PHONE_WIDTH = 430;
const deviceServices = createBrowserDeviceServices();

function Preview(): ReactNode {
  return (
    <View style={{ flex: 1, width: '100%', maxWidth: PHONE_WIDTH, marginHorizontal: 'auto' }}>
      <Root deviceServices={deviceServices} />
    </View>
  );
}

registerRootComponent(Preview);
