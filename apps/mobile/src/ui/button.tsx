import type { ColorName } from '@repo/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  plain: { background: undefined, foreground: 'textMuted' },
} satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

interface ActionProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** For a button inside a row or a card. */
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={isCompact ? SPACING.xs : 0}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 18} color={foreground} />
      )}
      <Text size={isCompact ? 'small' : 'body'} weight="semibold" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends ActionProps {
  size?: 'body' | 'small';
  weight?: 'regular' | 'semibold';
  color?: ColorName;
}

/** A text-only action, for headers and section titles. */
export function TextButton({
  label,
  size = 'body',
  weight = 'semibold',
  color = 'accent',
  isLoading,
  onPress,
  style,
  ...props
}: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={SPACING.sm}
      onPress={isLoading ? undefined : onPress}
      style={[styles.textButton, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Text size={size} weight={weight} color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconComponent;
  /** `header` is a bare accent icon, `filled` sits on a circle, and `muted` is a bare small icon. */
  variant?: 'header' | 'filled' | 'muted';
}

const ICON_BUTTON_COLORS = { header: 'accent', filled: 'text', muted: 'textMuted' } as const;

export function IconButton({ label, icon, variant = 'header', style, ...props }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      hitSlop={isFilled ? SPACING.xs : 0}
      style={[styles.iconButton, isFilled && [styles.filled, { backgroundColor: colors.fill }], style]}
      {...props}
    >
      <Icon icon={icon} size={variant === 'header' ? 24 : 18} color={ICON_BUTTON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: 36, paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
  label: { flexShrink: 1 },
  textButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  filled: { width: 36, height: 36, borderRadius: 18 },
});
