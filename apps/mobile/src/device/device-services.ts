import { createContext, use, type ComponentType } from 'react';

export interface DeviceLocale {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** ISO 3166 alpha-2. */
  countryCode: string | undefined;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The part of AsyncStorage that the offline cache uses. */
export interface CacheStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/**
 * The picker is open while it is mounted. Values are "YYYY-MM-DD" or "HH:mm", without a time zone.
 * Over an open `Sheet`, render it inside that sheet: iOS cannot present two sibling modals.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onPick: (value: string) => void;
  onDismiss: () => void;
}

export interface DeviceContact {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects without a network or push credentials. */
  getToken: () => Promise<string>;
  /** Makes the current token invalid and removes delivered pushes. On Android it rejects without a network. */
  unregisterDevice: () => Promise<void>;
  /** Calls `listener` with the data of each push that arrives while the app is open. */
  subscribeToReceived: (listener: (data: unknown) => void) => () => void;
  /** Calls `listener` once with the data of each tapped push, including one that was tapped before subscribing. */
  subscribeToOpened: (listener: (data: unknown) => void) => () => void;
}

/** Everything that the app needs from the phone. The entry point passes an implementation to `Root`. */
export interface DeviceServices {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  secureStorage: SecureStorage;
  cacheStorage: CacheStorage;
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => () => void;
  getLocale: () => DeviceLocale;
  createUuid: () => string;
  hideSplashScreen: () => void;
  triggerHaptic: (kind: 'selection' | 'success') => void;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareUrl: (url: string) => Promise<void>;
  /** Downloads the PDF at `url` and opens the share sheet with it. */
  shareRemotePdf: (url: string, fileName: string) => Promise<void>;
  sharePng: (base64: string, fileName: string) => Promise<void>;
  savePngToPhotos: (base64: string, fileName: string) => Promise<'saved' | 'denied'>;
  /** Requests the contacts permission on first use. */
  readContacts: () => Promise<DeviceContact[] | 'denied'>;
  push: PushService;
  reportError: (error: unknown) => void;
  setMonitoredUserId: (userId: string | null) => void;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) throw new Error('useDeviceServices must be called inside AppProviders');
  return deviceServices;
}
