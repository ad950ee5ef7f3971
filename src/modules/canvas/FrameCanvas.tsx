import { createPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../hooks/useTheme';
import type { Camera, Magnification } from '../../models/FrameView';
import type { Solid } from '../../models/Geometry';
import {
  createProjector,
  DEFAULT_CAMERA,
  findMarkAt,
  isFiniteSolid,
  measureFixedFrame,
  measureRotatingFrame,
  NO_MAGNIFICATION,
  projectFaces,
} from '../drawing';
import { createFacePaints, drawCenterLines, drawFaces } from './paint/drawFrame';
import { PictureCanvas } from './PictureCanvas';
import { useMeasuredSize } from './useMeasuredSize';
import { usePartitionTree } from './usePartitionTree';

/**
 * A frame of more solids is drawn as center lines while it moves, and until its painting order is
 * built. A smaller one has that order within a few frames, and center lines would only flash.
 */
const MAX_SMALL_FRAME_SOLID_COUNT = 400;
const MAX_TAP_DISTANCE = 10;

interface FrameCanvasProps {
  /** Memoize it: a new array builds the drawing order again. */
  solids: Solid[];
  description: string;
  selectedMark?: string | undefined;
  /** Called with undefined when a tap hits no member. */
  onSelectMark?: (mark: string | undefined) => void;
  /** Without it, the canvas fills its parent. */
  height?: number;
  /** Without it, the frame is fitted tightly for the default camera. */
  camera?: Camera;
  magnification?: Magnification;
  isMoving?: boolean;
  /** Draws the frame alone, as an illustration on the screen's background. */
  isTransparent?: boolean;
}

export function FrameCanvas({
  solids,
  description,
  selectedMark,
  onSelectMark,
  height,
  camera,
  magnification = NO_MAGNIFICATION,
  isMoving = false,
  isTransparent = false,
}: FrameCanvasProps) {
  const { colors } = useTheme();
  const { size, onLayout } = useMeasuredSize();
  const finiteSolids = useMemo(() => solids.filter(isFiniteSolid), [solids]);
  const canRotate = camera !== undefined;
  const extent = useMemo(
    () =>
      canRotate
        ? measureRotatingFrame(finiteSolids)
        : measureFixedFrame(finiteSolids, DEFAULT_CAMERA),
    [canRotate, finiteSolids],
  );
  const tree = usePartitionTree(finiteSolids);
  const hasSelection = useMemo(
    () => selectedMark !== undefined && solids.some(({ mark }) => mark === selectedMark),
    [solids, selectedMark],
  );
  const paints = useMemo(() => createFacePaints(colors, hasSelection), [colors, hasSelection]);

  const projector = useMemo(
    () => createProjector(extent, size, camera ?? DEFAULT_CAMERA, magnification),
    [extent, size, camera, magnification],
  );
  const hasCenterLines = solids.length > MAX_SMALL_FRAME_SOLID_COUNT && (isMoving || !tree);
  const isMeasured = size.width > 0;
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        if (!isMeasured) return;
        if (hasCenterLines) drawCenterLines(canvas, finiteSolids, projector, colors, selectedMark);
        else if (tree) drawFaces(canvas, tree, projector, paints, selectedMark);
      }),
    [isMeasured, tree, hasCenterLines, projector, paints, selectedMark, finiteSolids, colors],
  );

  const tap = Gesture.Tap()
    .withTestId('frame-tap')
    .runOnJS(true)
    .enabled(onSelectMark !== undefined)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((point, isTap) => {
      if (isTap && tree) onSelectMark?.(findMarkAt(projectFaces(tree, projector), point));
    });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={height === undefined && styles.fill}>
        <PictureCanvas
          picture={picture}
          size={size}
          height={height}
          description={description}
          isTransparent={isTransparent}
          isBusy={!tree || solids.length === 0}
          onLayout={onLayout}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
