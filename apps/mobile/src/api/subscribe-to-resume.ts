import { focusManager, onlineManager } from '@tanstack/react-query';

/** Calls `listener` now, on each return to the foreground and on each reconnect, but never while offline. */
export function subscribeToResume(listener: () => void): () => void {
  function notifyListener(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) listener();
  }

  const unsubscribers = [focusManager.subscribe(notifyListener), onlineManager.subscribe(notifyListener)];
  notifyListener();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
