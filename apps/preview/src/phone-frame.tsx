import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

/**
 * Gives the safe area, the header buttons and the switches the measurements that they have on iOS.
 * The safe area provider reads its insets from the padding of a hidden element.
 */
const PHONE_CSS = `
  body > div[style*='safe-area-inset'] { padding: 44px 0 16px !important; }
  [data-testid='header-items'] { margin-inline: 8px; }
  div:has(> input[role='switch']) {
    width: 51px !important;
    height: 31px !important;
    > div:nth-child(1) { height: 100%; border-radius: 16px !important; }
    > div:nth-child(2) { width: 27px !important; height: 27px !important; margin: 2px !important; background: white !important; }
    &:has(:checked) > div:nth-child(2) { margin-left: -29px !important; }
    &:has(:disabled) { opacity: 0.5; }
  }
`;

/** Shows the app with a phone's width and safe area. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View testID={`${useColorScheme()}-theme`} style={styles.frame}>
      <style>{PHONE_CSS}</style>
      {children}
      <View style={styles.cameraCutout} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto' },
  cameraCutout: {
    alignSelf: 'center',
    width: 96,
    height: 26,
    position: 'absolute',
    top: 10,
    borderRadius: 13,
    backgroundColor: 'black',
  },
});
