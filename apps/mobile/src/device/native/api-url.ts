import Constants from 'expo-constants';

const DEV_SERVER_PORT = 4000;

/** Returns `EXPO_PUBLIC_API_URL`, or in a development build the API on the machine that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL is required when Metro does not serve the bundle');
  return `http://${metroAddress.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}
