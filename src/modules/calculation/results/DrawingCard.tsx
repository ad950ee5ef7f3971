import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DrawingPanel } from '../../../components/DrawingPanel';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { DrawingSelection } from './useDrawingSelection';

interface DrawingCardProps {
  selection: DrawingSelection;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Frames the drawing, with a tab for each view. */
export function DrawingCard({ selection, style, children }: DrawingCardProps) {
  const styles = useStyles();
  const { views, viewId, selectView } = selection;
  if (views.length === 0) return null;

  return (
    <DrawingPanel style={style}>
      <View style={styles.drawing}>{children}</View>
      {views.length > 1 && (
        <View role="tablist" aria-label="View" style={styles.tabs}>
          {views.map(({ id, label }) => (
            <Touchable
              key={id}
              role="tab"
              aria-label={label}
              aria-selected={id === viewId}
              onPress={() => selectView(id)}
              style={styles.tab}
            >
              <AppText
                variant="secondaryStrong"
                color={id === viewId ? 'accentText' : 'textMuted'}
                align="center"
                maxScale={1.2}
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </DrawingPanel>
  );
}

const useStyles = createStylesHook((colors) => ({
  drawing: { flex: 1 },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
}));
