import type { Booking, BulkResult } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../../api/api-context';
import { useDeviceServices } from '../../../device/device-services';
import { showToast } from '../../../ui/toast';
import { removeListedBookings } from '../queries';
import {
  formatFailureReasons,
  formatOutcomeCounts,
  listBulkItems,
  listFailedItems,
  listSucceededBookings,
  type BulkOutcome,
} from './bulk-outcome';
import type { BulkAction, BulkTarget } from './bulk-rules';
import { CancelSheet } from './cancel-sheet';
import { DeleteSheet } from './delete-sheet';
import { MoveSheet } from './move-sheet';
import { ResultSheet } from './result-sheet';
import { SelectionBar } from './selection-bar';
import type { SelectionStore } from './selection-store';
import { useIsSelecting } from './use-selection';

const ACTION_SHEETS = { reschedule: MoveSheet, cancel: CancelSheet, delete: DeleteSheet };

interface PendingAction {
  action: BulkAction;
  target: BulkTarget;
}

interface BulkActionsProps {
  selection: SelectionStore;
  bookings: Booking[];
  onCancelled: (bookings: Booking[]) => void;
}

/** The selection bar, the sheet that confirms the chosen action, and the report of its outcome. */
export function BulkActions({ selection, bookings, onCancelled }: BulkActionsProps): ReactNode {
  const { queryClient } = useApi();
  const { triggerHaptic } = useDeviceServices();
  const isSelecting = useIsSelecting(selection);
  const [pendingAction, setPendingAction] = useState<PendingAction>();
  const [shownOutcome, setShownOutcome] = useState<BulkOutcome>();

  function reportOutcome(outcome: BulkOutcome): void {
    const title = formatOutcomeCounts(outcome);
    if (listFailedItems(outcome.items).length === 0) {
      triggerHaptic('success');
      return showToast({ title });
    }
    const action = { label: 'Details', onPress: () => setShownOutcome(outcome) };
    showToast({ kind: 'error', title, message: formatFailureReasons(outcome.items), action });
  }

  function finishAction({ action, target }: PendingAction, result: BulkResult): void {
    const items = listBulkItems(target.bookings, result);
    const succeededBookings = listSucceededBookings(items);
    if (action === 'cancel') onCancelled(succeededBookings);
    if (action !== 'reschedule') removeListedBookings(queryClient, succeededBookings);
    setPendingAction(undefined);
    selection.endSelection();
    reportOutcome({ action, items });
  }

  const ActionSheet = pendingAction && ACTION_SHEETS[pendingAction.action];
  return (
    <>
      {isSelecting && (
        <SelectionBar
          selection={selection}
          bookings={bookings}
          onAction={(action, target) => setPendingAction({ action, target })}
        />
      )}
      {ActionSheet && (
        <ActionSheet
          {...pendingAction.target}
          onFinish={(result) => finishAction(pendingAction, result)}
          onClose={() => setPendingAction(undefined)}
        />
      )}
      {shownOutcome && <ResultSheet outcome={shownOutcome} onClose={() => setShownOutcome(undefined)} />}
    </>
  );
}
