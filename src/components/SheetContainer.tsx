import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { SetSheetCountContext } from './SheetProvider';

/** Wraps a sheet beside the navigator, so that screen readers skip the screen behind it. */
export function SheetContainer({ children }: PropsWithChildren) {
  const setSheetCount = useRequiredContext(SetSheetCountContext, 'SetSheetCountContext');

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
