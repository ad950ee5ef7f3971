import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Wraps a sheet beside the navigator, so that VoiceOver skips the screen behind the sheet. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
