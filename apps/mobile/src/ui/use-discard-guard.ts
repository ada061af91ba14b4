import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useDeviceServices } from '../device/device-services';

/** Asks before Cancel, a swipe or the hardware back button leaves a screen with unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const { confirmAction } = useDeviceServices();
  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldDiscard = await confirmAction({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
