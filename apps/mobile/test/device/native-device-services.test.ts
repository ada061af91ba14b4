import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { Contact, requestPermissionsAsync as requestContactsPermission } from 'expo-contacts';
import { getCalendars, getLocales } from 'expo-localization';
import * as MediaLibrary from 'expo-media-library';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Alert, AppState, Linking, Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createNativeDeviceServices } from '../../src/device/native/create-native-device-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device', setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => true, unlink: jest.fn(), writeFile: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = '';
  Constants.expoConfig = { hostUri: '192.0.2.7:8081' };
});

describe('apiUrl', () => {
  test('is EXPO_PUBLIC_API_URL without a trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

    expect(createNativeDeviceServices().apiUrl).toBe('https://api.example.com');
  });

  test("defaults to port 4000 on Metro's host", () => {
    expect(createNativeDeviceServices().apiUrl).toBe('http://192.0.2.7:4000');
  });

  test('is required without Metro', () => {
    Constants.expoConfig = {};

    expect(createNativeDeviceServices).toThrow('EXPO_PUBLIC_API_URL is required');
  });
});

describe('network', () => {
  test("any response of the API's health endpoint counts as reachable", async () => {
    createNativeDeviceServices();

    const [{ reachabilityUrl, reachabilityTest, useNativeReachability }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe('http://192.0.2.7:4000/health');
    expect(useNativeReachability).toBe(false);
    expect(await reachabilityTest({ status: 503 })).toBe(true);
  });

  test.each([
    [true, true, true],
    [true, null, true],
    [null, false, true],
    [true, false, false],
    [false, null, false],
  ])('isConnected=%s with isInternetReachable=%s gives isOnline=%s', (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNativeDeviceServices().subscribeToNetwork(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('the state is read again when the app returns to the foreground', () => {
    createNativeDeviceServices().subscribeToNetwork(jest.fn());

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('getLocale', () => {
  function setDeviceSettings({ languageTag = 'en-US', regionCode = 'US', timeZone = 'America/New_York' } = {}) {
    getLocales.mockReturnValue([{ languageTag, regionCode }]);
    getCalendars.mockReturnValue([{ timeZone, uses24hourClock: false, firstWeekday: 1 }]);
  }

  test('returns the device settings, with Sunday as 0', () => {
    setDeviceSettings();

    expect(createNativeDeviceServices().getLocale()).toEqual({
      locale: 'en-US',
      timeZone: 'America/New_York',
      uses24HourClock: false,
      firstWeekday: 0,
      countryCode: 'US',
    });
  });

  test.each([
    [{ timeZone: 'GMT+05:30' }, { timeZone: 'UTC' }],
    [{ timeZone: null }, { timeZone: 'UTC' }],
    [{ languageTag: 'en_US@rg=dezzzz' }, { locale: 'en-GB' }],
    [{ languageTag: 'de-DE-u-fw-mon-mu-celsius' }, { locale: 'de-DE' }],
    [{ languageTag: 'fa-IR' }, { locale: 'fa-IR-u-ca-gregory' }],
    [{ regionCode: '419' }, { countryCode: undefined }],
  ])('converts %j to %j', (settings, expected) => {
    setDeviceSettings(settings);

    expect(createNativeDeviceServices().getLocale()).toMatchObject(expected);
  });

  test.each([
    [999, 'America/New_York'],
    [1000, 'Asia/Tokyo'],
  ])('%i ms after a move to Tokyo, the zone is %s', (elapsedMs, expectedTimeZone) => {
    const { getLocale } = createNativeDeviceServices();
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValueOnce(0).mockReturnValueOnce(elapsedMs);
    setDeviceSettings();
    getLocale();
    setDeviceSettings({ timeZone: 'Asia/Tokyo' });

    const { timeZone } = getLocale();

    nowSpy.mockRestore();
    expect(timeZone).toBe(expectedTimeZone);
  });
});

describe('confirmAction', () => {
  test.each([
    ['the confirm button', (buttons) => buttons.find(({ style }) => style === 'destructive').onPress(), true],
    ['the cancel button', (buttons) => buttons.find(({ style }) => style === 'cancel').onPress(), false],
    ['a dismissal', (_buttons, options) => options.onDismiss(), false],
  ])('resolves after %s', async (_name, answerAlert, expected) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons, options) => answerAlert(buttons, options));
    const confirmation = { title: 'Delete?', confirmLabel: 'Delete', isDestructive: true };

    expect(await createNativeDeviceServices().confirmAction(confirmation)).toBe(expected);
  });
});

describe('sharing', () => {
  const PDF_URL = 'https://book.example.com/s/token/pdf';

  function mockDownload(fetchFile) {
    BlobUtil.config.mockReturnValue({ fetch: fetchFile });
  }

  test('a URL goes in the field that the platform reads', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});

    await createNativeDeviceServices().shareUrl(PDF_URL);

    expect(shareSpy).toHaveBeenCalledWith({ ios: { url: PDF_URL }, android: { message: PDF_URL } }[Platform.OS]);
  });

  test('a downloaded PDF opens in the share sheet under its file name', async () => {
    mockDownload(async () => ({ info: () => ({ status: 200 }) }));

    await createNativeDeviceServices().shareRemotePdf(PDF_URL, 'times.pdf');

    expect(BlobUtil.config).toHaveBeenCalledWith(expect.objectContaining({ path: '/cache/times.pdf' }));
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/times.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test.each([
    ['status=404', async () => ({ info: () => ({ status: 404 }) })],
    ['connection reset', () => Promise.reject(new Error('connection reset'))],
  ])('a download that fails with %s is deleted and not shared', async (expectedMessage, fetchFile) => {
    mockDownload(fetchFile);

    await expect(createNativeDeviceServices().shareRemotePdf(PDF_URL, 'times.pdf')).rejects.toThrow(expectedMessage);

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/times.pdf');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('a PNG is decoded to a file for the share sheet', async () => {
    await createNativeDeviceServices().sharePng('iVBORw0K', 'code.png');

    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/cache/code.png', 'iVBORw0K', 'base64');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/code.png', { mimeType: 'image/png', UTI: 'public.png' });
  });

  test('a PNG is saved with write-only access to the photos', async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await createNativeDeviceServices().savePngToPhotos('iVBORw0K', 'code.png')).toBe('saved');

    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///cache/code.png');
  });

  test('a PNG is not saved without the permission', async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNativeDeviceServices().savePngToPhotos('iVBORw0K', 'code.png')).toBe('denied');

    expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  });
});

describe('readContacts', () => {
  function readContact(details) {
    requestContactsPermission.mockResolvedValue({ granted: true });
    Contact.getAllDetails.mockResolvedValue([
      { id: '1', fullName: null, company: null, emails: [], phones: [], ...details },
    ]);
    return createNativeDeviceServices().readContacts();
  }

  test('prefers the mobile number', async () => {
    const phones = [
      { label: 'work', number: '020 7946 0321' },
      { label: 'Mobile', number: '07700 900123' },
    ];

    expect(await readContact({ fullName: 'Aiko Mori', emails: [{ address: 'aiko@example.com' }], phones })).toEqual([
      { id: '1', name: 'Aiko Mori', email: 'aiko@example.com', phone: '07700 900123' },
    ]);
  });

  test('names a company contact by its company', async () => {
    expect(await readContact({ company: 'Northlight' })).toMatchObject([{ name: 'Northlight' }]);
  });

  test('leaves out an empty contact', async () => {
    expect(await readContact({})).toEqual([]);
  });

  test('reports a denied permission', async () => {
    requestContactsPermission.mockResolvedValue({ granted: false });

    expect(await createNativeDeviceServices().readContacts()).toBe('denied');
  });
});

test('a secure entry is bound to this device', async () => {
  await createNativeDeviceServices().secureStorage.setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', { keychainAccessible: 'this-device' });
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createNativeDeviceServices().openUrl('viber://chat')).rejects.toThrow('Unable to open URL');
});
