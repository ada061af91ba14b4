import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDeviceServices } from '../device/device-services';
import { EmptyState } from '../ui/empty-state';
import { useTheme } from '../ui/theme';

function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, paddingTop: 96, backgroundColor: colors.background }}>
      <EmptyState {...props} />
    </SafeAreaView>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <FullScreenMessage
      icon={Compass}
      title="Nothing here"
      message="This link doesn’t lead anywhere in the app."
      action={{ label: 'Go to Agenda', onPress: () => router.dismissTo('/') }}
    />
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useDeviceServices();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <FullScreenMessage
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your bookings are safe. Try opening this screen again."
      action={{ label: 'Retry', onPress: () => void retry() }}
    />
  );
}
