import type { Figure } from '../../models/Drawing';
import type { CutListEntry } from '../../models/Member';
import type { DisplaySettings } from '../../models/Settings';
import { drawPiece } from '../drawing';
import { formatAngle, formatLength, toSpokenText } from '../units';
import { describePiece } from './wording/describePiece';

/** The face and top edge of one piece, for its cut card. */
export function buildPieceFigure(entry: CutListEntry, settings: DisplaySettings): Figure {
  const { name, mark, basis, lengthText } = describePiece(entry, settings);
  const [cheek] = entry.head.cheeks;
  return {
    drawing: drawPiece(entry),
    labels: {
      cutLength: lengthText,
      overallLength: formatLength(entry.overallLength, settings),
      seatLength: `Seat ${formatLength(entry.birdsmouth?.seatLength ?? 0, settings)}`,
      miterAngle: formatAngle(cheek?.miterAngle ?? 0, settings.angleFormat),
      sideCutAngle: entry.head.cheeks
        .filter(({ shortFace }) => shortFace)
        .map(({ sideCutAngle }) => formatAngle(sideCutAngle, settings.angleFormat))
        .filter((text, index, texts) => texts.indexOf(text) === index)
        .join(' and '),
    },
    description: `${name} ${mark}, face and top edge. ${basis}, ${toSpokenText(lengthText)}.`,
  };
}
