import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BackHeader } from '../../../components/BackHeader';
import { BottomBar } from '../../../components/BottomBar';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FRAME_VIEW } from '../../../constants/frameView';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useSettings } from '../../../hooks/useSettings';
import type { Calculation } from '../../../models/Calculation';
import { buildFigure, getVariant, listViewTabs } from '../../calculators';
import { FigureCanvas } from '../FigureCanvas';
import { FrameCanvas } from '../FrameCanvas';
import { useSolids } from '../useSolids';
import { InteractiveViewport } from './InteractiveViewport';
import { SelectedPiece } from './SelectedPiece';

const HINTS = {
  figure: 'Pinch to zoom, then drag to move.',
  frame: 'Drag to rotate. Pinch to zoom.',
  cutListFrame: 'Drag to rotate. Tap a piece for its length.',
};

interface DrawingViewerProps {
  calculation: Calculation;
  initialViewId: string;
  initialKey: string | undefined;
}

export function DrawingViewer({ calculation, initialViewId, initialKey }: DrawingViewerProps) {
  const { request, cutList } = calculation;
  const { settings } = useSettings();
  const isLargeText = useIsLargeText();
  const [requestedViewId, setRequestedViewId] = useState(initialViewId);
  const [selectedKey, setSelectedKey] = useState(initialKey);

  const views = useMemo(() => listViewTabs(calculation), [calculation]);
  const viewId = (views.find(({ id }) => id === requestedViewId) ?? views[0] ?? FRAME_VIEW).id;
  const isFrame = viewId === FRAME_VIEW.id;
  const solids = useSolids(isFrame ? calculation : undefined);
  const figure = useMemo(
    () => (isFrame ? undefined : buildFigure(calculation, viewId, settings, selectedKey)),
    [isFrame, calculation, viewId, settings, selectedKey],
  );

  const { name } = getVariant(request).calculator;
  const selectedEntry = cutList.find(({ mark }) => mark === selectedKey);
  const frameHint = cutList.length > 0 ? HINTS.cutListFrame : HINTS.frame;
  const footer = (
    <BottomBar>
      <View style={styles.footer}>
        <View style={[styles.status, isLargeText && styles.largeStatus]}>
          {selectedEntry ? (
            <SelectedPiece request={request} entry={selectedEntry} />
          ) : (
            <AppText variant="secondary" color="textMuted" align="center" maxScale={1.3}>
              {isFrame ? frameHint : HINTS.figure}
            </AppText>
          )}
        </View>
        {views.length > 1 && (
          <SegmentedControl
            role="tab"
            label="View"
            options={views.map(({ id, label }) => ({ value: id, label }))}
            value={viewId}
            onChange={setRequestedViewId}
          />
        )}
      </View>
    </BottomBar>
  );

  return (
    <Screen isFullWidth footer={footer}>
      <BackHeader title={name} />
      <InteractiveViewport
        key={viewId}
        canRotate={isFrame}
        renderCanvas={({ camera, magnification }, isMoving) =>
          figure ? (
            <FigureCanvas figure={figure} magnification={magnification} />
          ) : (
            <FrameCanvas
              solids={solids}
              description={`${name}, framed in 3D`}
              selectedMark={selectedKey}
              onSelectMark={setSelectedKey}
              camera={camera}
              magnification={magnification}
              isMoving={isMoving}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: SPACING.md },
  // As tall as a selected piece, so that selecting one does not resize the drawing.
  status: { minHeight: 52, justifyContent: 'center' },
  largeStatus: { minHeight: 74 },
});
