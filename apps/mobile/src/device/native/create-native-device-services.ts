import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';
import type { DeviceServices } from '../device-services';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { getApiUrl } from './api-url';
import { confirmAction } from './confirm-action';
import { readContacts } from './contacts';
import { IosDateTimePicker } from './ios-date-time-picker';
import { createLocaleGetter } from './locale';
import { startMonitoring } from './monitoring';
import { createNetworkSubscriber } from './network';
import { createPushService } from './push-service';
import { secureStorage } from './secure-storage';
import { savePngToPhotos, sharePng, shareRemotePdf, shareUrl } from './sharing';

function triggerHaptic(kind: 'selection' | 'success'): void {
  if (kind === 'selection') void Haptics.selectionAsync();
  else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function createNativeDeviceServices(): DeviceServices {
  // Started first, so that it reports a failure in the rest of the start.
  const monitoring = startMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const apiUrl = getApiUrl();
  return {
    ...monitoring,
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    secureStorage,
    cacheStorage: AsyncStorage,
    subscribeToNetwork: createNetworkSubscriber(apiUrl),
    getLocale: createLocaleGetter(),
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    triggerHaptic,
    confirmAction,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    // `openURL` rejects when no app handles the URL. Unlike `canOpenURL`, it needs no list of schemes in the manifest.
    openUrl: async (url) => void (await Linking.openURL(url)),
    openSystemSettings: () => Linking.openSettings(),
    copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    shareUrl,
    shareRemotePdf,
    sharePng,
    savePngToPhotos,
    readContacts,
    push: createPushService(),
  };
}
