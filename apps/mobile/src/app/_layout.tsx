export { CrashScreen as ErrorBoundary } from '../navigation/fallback-screens';
export { RootLayout as default } from '../navigation/root-layout';
