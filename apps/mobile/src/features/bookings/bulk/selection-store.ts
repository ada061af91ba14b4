import { LIMITS } from '@repo/contracts';

/** Lives outside React state, so that each row subscribes to its own flag and a toggle does not render the list. */
export interface SelectionStore {
  /** Null outside selection mode. */
  getSelectedIds: () => ReadonlySet<string> | null;
  /** Starts selection mode if needed. Returns false, and changes nothing, when the selection is full. */
  toggleId: (bookingId: string) => boolean;
  /** Replaces the selection with as many of `bookingIds` as one bulk action takes. */
  selectIds: (bookingIds: string[]) => void;
  endSelection: () => void;
  subscribe: (listener: () => void) => () => void;
}

export function createSelectionStore(): SelectionStore {
  let selectedIds: ReadonlySet<string> | null = null;
  const listeners = new Set<() => void>();

  function setSelectedIds(nextIds: ReadonlySet<string> | null): void {
    selectedIds = nextIds;
    listeners.forEach((listener) => listener());
  }

  return {
    getSelectedIds: () => selectedIds,
    toggleId(bookingId) {
      const nextIds = new Set(selectedIds);
      if (nextIds.has(bookingId)) nextIds.delete(bookingId);
      else nextIds.add(bookingId);
      if (nextIds.size > LIMITS.bulkBookingCount) return false;
      setSelectedIds(nextIds);
      return true;
    },
    selectIds: (bookingIds) => setSelectedIds(new Set(bookingIds.slice(0, LIMITS.bulkBookingCount))),
    endSelection: () => setSelectedIds(null),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
