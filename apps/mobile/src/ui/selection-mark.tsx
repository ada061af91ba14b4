import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { useTheme } from './theme';

/** The visual state of a selectable row. The row itself carries the role and `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        isSelected ? { backgroundColor: colors.accent } : { borderWidth: 1.5, borderColor: colors.textMuted },
      ]}
    >
      {isSelected && <Icon icon={Check} size={15} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
