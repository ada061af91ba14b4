import { createFakeDeviceServices } from '@repo/mobile/dev/fake-device-services';
import { createFakeStorage } from '@repo/mobile/dev/fake-storage';
import type { DeviceServices } from '@repo/mobile/src/device/device-services';

/** The fake device services, with the browser's own storage, network state, dialogs and clipboard. */
export function createBrowserDeviceServices(): DeviceServices {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  // Browser tests set `apiUrl` to reach their own server, and `fakeDeviceState` or `fakePushState` to deny a permission.
  const fakes = createFakeDeviceServices(localStorage.getItem('apiUrl') ?? 'http://localhost:4000');
  Object.assign(fakes.state, JSON.parse(localStorage.getItem('fakeDeviceState') ?? '{}'));
  Object.assign(fakes.push, JSON.parse(localStorage.getItem('fakePushState') ?? '{}'));
  return {
    ...fakes,
    ...createFakeStorage(localStorage),
    getLocale: () => ({ ...fakes.getLocale(), locale, timeZone, uses24HourClock: !hour12 }),
    subscribeToNetwork(listener) {
      const controller = new AbortController();
      for (const type of ['online', 'offline']) addEventListener(type, () => listener(navigator.onLine), controller);
      listener(navigator.onLine);
      return () => controller.abort();
    },
    confirmAction: ({ title, message = '' }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    copyText: (text) => navigator.clipboard.writeText(text),
    shareUrl: openInNewTab,
    shareRemotePdf: openInNewTab,
    openUrl: (url) => (url.startsWith('http') ? openInNewTab(url) : fakes.openUrl(url)),
  };
}

function openInNewTab(url: string): Promise<void> {
  open(url, '_blank', 'noopener');
  return Promise.resolve();
}
