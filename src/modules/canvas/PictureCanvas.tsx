import { Canvas, createPicture, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Size } from '../../models/FigureLayout';
import { toSpokenText } from '../units';
import { drawDotGrid } from './paint/drawDotGrid';

interface PictureCanvasProps extends Pick<ViewProps, 'onLayout'> {
  picture: SkPicture;
  size: Size;
  /** Without it, the canvas fills its parent. */
  height: number | undefined;
  description: string;
  /** Leaves out the canvas color and the dot grid. */
  isTransparent?: boolean;
  /** The picture is not yet the final one. */
  isBusy?: boolean;
}

/** Shows a recorded picture over the dot grid, as one image for screen readers. */
export function PictureCanvas({
  picture,
  size,
  height,
  description,
  isTransparent = false,
  isBusy = false,
  onLayout,
}: PictureCanvasProps) {
  const { colors } = useTheme();
  const dotGrid = useMemo(
    () => createPicture((canvas) => drawDotGrid(canvas, size, colors.textMuted)),
    [size, colors],
  );
  return (
    <View
      accessible
      role="img"
      aria-busy={isBusy}
      aria-label={toSpokenText(description)}
      onLayout={onLayout}
      style={[
        height === undefined ? styles.fill : { height },
        !isTransparent && { backgroundColor: colors.canvas },
      ]}
    >
      <Canvas style={styles.canvas}>
        {!isTransparent && <Picture picture={dotGrid} />}
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { flex: 1, pointerEvents: 'none' },
});
