import type { GlossaryTerm } from '../../../../models/GlossaryTerm';
import { GABLE, GABLE_SECTION, HEEL, HIP_END, HIP_END_PLAN, RAFTER_ELEVATION } from '../scenes';

/** The pieces that a roof is built from. */
export const MEMBER_TERMS: GlossaryTerm[] = [
  {
    id: 'common-rafter',
    name: 'Common rafter',
    definition:
      'A full-length rafter, square to the wall, that goes from the plate to the ridge. The other rafters in the roof are figured from it.',
    inflections: ['common rafters', 'common', 'commons'],
    drawing: { solids: GABLE_SECTION, markedSolids: GABLE.leftRafter },
  },
  {
    id: 'hip',
    name: 'Hip rafter',
    definition:
      'The rafter under the outside corner where two slopes meet. It climbs as high as a common over a longer run, so its slope is flatter.',
    inflections: ['hip rafters', 'hip', 'hips'],
    drawing: { lines: HIP_END_PLAN, markedLines: HIP_END.hips },
  },
  {
    id: 'valley',
    name: 'Valley rafter',
    definition:
      'The rafter under the inside corner where two slopes meet. It takes the same angles as a hip between the same pitches, but its jacks come down to it from the ridge.',
    inflections: ['valley rafters', 'valley', 'valleys'],
    drawing: {
      lines:
        'M8 6H112V54H84V86H36V54H8ZM8 30H112M60 30V86M48 30V42H72V30M36 30V54H84V30M36 70H84M22 30V54M98 30V54',
      markedLines: 'M36 54L60 30L84 54',
    },
  },
  {
    id: 'jack',
    name: 'Jack rafter',
    definition:
      'A rafter that a hip or a valley cuts short. It has the slope of the commons beside it, with a side cut where it meets the hip or valley.',
    aliases: ['creeper'],
    inflections: ['jack rafters', 'jack', 'jacks'],
    drawing: { lines: HIP_END_PLAN, markedLines: HIP_END.jacks },
  },
  {
    id: 'tail-jack',
    name: 'Tail jack',
    definition:
      'A jack so near the corner that its short point misses the wall plate. It has no birdsmouth, and is measured from its long point to the tail cut.',
    inflections: ['tail jacks'],
    drawing: {
      lines: 'M46 4V56H112M20 82L98 4M60 82V42H20M82 82V20H20',
      guides: 'M20 4V82H112',
      markedLines: 'M38 82V64H20',
    },
  },
  {
    id: 'king-common',
    name: 'King common',
    definition:
      'The common in the middle of a hip end, in line with the ridge. The two hips bear on it and on the first pair of side commons.',
    inflections: ['king commons'],
    drawing: { lines: HIP_END_PLAN, markedLines: HIP_END.kingCommon },
  },
  {
    id: 'ridge',
    name: 'Ridge',
    definition:
      'The level board at the peak that the commons bear on. The run goes to its center, so each common is cut back by half its thickness, measured level.',
    inflections: ['ridge board'],
    drawing: {
      solids: 'M6 58L53 24V46L6 80M114 58L67 24V46L114 80',
      markedSolids: 'M53 24H67V58H53Z',
    },
  },
  {
    id: 'plate',
    name: 'Wall plate',
    definition:
      'The top of the wall, where the rafters sit. Runs are measured from its outside edge, and heights from its top face.',
    aliases: ['top plate'],
    inflections: ['wall plates', 'plate', 'plates'],
    drawing: { solids: HEEL.rafter + HEEL.stud, markedSolids: HEEL.plate },
  },
  {
    id: 'tail',
    name: 'Tail',
    definition:
      'The part of a rafter outside the wall. It is measured along the top edge from the heel line to the tail cut, and is not part of the cut length.',
    inflections: ['tails'],
    drawing: {
      solids: HEEL.rafter + HEEL.plate + HEEL.stud,
      markedSolids: 'M20 46L52 30V68L20 84Z',
    },
  },
  {
    id: 'fascia',
    name: 'Fascia',
    definition:
      'The board across the ends of the rafter tails. A plumb fascia hangs straight down, and a square fascia tilts with tails that are cut square.',
    drawing: { solids: RAFTER_ELEVATION, markedSolids: 'M3 61H8V80H3Z' },
  },
  {
    id: 'king-post',
    name: 'King post',
    definition:
      'The upright at the peak of a polygon or round roof that the hips or rafters bear on. Its width is measured across the flats.',
    aliases: ['center post'],
    drawing: {
      lines:
        'M43.4 5H76.6L100 28.4V61.6L76.6 85H43.4L20 61.6V28.4ZM43.4 5L55.8 34.8M76.6 5L64.2 34.8M100 28.4L70.2 40.8M100 61.6L70.2 49.2M76.6 85L64.2 55.2M43.4 85L55.8 55.2M20 61.6L49.8 49.2M20 28.4L49.8 40.8',
      markedSolids: 'M60 33.1L68.4 36.6L71.9 45L68.4 53.4L60 56.9L51.6 53.4L48.1 45L51.6 36.6Z',
    },
  },
  {
    id: 'ledger',
    name: 'Ledger',
    definition:
      'A board fixed to the house wall to carry the tops of a bay roof’s rafters. It lies wholly outside the wall, so the commons are cut back by its whole thickness.',
    drawing: {
      solids: 'M8 61L92 19V33L34 62H26V66L8 75ZM26 62H38V86H26ZM99 4H112V86H99Z',
      markedSolids: 'M92 19H99V39H92Z',
    },
  },
  {
    id: 'sleeper',
    name: 'Sleeper',
    definition:
      'A board laid flat on the main roof along a valley, in place of a valley rafter. The dormer’s jacks land on it with a beveled level cut.',
    aliases: ['layboard', 'valley board'],
    inflections: ['sleepers'],
    drawing: {
      lines: 'M6 6H114V78H6ZM60 20V86M49 38H71M38 54H82M26 70V86H94V70Z',
      markedSolids: 'M60 16L22 70H30L60 27L90 70H98Z',
    },
  },
  {
    id: 'purlin',
    name: 'Purlin',
    definition:
      'A level timber that crosses the slope between the main rafters or hips. Its sides are square to the roof, not plumb, so it meets a hip at a compound angle.',
    inflections: ['purlins'],
    drawing: {
      solids: 'M8 70L106 21V37L8 86Z',
      guides: 'M4 55.2L108 3.2',
      markedSolids: 'M30 59L40 54L34 42L24 47ZM76 36L86 31L80 19L70 24Z',
    },
  },
  {
    id: 'sheathing',
    name: 'Sheathing',
    definition:
      'The boards or sheets that cover the rafters. The sheathing angle lies on the roof surface, between the eave and the hip, and is 90° less the jack’s side cut.',
    drawing: {
      lines: 'M114 10H66L8 80H114M66 10V48M86 10V48M106 10V48M46 34V48',
      markedSolids: 'M8 80L34.5 48H86V80Z',
    },
  },
];
