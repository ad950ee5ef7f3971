import type { DrawingPalette, Size } from '../../src/models/FigureLayout';
import type { Camera } from '../../src/models/FrameView';
import type { Solid } from '../../src/models/Geometry';
import {
  buildPartitionTree,
  createProjector,
  createShadeColors,
  formatPathData,
  getMemberTone,
  measureFixedFrame,
  projectFaces,
  SEAM_WIDTH,
} from '../../src/modules/drawing';

interface FrameSvgOptions {
  size: Size;
  camera: Camera;
  palette: DrawingPalette;
  selectedMark: string | undefined;
}

/** The picture that `FrameCanvas` draws, as SVG. */
export function renderFrameSvg(solids: Solid[], options: FrameSvgOptions): string {
  const { size, camera, palette, selectedMark } = options;
  const projector = createProjector(measureFixedFrame(solids, camera), size, camera);
  const colors = createShadeColors(palette, selectedMark !== undefined);
  const paths = projectFaces(buildPartitionTree(solids), projector).map((face) => {
    const color = colors[getMemberTone(face.mark, selectedMark)][face.shade] ?? '';
    const data = formatPathData([{ points: face.points, isClosed: true }]);
    return `<path d="${data}" fill="${color}" stroke="${color}"/>`;
  });
  return `<svg width="${size.width}" height="${size.height}" stroke-width="${SEAM_WIDTH}" stroke-linejoin="round">${paths.join('')}</svg>`;
}
