import type { Booking } from '@repo/contracts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { runIfOnline } from '../../../api/online';
import { ActionTile } from '../../../ui/action-tile';
import { Row } from '../../../ui/layout';
import { SPACING, useTheme } from '../../../ui/theme';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser } from '../../auth/current-user';
import { findBulkTarget, type BulkAction, type BulkTarget } from './bulk-rules';
import type { SelectionStore } from './selection-store';
import { useSelectedBookings } from './use-selection';

const ACTIONS = [
  { action: 'reschedule', label: 'Move by…', icon: CalendarClock, color: 'accent' },
  { action: 'cancel', label: 'Cancel', icon: CalendarX, color: 'danger' },
  { action: 'delete', label: 'Delete', icon: Trash2, color: 'danger' },
] as const;

interface SelectionBarProps {
  selection: SelectionStore;
  bookings: Booking[];
  onAction: (action: BulkAction, target: BulkTarget) => void;
}

/** Replaces the tab bar while selecting. An action that fits none of the selection is disabled. */
export function SelectionBar({ selection, bookings, onAction }: SelectionBarProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const user = useCurrentUser();
  const now = useNow();
  const selectedBookings = useSelectedBookings(selection, bookings);
  return (
    <Row
      role="toolbar"
      style={{
        paddingHorizontal: SPACING.sm,
        paddingBottom: bottom,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
      }}
    >
      {ACTIONS.map(({ action, ...tile }) => {
        const target = findBulkTarget(action, selectedBookings, user, now);
        return (
          <ActionTile
            key={action}
            {...tile}
            disabled={target.bookings.length === 0}
            onPress={() => runIfOnline(() => onAction(action, target))}
          />
        );
      })}
    </Row>
  );
}
