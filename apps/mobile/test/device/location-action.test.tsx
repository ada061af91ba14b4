import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeDeviceServices } from '../../dev/fake-device-services';
import { DeviceServicesContext } from '../../src/device/device-services';
import { LocationAction } from '../../src/features/bookings/location-action';

function renderLocationAction(location) {
  const device = createFakeDeviceServices('');
  render(
    <DeviceServicesContext value={device}>
      <LocationAction location={location} />
    </DeviceServicesContext>,
  );
  return device;
}

test('Map opens the address with the URL scheme of the platform', () => {
  const device = renderLocationAction({ kind: 'in_person', value: 'Marks & Co, 5 High St' });

  fireEvent.press(screen.getByRole('button', { name: 'Map' }));

  const expectedUrl = Platform.select({
    ios: 'maps:?q=Marks%20%26%20Co%2C%205%20High%20St',
    android: 'geo:0,0?q=Marks%20%26%20Co%2C%205%20High%20St',
  });
  expect(device.state.openedUrls).toEqual([expectedUrl]);
});

test('Call dials the number without its formatting', () => {
  const device = renderLocationAction({ kind: 'phone', value: '+1 (202) 555-0123' });

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(device.state.openedUrls).toEqual(['tel:+12025550123']);
});

test('a phone location without a number has no button', () => {
  renderLocationAction({ kind: 'phone', value: 'We will call you' });

  expect(screen.queryByRole('button')).toBeNull();
});
