import type { NativeStackNavigationOptions } from 'expo-router';
import { HeaderCloseButton } from '../ui/stack-screen';

interface StackRoute {
  key: string;
  name: string;
}

function isModalRoute({ name }: StackRoute): boolean {
  return name.startsWith('(modals)/');
}

/** iOS presents every screen above a modal as another modal, which has no back button, so it gets a Close button. */
export function getPresentationOptions(route: StackRoute, stackRoutes: StackRoute[]): NativeStackNavigationOptions {
  if (isModalRoute(route)) return { presentation: 'modal' };
  const routeIndex = stackRoutes.findIndex(({ key }) => key === route.key);
  const isAboveModal = stackRoutes.slice(0, routeIndex).some(isModalRoute);
  // `presentation` stays unset, because on iOS an explicit 'card' would open behind the modal.
  return isAboveModal ? { headerLeft: () => <HeaderCloseButton label="Close" /> } : {};
}
