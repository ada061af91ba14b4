import { Alert } from 'react-native';
import type { Confirmation } from '../device-services';

export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      // On Android, the back button and a tap outside close the dialog without a button.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
