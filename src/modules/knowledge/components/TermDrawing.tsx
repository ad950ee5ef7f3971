import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import type { GlossaryDrawing } from '../../../models/GlossaryTerm';

const GRID_WIDTH = 120;
const GRID_HEIGHT = 90;

interface TermDrawingProps {
  drawing: GlossaryDrawing;
  width: number;
  /** Of the lumber's outline, in points. */
  strokeWidth: number;
}

export function TermDrawing({ drawing, width, strokeWidth }: TermDrawingProps) {
  const { colors } = useTheme();
  const { solids, lines, guides, markedSolids, markedLines } = drawing;
  const stroke = (strokeWidth * GRID_WIDTH) / width;

  return (
    <Svg
      width={width}
      height={(width * GRID_HEIGHT) / GRID_WIDTH}
      viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}
      aria-hidden
    >
      <G fill="none" strokeWidth={stroke} strokeLinecap="round" strokeLinejoin="round">
        {solids !== undefined && (
          <Path d={solids} stroke={colors.timber} fill={colors.timber} fillOpacity={0.14} />
        )}
        {lines !== undefined && <Path d={lines} stroke={colors.timber} />}
        {guides !== undefined && (
          <Path
            d={guides}
            stroke={colors.textMuted}
            strokeWidth={stroke * 0.7}
            strokeDasharray={[stroke * 2.5, stroke * 3]}
          />
        )}
        {markedSolids !== undefined && (
          <Path
            d={markedSolids}
            stroke={colors.accent}
            strokeWidth={stroke * 1.5}
            fill={colors.accent}
            fillOpacity={0.55}
          />
        )}
        {markedLines !== undefined && (
          <Path d={markedLines} stroke={colors.accent} strokeWidth={stroke * 2.6} />
        )}
      </G>
    </Svg>
  );
}
