import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A surface with a divider between its children. `isPadded` makes it a plain padded box instead. */
export function Card({ isPadded, children, style, ...props }: ViewProps & { isPadded?: boolean }): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && !isPadded && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  /** Follows the title, which is then emphasized: "Today · Tue 9 Mar". */
  subtitle?: string;
  /** A short text, or a small `TextButton`. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, subtitle, trailing }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" size="small" weight="semibold" color={subtitle ? 'text' : 'textMuted'} style={styles.title}>
        {title}
        {subtitle && <Text size="small" weight="medium" color="textMuted">{` · ${subtitle}`}</Text>}
      </Text>
      {typeof trailing === 'string' ? (
        <Text size="small" color="textMuted">
          {trailing}
        </Text>
      ) : (
        <View style={styles.action}>{trailing}</View>
      )}
    </Row>
  );
}

export function Section({
  footer,
  children,
  ...header
}: PropsWithChildren<SectionHeaderProps & { footer?: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
      {footer && (
        <Text size="small" color="textMuted" style={styles.header}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, marginLeft: SPACING.lg },
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  header: { paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.md },
});
