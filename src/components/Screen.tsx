import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

interface ScreenProps {
  children: ReactNode;
  /** Spans the window below the content, as a `BottomBar` does. */
  footer?: ReactNode;
  /** Lifts the limit on the content's width, for a full-screen drawing. */
  isFullWidth?: boolean;
}

/**
 * Keeps content clear of the status bar and the system keyboard. The bottom inset belongs to
 * whatever is lowest: the tab bar, a `BottomBar` or a `ScreenScrollView`.
 */
export function Screen({ children, footer, isFullWidth = false }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.content,
          !isFullWidth && styles.limitedWidth,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
}));
