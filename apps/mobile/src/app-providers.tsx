import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ApiContext } from './api/api-context';
import { createApi, type Api } from './api/create-api';
import { subscribeToResume } from './api/subscribe-to-resume';
import { DeviceServicesContext, type DeviceServices } from './device/device-services';

/** Keeps the splash screen up until the fonts, the session and the offline cache are loaded. None needs the network. */
export function AppProviders({
  deviceServices,
  children,
}: PropsWithChildren<{ deviceServices: DeviceServices }>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const [api, setApi] = useState<Api>();
  const isReady = api !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createApi(deviceServices).then(setApi);
  }, [deviceServices]);

  useEffect(() => api && subscribeToResume(api.sessionRevoker.revokeQueuedSessions), [api]);

  useEffect(() => {
    if (isReady) deviceServices.hideSplashScreen();
  }, [isReady, deviceServices]);

  if (!isReady) return null;
  return (
    <DeviceServicesContext value={deviceServices}>
      <ApiContext value={api}>
        <QueryClientProvider client={api.queryClient}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </QueryClientProvider>
      </ApiContext>
    </DeviceServicesContext>
  );
}
