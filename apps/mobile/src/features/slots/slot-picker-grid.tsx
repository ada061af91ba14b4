import type { Slot } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeviceServices } from '../../device/device-services';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { Text } from '../../ui/text';
import { MIN_ROW_HEIGHT, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useViewerTimeFormatter } from '../auth/current-user';
import { findForeignCity } from '../bookings/booking-labels';
import { formatWeekdayPrefix } from '../bookings/participant-labels';

const MIN_COLUMN_WIDTH = 116;
const MAX_COLUMN_COUNT = 3;

interface SlotButtonProps {
  slot: Slot;
  participantTimeZone: string;
  isSelected: boolean;
  onSelect: (start: string) => void;
}

function SlotButton({ slot, participantTimeZone, isSelected, onSelect }: SlotButtonProps): ReactNode {
  const { colors } = useTheme();
  const { triggerHaptic } = useDeviceServices();
  const viewer = useViewerTimeFormatter();
  const participant = useTimeFormatter(participantTimeZone);
  const start = Date.parse(slot.start);
  const city = findForeignCity(start, participantTimeZone, viewer.timeZone);
  const captions = [
    city && `${formatWeekdayPrefix(start, participant, viewer)}${participant.formatTime(start)} ${city}`,
    slot.freeSeatCount && `${formatCount(slot.freeSeatCount, 'seat')} left`,
  ].filter(Boolean);

  function selectSlot(): void {
    triggerHaptic('selection');
    onSelect(slot.start);
  }

  return (
    <Touchable
      role="radio"
      aria-label={[viewer.formatTime(start), ...captions].join(', ')}
      aria-checked={isSelected}
      onPress={selectSlot}
      style={[
        styles.slot,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Text weight="semibold" color={isSelected ? 'onAccent' : 'text'} isTabular isCentered>
        {viewer.formatTime(start)}
      </Text>
      {captions.map((caption) => (
        <Text key={caption} size="caption" color={isSelected ? 'onAccent' : 'textMuted'} isCentered>
          {caption}
        </Text>
      ))}
    </Touchable>
  );
}

interface SlotGridProps extends Pick<SlotButtonProps, 'participantTimeZone' | 'onSelect'> {
  slots: Slot[];
  selectedSlot: Slot | undefined;
}

export function SlotGrid({ slots, selectedSlot, ...buttonProps }: SlotGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  return (
    <View role="radiogroup" style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.start} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          <SlotButton slot={slot} isSelected={slot === selectedSlot} {...buttonProps} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  slot: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 12,
  },
});
