import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

export function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export function readStoredText(device) {
  return Object.values(device.state.storedEntries).join('');
}

export function waitUntilStored(device, text) {
  return waitFor(() => expect(readStoredText(device)).toContain(text));
}
