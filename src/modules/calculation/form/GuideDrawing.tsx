import { useDeferredValue, useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { buildGuideFigure } from '../../calculators';
import { FigureCanvas } from '../../canvas';
import type { FormStore } from './formStore';
import { useFormView } from './useFormView';

interface GuideDrawingProps {
  store: FormStore;
  style: StyleProp<ViewStyle>;
}

export function GuideDrawing({ store, style }: GuideDrawingProps) {
  const styles = useStyles();
  // Deferred, so that a digit shows in its field before the roof is solved and drawn.
  const request = useDeferredValue(useFormView(store, (view) => view.request));
  const focusedKey = useDeferredValue(useFormView(store, (view) => view.focusedInputKey));
  const figure = useMemo(() => buildGuideFigure(request, focusedKey), [request, focusedKey]);

  return (
    <View testID="guide-drawing" style={[styles.card, style]}>
      <FigureCanvas figure={figure} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.canvas,
    overflow: 'hidden',
  },
}));
