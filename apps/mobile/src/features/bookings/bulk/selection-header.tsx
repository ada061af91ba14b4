import { LIMITS, type Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../device/device-services';
import { TextButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import type { SelectionStore } from './selection-store';
import { SELECTION_LIMIT_MESSAGE, useSelectedBookings } from './use-selection';

export function SelectionHeader({
  selection,
  bookings,
}: {
  selection: SelectionStore;
  bookings: Booking[];
}): ReactNode {
  const { triggerHaptic } = useDeviceServices();
  const selectedCount = useSelectedBookings(selection, bookings).length;
  const isAllSelected = selectedCount === Math.min(bookings.length, LIMITS.bulkBookingCount);
  useHardwareBack(selection.endSelection);

  function toggleAll(): void {
    triggerHaptic('selection');
    selection.selectIds(isAllSelected ? [] : bookings.map(({ id }) => id));
    if (!isAllSelected && bookings.length > LIMITS.bulkBookingCount)
      showToast({ title: `First ${LIMITS.bulkBookingCount} selected`, message: SELECTION_LIMIT_MESSAGE });
  }

  return (
    <Row gap="sm" style={styles.header}>
      <Row isFlexible>
        <TextButton label="Done" weight="regular" onPress={selection.endSelection} />
      </Row>
      <Text role="heading" aria-live="polite" weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
        {`${selectedCount} selected`}
      </Text>
      <Row isFlexible style={styles.trailing}>
        <TextButton label={isAllSelected ? 'Clear' : 'Select all'} weight="regular" onPress={toggleAll} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  trailing: { justifyContent: 'flex-end' },
});
