import { LIGHT_COLORS, type ColorName } from '@repo/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useDeviceServices } from '../device/device-services';
import { Icon, type IconComponent } from './icon';
import { Text, type TextProps } from './text';
import { MIN_ROW_HEIGHT, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the end. */
  value?: string;
  error?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isEmphasized?: boolean;
  /** Makes the row an action, such as "Sign out" in `danger`. */
  color?: ColorName;
}

const EMAIL_OR_URL_PATTERN = /^[!-~]+[@/][!-~]+$/;

/** An email address or a URL has no space to wrap at, so it is shortened instead of broken inside a word. */
function getTruncationProps(text: string): TextProps {
  return EMAIL_OR_URL_PATTERN.test(text) ? { numberOfLines: 1, ellipsizeMode: 'middle' } : {};
}

export function ListRow({
  title,
  subtitle,
  value,
  error,
  icon,
  leading,
  trailing,
  isEmphasized,
  color,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const hasChevron = onPress && !color && trailing === undefined;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text weight={isEmphasized ? 'semibold' : 'regular'} color={color} {...getTruncationProps(title)}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" color="textMuted" {...getTruncationProps(subtitle)}>
            {subtitle}
          </Text>
        ) : null}
        {error ? (
          <Text role="alert" size="small" color="danger">
            {error}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} />
        </View>
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value, error].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const { triggerHaptic } = useDeviceServices();

  function handleChange(nextValue: boolean): void {
    triggerHaptic('selection');
    onChange(nextValue);
  }

  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={handleChange}
      disabled={disabled}
      thumbColor={LIGHT_COLORS.surface}
      trackColor={{ true: colors.accent, false: colors.border }}
    />
  );
}

export function SwitchRow({
  label,
  subtitle,
  error,
  ...toggle
}: ToggleProps & Pick<ListRowProps, 'subtitle' | 'error'>): ReactNode {
  return <ListRow title={label} subtitle={subtitle} error={error} trailing={<Toggle label={label} {...toggle} />} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  chevron: { marginHorizontal: -SPACING.xs },
});
