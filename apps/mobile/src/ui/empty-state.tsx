import { PALETTE } from '@repo/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

const CARD_LAYERS = [
  { color: PALETTE.purple.solid, top: 0, scale: 0.8, opacity: 0.5 },
  { color: PALETTE.blue.solid, top: 24, scale: 0.9, opacity: 0.8 },
  { color: PALETTE.teal.solid, top: 52, scale: 1, opacity: 1 },
];

/** A stack of blank rows. The front one carries `icon`. */
function Illustration({ icon }: { icon: IconComponent }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      {CARD_LAYERS.map(({ color, top, scale, opacity }) => (
        <Row
          key={top}
          gap="md"
          style={[
            styles.card,
            { top, opacity, transform: [{ scale }], backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <View style={[styles.bar, { backgroundColor: color }]} />
          <Column gap="sm" isFlexible>
            <View style={[styles.line, { width: '90%', backgroundColor: colors.fill }]} />
            <View style={[styles.line, { width: '55%', backgroundColor: colors.fill }]} />
          </Column>
          {scale === 1 && <Icon icon={icon} size={24} color="accent" />}
        </Row>
      ))}
    </View>
  );
}

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" size="title" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: SPACING.xl,
    paddingTop: 72,
    paddingBottom: SPACING.xl,
  },
  illustration: { alignSelf: 'center', width: 200, height: 132 },
  card: {
    position: 'absolute',
    width: 200,
    height: 60,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  bar: { alignSelf: 'stretch', width: 4, borderRadius: 2 },
  line: { height: 10, borderRadius: 5 },
  action: { marginTop: SPACING.md },
});
