import type { GlossaryTerm } from '../../../../models/GlossaryTerm';
import { traceDimension, traceSector } from '../paths';
import { BAY_PLAN, CORNER_PLAN, GABLE_SECTION, HIP_END, RAFTER_ELEVATION } from '../scenes';

/** The measurements that describe a roof. */
export const ROOF_TERMS: GlossaryTerm[] = [
  {
    id: 'run',
    name: 'Run',
    definition:
      'The level distance from the outside of the wall plate to the center of the ridge. With the same pitch on both sides, it is half the span.',
    drawing: {
      solids: RAFTER_ELEVATION,
      guides: 'M103 6V86',
      markedLines: traceDimension([26, 78], [103, 78]),
    },
  },
  {
    id: 'span',
    name: 'Span',
    definition:
      'The level distance across the building, from the outside of one wall plate to the outside of the other. It leaves out the overhangs.',
    drawing: { solids: GABLE_SECTION, markedLines: traceDimension([16, 78], [104, 78]) },
  },
  {
    id: 'rise',
    name: 'Rise',
    definition:
      'How far the slope climbs over its run, measured plumb. It is not the height of the ridge, which also counts the rafter’s height above the plate.',
    drawing: {
      solids: RAFTER_ELEVATION,
      guides: 'M116 62H26L103 23.5H116',
      markedLines: traceDimension([113, 62], [113, 23.5]),
    },
  },
  {
    id: 'pitch',
    name: 'Pitch',
    definition:
      'How steep a roof is. A 6/12 pitch climbs 6 for every 12 of run, which is 500/1000, or 26.57° from level.',
    inflections: ['pitches'],
    drawing: { solids: RAFTER_ELEVATION, markedSolids: 'M30 42V18H78Z' },
  },
  {
    id: 'overhang',
    name: 'Overhang',
    definition:
      'The level distance from the outside of the wall plate to the tail cut. The tail itself is longer, because it follows the slope.',
    inflections: ['overhangs'],
    drawing: {
      solids: RAFTER_ELEVATION,
      guides: 'M8 75V86',
      markedLines: traceDimension([8, 82], [26, 82]),
    },
  },
  {
    id: 'plan-angle',
    name: 'Plan angle',
    definition:
      'The angle between a wall and the hip, seen from straight above. It is 45° at a square corner with equal pitches. Otherwise each side has its own, and the two add up to the corner.',
    aliases: ['deck angle'],
    inflections: ['plan angles'],
    drawing: {
      lines: HIP_END.walls + HIP_END.hips + HIP_END.ridge,
      markedSolids: traceSector([12, 81], 32, 0, 45),
    },
  },
  {
    id: 'spacing',
    name: 'Spacing',
    definition:
      'The distance along the plate from the center of one rafter to the center of the next, often 16 or 24 inches, or 600 mm.',
    aliases: ['on center'],
    inflections: ['spacings'],
    drawing: { lines: CORNER_PLAN, markedLines: traceDimension([66, 66], [86, 66]) },
  },
  {
    id: 'common-difference',
    name: 'Common difference',
    definition:
      'How much shorter each jack is than the one before it, measured along the slope. It stays the same as long as the spacing does.',
    aliases: ['diminish', 'jack difference'],
    drawing: {
      lines: CORNER_PLAN,
      guides: 'M66 40H101M86 20H101',
      markedLines: traceDimension([96, 40], [96, 20]),
    },
  },
  {
    id: 'irregular-hip',
    name: 'Irregular hip',
    definition:
      'A hip between two different pitches. Seen from above it does not split the corner evenly, so each side has its own jack lengths, side cut and backing.',
    aliases: ['bastard hip'],
    inflections: ['irregular hips'],
    drawing: {
      lines: 'M114 9H12V81H114M32 45H114',
      guides: 'M12 9L48 45L12 81',
      markedLines: 'M12 9L32 45L12 81',
    },
  },
  {
    id: 'projection',
    name: 'Projection',
    definition:
      'How far a bay stands out from the house, measured level and square from the house wall to the outside of the bay’s front plate. It is the run of the bay roof.',
    drawing: {
      lines: BAY_PLAN,
      guides: 'M80 62H117',
      markedLines: traceDimension([112, 22], [112, 62]),
    },
  },
];
