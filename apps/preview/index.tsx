import { Root } from '@repo/mobile/src/root';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createBrowserDeviceServices } from './src/browser-device-services';
import { PhoneFrame } from './src/phone-frame';

const deviceServices = createBrowserDeviceServices();

function Preview(): ReactNode {
  return (
    <PhoneFrame>
      <Root deviceServices={deviceServices} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
