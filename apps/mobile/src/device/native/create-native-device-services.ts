import type { DeviceServices } from '../device-services';

export function createNativeDeviceServices(): DeviceServices {
  throw new Error('native device services are not implemented');
}
