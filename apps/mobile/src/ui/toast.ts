import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorText } from '../api/error-texts';
import { hasErrorCode } from '../api/request-error';

const VISIBLE_MS = 4000;

export interface ToastContent {
  kind?: 'success' | 'error' | 'offline';
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastContent {
  hideAt: number;
}

interface ToastState {
  toast?: Toast;
  /** The last host renders the toast. The root's host renders it while this is empty. */
  hostIds: string[];
}

let state: ToastState = { hostIds: [] };
const listeners = new Set<() => void>();

function updateState(changes: Partial<ToastState>): void {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribeToState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Makes `hostId` the active host. Returns a function that restores the previous one. */
export function registerToastHost(hostId: string): () => void {
  updateState({ hostIds: [...state.hostIds, hostId] });
  return () => updateState({ hostIds: state.hostIds.filter((id) => id !== hostId) });
}

/** Returns the current toast while `hostId` is the active host. The root's host has no `hostId`. */
export function useHostedToast(hostId: string | undefined): Toast | undefined {
  return useSyncExternalStore(subscribeToState, () => (state.hostIds.at(-1) === hostId ? state.toast : undefined));
}

export function hideToast(): void {
  updateState({ toast: undefined });
}

export function showToast(content: ToastContent): void {
  updateState({ toast: { ...content, hideAt: Date.now() + (content.action ? 2 * VISIBLE_MS : VISIBLE_MS) } });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    ...getErrorText(error),
    kind: hasErrorCode(error, 'offline') ? 'offline' : 'error',
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}
