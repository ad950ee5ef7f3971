import { useDeferredValue, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { DrawingPanel } from '../../../components/DrawingPanel';
import { buildGuideFigure } from '../../calculators';
import { FigureCanvas } from '../../canvas';
import type { FormStore } from './formStore';
import { useFormView } from './useFormView';

/** The guide is small, and its label repeats the focused field's, which grows in full. */
const MAX_FONT_SCALE = 1.2;

interface GuideDrawingProps {
  store: FormStore;
  style: StyleProp<ViewStyle>;
}

export function GuideDrawing({ store, style }: GuideDrawingProps) {
  // Deferred, so that a digit shows in its field before the roof is solved and drawn.
  const request = useDeferredValue(useFormView(store, (view) => view.request));
  const focusedKey = useDeferredValue(useFormView(store, (view) => view.focusedInputKey));
  const figure = useMemo(() => buildGuideFigure(request, focusedKey), [request, focusedKey]);

  return (
    <DrawingPanel testID="guide-drawing" style={style}>
      <FigureCanvas figure={figure} maxFontScale={MAX_FONT_SCALE} />
    </DrawingPanel>
  );
}
