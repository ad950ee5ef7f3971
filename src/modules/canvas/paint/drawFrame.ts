import { PointMode, type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import type { DrawingPalette } from '../../../models/FigureLayout';
import type { Solid } from '../../../models/Geometry';
import {
  createShadeColors,
  getMemberTone,
  type MemberTone,
  type PartitionNode,
  projectCenterLines,
  type Projector,
  SEAM_WIDTH,
  visitProjectedFaces,
} from '../../drawing';
import { createFillPaint, createStrokePaint } from './paints';

/** The paints of each shade of each tone. */
export type FacePaints = Record<MemberTone, SkPaint[][]>;

export function createFacePaints(palette: DrawingPalette, hasSelection: boolean): FacePaints {
  const { timber, selected, context } = createShadeColors(palette, hasSelection);
  const createPaints = (color: string) => [
    createFillPaint(color),
    createStrokePaint(color, SEAM_WIDTH),
  ];
  return {
    timber: timber.map(createPaints),
    selected: selected.map(createPaints),
    context: context.map(createPaints),
  };
}

export function drawFaces(
  canvas: SkCanvas,
  tree: PartitionNode,
  projector: Projector,
  facePaints: FacePaints,
  selectedMark: string | undefined,
): void {
  const pathFactory = Skia.Path;
  visitProjectedFaces(tree, projector, ({ points, mark, shade }) => {
    const path = pathFactory.Polygon(points, true);
    const paints = facePaints[getMemberTone(mark, selectedMark)][shade] ?? [];
    for (const paint of paints) canvas.drawPath(path, paint);
    path.dispose();
  });
}

export function drawCenterLines(
  canvas: SkCanvas,
  solids: Solid[],
  projector: Projector,
  palette: DrawingPalette,
  selectedMark: string | undefined,
): void {
  const drawTone = (tone: MemberTone, paint: SkPaint) => {
    const toneSolids = solids.filter(({ mark }) => getMemberTone(mark, selectedMark) === tone);
    const points = projectCenterLines(toneSolids, projector);
    if (points.length > 0) canvas.drawPoints(PointMode.Lines, points, paint);
  };
  drawTone('context', createStrokePaint(palette.textMuted, 1, 0.5));
  drawTone('timber', createStrokePaint(palette.timber, 0.8, 0.7));
  drawTone('selected', createStrokePaint(palette.accent, 1.6));
}
