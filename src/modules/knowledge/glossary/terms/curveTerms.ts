import type { GlossaryTerm } from '../../../../models/GlossaryTerm';
import { traceDimension, traceDot, traceSector } from '../paths';
import { ELLIPSE } from '../scenes';

/** The words of arches, ellipses, vaults and towers. */
export const CURVE_TERMS: GlossaryTerm[] = [
  {
    id: 'ordinate',
    name: 'Ordinate',
    definition:
      'The height of a curve above its base line at one station. Mark each ordinate square to the base line, then bend a batten through the marks.',
    inflections: ['ordinates'],
    drawing: {
      lines: 'M10 74H110A50 56 0 0 0 10 74Z',
      guides: 'M20 74V40.4M40 74V22.7M60 74V18M100 74V40.4',
      markedLines: traceDimension([80, 74], [80, 22.7]),
    },
  },
  {
    id: 'chord',
    name: 'Chord',
    definition:
      'The straight line between two points on a curve. On a round plate, the chord spacing is what a straight tape reads from one rafter to the next.',
    inflections: ['chords'],
    drawing: {
      lines:
        'M20 45A40 40 0 0 1 100 45A40 40 0 0 1 20 45ZM20 45H100M40 10.4L80 79.6M80 10.4L40 79.6',
      markedLines: 'M80 10.4L100 45',
    },
  },
  {
    id: 'semi-axis',
    name: 'Semi-axis',
    definition:
      'Half the length or half the width of an ellipse, measured from its center to the curve. The two semi-axes are square to each other.',
    inflections: ['semi-axes'],
    drawing: { lines: ELLIPSE.outline, guides: ELLIPSE.axes, markedLines: 'M60 15V45H110' },
  },
  {
    id: 'focus',
    name: 'Focus',
    definition:
      'One of two points on the long axis of an ellipse. Drive a nail at each and tie a string as long as that axis between them: a pencil held tight in the string draws the curve.',
    inflections: ['foci'],
    drawing: {
      lines: ELLIPSE.outline,
      guides: 'M20 45L80 17.5L100 45Z',
      markedSolids: traceDot([20, 45]) + traceDot([100, 45]),
    },
  },
  {
    id: 'trammel',
    name: 'Trammel',
    definition:
      'A stick that draws an ellipse. Mark both semi-axes from its tip, keep one mark on each axis as you swing it, and the tip follows the curve.',
    drawing: {
      lines: ELLIPSE.outline,
      guides: ELLIPSE.axes,
      markedSolids: traceDot([60, 57]) + traceDot([76, 45]),
      markedLines: 'M52 63L100 27',
    },
  },
  {
    id: 'groin',
    name: 'Groin',
    definition:
      'The curved edge where two vaults cross, from corner to corner. It has the same heights as a rib, stretched out over the longer diagonal.',
    inflections: ['groins'],
    drawing: {
      lines: 'M14 86V56A46 46 0 0 1 106 56V86M40 70V56A20 20 0 0 1 80 56V70M14 86L40 70H80L106 86',
      guides: 'M60 10V36',
      markedLines:
        'M14 56C16 28 42 16 60 26C72 33 80 42 80 56M106 56C104 28 78 16 60 26C48 33 40 42 40 56',
    },
  },
  {
    id: 'rib',
    name: 'Rib',
    definition:
      'A curved member, sawn or built up to shape, that does a rafter’s job in a vault or a curved dormer.',
    inflections: ['ribs'],
    drawing: {
      lines: 'M34 66A38 38 0 0 1 110 66M84 82L110 66M46 44L72 28M22 74A38 38 0 0 1 98 74',
      markedSolids: 'M8 82A38 38 0 0 1 84 82H76A30 30 0 0 0 16 82Z',
    },
  },
  {
    id: 'slant-length',
    name: 'Slant length',
    definition:
      'The distance up the surface of a cone, from the plate to the peak. It is the line length of every rafter on a round tower.',
    drawing: {
      lines: 'M60 10L22 70A38 11 0 0 0 98 70Z',
      guides: 'M60 10V70H98',
      markedLines: traceDimension([67, 5.6], [105, 65.6]),
    },
  },
  {
    id: 'flat-pattern',
    name: 'Flat pattern',
    definition:
      'A curved roof surface unrolled so that it can be marked on a flat sheet. A cone unrolls to part of a circle whose radius is the slant length.',
    drawing: {
      lines: 'M19 24L5 62A14 5 0 0 0 33 62Z',
      markedSolids: traceSector([79, 24], 41, 208, 332),
    },
  },
];
