import { createPicture } from '@shopify/react-native-skia';
import { useContext, useMemo } from 'react';

import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';
import type { Figure } from '../../models/Drawing';
import type { Magnification } from '../../models/FrameView';
import { layoutFigure, NO_MAGNIFICATION } from '../drawing';
import { drawLayout } from './paint/drawLayout';
import { PictureCanvas } from './PictureCanvas';
import { TypefaceContext } from './TypefaceProvider';
import { useMeasuredSize } from './useMeasuredSize';

const DEFAULT_MAX_FONT_SCALE = 1.6;

interface FigureCanvasProps {
  figure: Figure;
  /** Without it, the canvas fills its parent. */
  height?: number;
  magnification?: Magnification;
  maxFontScale?: number;
}

export function FigureCanvas({
  figure,
  height,
  magnification = NO_MAGNIFICATION,
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
}: FigureCanvasProps) {
  const { colors } = useTheme();
  const fontScale = Math.min(useFontScale(), maxFontScale);
  const typeface = useContext(TypefaceContext);
  const { size, onLayout } = useMeasuredSize();
  const { zoom, pan } = magnification;

  // Zooming lays the figure out on a larger sheet, so lines and text keep their size.
  const layout = useMemo(
    () => layoutFigure(figure, { width: size.width * zoom, height: size.height * zoom, fontScale }),
    [figure, size, zoom, fontScale],
  );
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        canvas.translate(
          (size.width - layout.width) / 2 + pan.x,
          (size.height - layout.height) / 2 + pan.y,
        );
        drawLayout(canvas, layout, colors, typeface);
      }),
    [layout, size, pan, colors, typeface],
  );

  return (
    <PictureCanvas
      picture={picture}
      size={size}
      height={height}
      description={figure.description}
      onLayout={onLayout}
    />
  );
}
