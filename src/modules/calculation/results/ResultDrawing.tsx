import { useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { FRAME_VIEW } from '../../../constants/frameView';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSettings } from '../../../hooks/useSettings';
import type { Calculation } from '../../../models/Calculation';
import { buildFigure, getVariant } from '../../calculators';
import { FigureCanvas, FrameCanvas } from '../../canvas';
import { toSpokenText } from '../../units';
import type { DrawingSelection } from './useDrawingSelection';

interface ResultDrawingProps {
  calculation: Calculation;
  selection: DrawingSelection;
}

/** The current view, filling its parent. A tap opens it full screen. */
export function ResultDrawing({ calculation, selection }: ResultDrawingProps) {
  const { viewId, selectedKey, solids } = selection;
  const { request } = calculation;
  const navigation = useAppNavigation();
  const { settings } = useSettings();
  const figure = useMemo(
    () =>
      viewId === undefined || viewId === FRAME_VIEW.id
        ? undefined
        : buildFigure(calculation, viewId, settings, selectedKey),
    [calculation, viewId, settings, selectedKey],
  );
  if (viewId === undefined) return null;

  const description = figure?.description ?? `${getVariant(request).calculator.name}, framed in 3D`;
  return (
    <Pressable
      role="button"
      aria-label={`Enlarge drawing: ${toSpokenText(description)}`}
      onPress={() => navigation.navigate('DrawingViewer', { request, viewId, selectedKey })}
      style={styles.drawing}
    >
      {figure ? (
        <FigureCanvas figure={figure} />
      ) : (
        <FrameCanvas solids={solids} description={description} selectedMark={selectedKey} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1 },
});
