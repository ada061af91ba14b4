import { useRef, useState } from 'react';
import { RequestError } from '../../api/request-error';
import { useDeviceServices } from '../../device/device-services';
import { showToast } from '../../ui/toast';

interface ExclusiveAction {
  /** The `label` of the action in progress. */
  pendingLabel: string | undefined;
  runAction: (texts: { label: string; failureTitle: string }, action: () => Promise<void>) => Promise<void>;
}

/** Runs one action at a time, because iOS cannot present two share sheets, and shows a failure as a toast. */
export function useExclusiveAction(): ExclusiveAction {
  const { reportError } = useDeviceServices();
  const [pendingLabel, setPendingLabel] = useState<string>();
  const isRunningRef = useRef(false);

  return {
    pendingLabel,
    async runAction({ label, failureTitle }, action) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setPendingLabel(label);
      try {
        await action();
      } catch (error) {
        // A failed mutation shows its own toast.
        if (error instanceof RequestError) return;
        reportError(error);
        showToast({ kind: 'error', title: failureTitle, message: 'Try again in a moment.' });
      } finally {
        isRunningRef.current = false;
        setPendingLabel(undefined);
      }
    },
  };
}
