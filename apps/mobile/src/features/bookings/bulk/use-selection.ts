import { LIMITS, type Booking } from '@repo/contracts';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { showToast } from '../../../ui/toast';
import { useTabBarStyle } from '../../../ui/use-tab-bar-style';
import { createSelectionStore, type SelectionStore } from './selection-store';

export const SELECTION_LIMIT_MESSAGE = `You can change up to ${LIMITS.bulkBookingCount} bookings at a time.`;

export function useIsSelecting({ subscribe, getSelectedIds }: SelectionStore): boolean {
  return useSyncExternalStore(subscribe, () => getSelectedIds() !== null);
}

/** Owns a tab screen's selection: it hides the tab bar while selecting, and ends when the screen blurs. */
export function useSelectionMode(): { selection: SelectionStore; isSelecting: boolean } {
  const navigation = useNavigation();
  const tabBarStyle = useTabBarStyle();
  const [selection] = useState(createSelectionStore);
  const isSelecting = useIsSelecting(selection);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : tabBarStyle });
  }, [navigation, isSelecting, tabBarStyle]);
  useFocusEffect(useCallback(() => selection.endSelection, [selection]));

  return { selection, isSelecting };
}

/** Leaves out selected bookings that a refetch has since removed from `bookings`. */
export function useSelectedBookings({ subscribe, getSelectedIds }: SelectionStore, bookings: Booking[]): Booking[] {
  const selectedIds = useSyncExternalStore(subscribe, getSelectedIds);
  return bookings.filter(({ id }) => selectedIds?.has(id));
}

interface RowSelection {
  isSelecting: boolean;
  isSelected: boolean;
  toggleSelection: () => void;
}

export function useRowSelection(selection: SelectionStore, bookingId: string): RowSelection {
  const { triggerHaptic } = useDeviceServices();
  const isSelecting = useIsSelecting(selection);
  const isSelected = useSyncExternalStore(
    selection.subscribe,
    () => selection.getSelectedIds()?.has(bookingId) ?? false,
  );

  function toggleSelection(): void {
    if (selection.toggleId(bookingId)) triggerHaptic('selection');
    else showToast({ kind: 'error', title: 'Limit reached', message: SELECTION_LIMIT_MESSAGE });
  }

  return { isSelecting, isSelected, toggleSelection };
}
