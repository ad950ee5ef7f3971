import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { MAX_CONTENT_WIDTH } from '../../constants/theme';
import { useIsWideLayout } from './useIsWideLayout';

/** As wide as the content under it, on a screen whose keypad and bottom bar span the window. */
export function CalculatorHeader(props: ComponentProps<typeof BackHeader>) {
  const isWide = useIsWideLayout();
  return (
    <View style={!isWide && styles.column}>
      <BackHeader {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
