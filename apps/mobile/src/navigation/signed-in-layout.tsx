import { Redirect, router, Stack, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsSignedIn } from '../api/api-context';
import { CurrentUserContext } from '../features/auth/current-user';
import { useCurrentUserQuery } from '../features/auth/queries';
import { SessionEffects } from '../features/notifications/session-effects';
import { QueryView } from '../ui/query-view';
import { ListSkeleton } from '../ui/skeleton';
import { getPresentationOptions } from './presentation-options';
import { useHeaderOptions } from './use-header-options';

/** The path of a link that arrived while signed out. It opens after the sign-in. */
let pendingPath: string | undefined;

function SignInRedirect({ shouldRememberPath }: { shouldRememberPath: boolean }): ReactNode {
  const [requestedPath] = useState(usePathname());
  useEffect(() => {
    pendingPath = shouldRememberPath && requestedPath !== '/' ? requestedPath : undefined;
  }, [shouldRememberPath, requestedPath]);
  return <Redirect href="/sign-in" />;
}

function SignedInStack(): ReactNode {
  const headerOptions = useHeaderOptions();
  useEffect(() => {
    if (pendingPath) router.navigate(pendingPath);
    pendingPath = undefined;
  }, []);
  return (
    <Stack
      screenOptions={({ route, navigation }) => ({
        ...headerOptions,
        ...getPresentationOptions(route, navigation.getState().routes),
      })}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}

function CurrentUserGate(): ReactNode {
  const query = useCurrentUserQuery();
  if (!query.data) {
    return (
      <SafeAreaView style={{ paddingTop: 96 }}>
        <QueryView query={query} skeleton={<ListSkeleton leading="time" />}>
          {() => null}
        </QueryView>
      </SafeAreaView>
    );
  }
  return (
    <CurrentUserContext value={query.data}>
      <SignedInStack />
      <SessionEffects />
    </CurrentUserContext>
  );
}

export function SignedInLayout(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [wasSignedIn] = useState(isSignedIn);
  return isSignedIn ? <CurrentUserGate /> : <SignInRedirect shouldRememberPath={!wasSignedIn} />;
}
