import type { ColorName } from '@repo/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

export const TONES = {
  neutral: { background: 'fill', foreground: 'textMuted' },
  accent: { background: 'accentSoft', foreground: 'accent' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text size="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
});
