import type { Confirmation, DeviceContact, DeviceLocale, DeviceServices } from '../src/device/device-services';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakePushService, type FakePushService } from './fake-push-service';
import { createFakeStorage } from './fake-storage';

const SAMPLE_CONTACTS: DeviceContact[] = [
  { id: '1', name: 'Aiko Mori', email: 'aiko@example.com', phone: '+81 90 1234 5678' },
  { id: '2', name: 'Bruno Álvarez', email: null, phone: '020 7946 0321' },
  { id: '3', name: 'Chloé Martin', email: 'chloe@example.com', phone: null },
  { id: '4', name: 'Daniel Reyes', email: 'daniel@example.com', phone: '+1 212 555 0142' },
  { id: '5', name: 'Voicemail', email: null, phone: '121' },
];

/** What the fake phone is like, and what the app has done with it. Tests read and change it. */
interface FakeDeviceState {
  locale: DeviceLocale;
  storedEntries: Record<string, string>;
  installedUrlSchemes: string[];
  contacts: DeviceContact[] | 'denied';
  canSavePhotos: boolean;
  confirmationAnswer: boolean;
  confirmations: Confirmation[];
  clipboardText: string;
  openedUrls: string[];
  sharedUrls: string[];
  sharedFiles: { fileName: string; url?: string; base64?: string }[];
  savedPhotos: string[];
  reportedErrors: unknown[];
  monitoredUserId: string | null;
}

interface FakeDeviceServices extends DeviceServices {
  state: FakeDeviceState;
  push: FakePushService;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeDeviceServices(apiUrl: string): FakeDeviceServices {
  const state: FakeDeviceState = {
    locale: { locale: 'en-GB', timeZone: 'UTC', uses24HourClock: true, firstWeekday: 1, countryCode: 'GB' },
    storedEntries: {},
    installedUrlSchemes: ['http', 'https', 'tel', 'mailto', 'maps', 'geo'],
    contacts: SAMPLE_CONTACTS,
    canSavePhotos: true,
    confirmationAnswer: true,
    confirmations: [],
    clipboardText: '',
    openedUrls: [],
    sharedUrls: [],
    sharedFiles: [],
    savedPhotos: [],
    reportedErrors: [],
    monitoredUserId: null,
  };
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    state,
    apiUrl,
    ...createFakeStorage(state.storedEntries),
    push: createFakePushService(),
    DateTimePicker: FakeDateTimePicker,
    fetch: (url, init) => (isOnline ? fetch(url, init) : Promise.reject(new TypeError('Network request failed'))),
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },
    getLocale: () => state.locale,
    createUuid: () => Math.random().toString(36).slice(2),
    hideSplashScreen: () => undefined,
    triggerHaptic: () => undefined,
    async confirmAction(confirmation) {
      state.confirmations.push(confirmation);
      return state.confirmationAnswer;
    },
    async openUrl(url) {
      if (!state.installedUrlSchemes.some((scheme) => url.startsWith(`${scheme}:`)))
        throw new Error(`no app handles url=${url}`);
      state.openedUrls.push(url);
    },
    openSystemSettings: async () => void state.openedUrls.push('app-settings:'),
    copyText: async (text) => void (state.clipboardText = text),
    shareUrl: async (url) => void state.sharedUrls.push(url),
    shareRemotePdf: async (url, fileName) => void state.sharedFiles.push({ fileName, url }),
    sharePng: async (base64, fileName) => void state.sharedFiles.push({ fileName, base64 }),
    async savePngToPhotos(base64) {
      if (!state.canSavePhotos) return 'denied';
      state.savedPhotos.push(base64);
      return 'saved';
    },
    readContacts: async () => state.contacts,
    reportError: (error) => void state.reportedErrors.push(error),
    setMonitoredUserId: (userId) => void (state.monitoredUserId = userId),
  };
}
