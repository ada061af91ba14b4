import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createDevServerClient } from '../../../server/test/support/dev-server-client';
import { createFakeDeviceServices } from '../../dev/fake-device-services';
import { loadSessionStore } from '../../src/api/session-store';
import { AppProviders } from '../../src/app-providers';
import { hideToast } from '../../src/ui/toast';
import { waitUntilStored } from './device-events';

export * from '../../../server/test/support/api-factories';

export const server = createDevServerClient(process.env.TEST_API_URL);

/** A fake phone, signed in as `account` if one is given. */
export async function createDevice(account) {
  const device = createFakeDeviceServices(server.url);
  if (account) await (await loadSessionStore(device)).startSession(account);
  return device;
}

/** Starts the whole app at `path`. Passing the `device` of an earlier start makes this a cold start of that phone. */
export async function renderApp({ account, path = '/', device } = {}) {
  const deviceServices = device ?? (await createDevice(account));
  hideToast();
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders deviceServices={deviceServices}>{children}</AppProviders>,
  });
  jest.useRealTimers();
  return deviceServices;
}

/** Closes the app once the offline cache holds `text`. */
export async function closeAppAfterCaching(device, text) {
  await waitUntilStored(device, text);
  screen.unmount();
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(title) {
  fireEvent.press((await screen.findAllByLabelText(title)).at(-1));
}
