import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './banner';
import { Column, Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from './theme';
import { HasBottomBarContext } from './use-bottom-inset';

interface TabScreenProps {
  title: string;
  /** Icon buttons above the title. */
  actions?: ReactNode;
  /** Stays in place below the title: filters, a search field, banners. */
  controls?: ReactNode;
  /** Replaces the actions, the title and the controls, for a mode such as multi-select. */
  modeHeader?: ReactNode;
  /** The `dataUpdatedAt` of the screen's query, for the offline banner. */
  savedAt?: number;
}

/** The first screen of a tab. It draws its own large title, so that iOS and Android match. */
export function TabScreen({
  title,
  actions,
  controls,
  modeHeader,
  savedAt,
  children,
}: PropsWithChildren<TabScreenProps>): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ paddingTop: top, backgroundColor: colors.background }}>
      {modeHeader ?? (
        <Column>
          <Row style={styles.actions}>{actions}</Row>
          <Column gap="md" style={styles.header}>
            <Text role="heading" size="largeTitle">
              {title}
            </Text>
            <OfflineBanner savedAt={savedAt} />
            {controls}
          </Column>
        </Column>
      )}
      <HasBottomBarContext value>
        <Column isFlexible>{children}</Column>
      </HasBottomBarContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { height: MIN_TOUCH_SIZE, justifyContent: 'flex-end', paddingHorizontal: 6 },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
