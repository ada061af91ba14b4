import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { BAR_CLEARANCE, SheetToastHost } from './toast-host';
import { HasBottomBarContext } from './use-bottom-inset';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to `children`, for a long or searchable list. */
  isFullHeight?: boolean;
}

/** A bottom sheet for a choice inside a screen. It is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight, children }: PropsWithChildren<SheetProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* A sheet covers the bar of the screen that opened it. */}
      <HasBottomBarContext value={false}>
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { backgroundColor: colors.scrim }]}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onClose}
            style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + SPACING.xl }}
          />
          <Animated.View
            entering={FadeInDown.duration(180)}
            style={[styles.sheet, isFullHeight && styles.container, { backgroundColor: colors.background }]}
          >
            <Row gap="md" style={styles.header}>
              <Text role="heading" size="headline" weight="semibold" style={styles.container}>
                {title}
              </Text>
              <IconButton variant="filled" icon={X} label="Close" onPress={onClose} />
            </Row>
            {isFullHeight ? (
              <View style={styles.container}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <SheetToastHost clearance={BAR_CLEARANCE} />
      </HasBottomBarContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { padding: SPACING.lg, paddingLeft: 20, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
