import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { showErrorToast } from '../ui/toast';
import { RequestError } from './request-error';

/** Refuses a write while offline. Only a sign-out is retried later, by `SessionRevoker`. */
export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new RequestError('offline');
}

/** For a control that opens an editor: while offline, it shows the offline toast instead of running `action`. */
export function runIfOnline(action: () => unknown): void {
  if (onlineManager.isOnline()) action();
  else showErrorToast(new RequestError('offline'));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
