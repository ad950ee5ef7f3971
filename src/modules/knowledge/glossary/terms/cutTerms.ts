import type { GlossaryTerm } from '../../../../models/GlossaryTerm';
import { traceDimension, traceSector } from '../paths';
import { JACK_AT_HIP } from '../scenes';

/** The angles that are marked and sawn, and the ways to fit a hip into the roof planes. */
export const CUT_TERMS: GlossaryTerm[] = [
  {
    id: 'plumb-cut',
    name: 'Plumb cut',
    definition:
      'A cut that is straight up and down once the rafter is in place. Its angle, read from square on the rafter’s face, is the same as the rafter’s slope.',
    inflections: ['plumb cuts', 'plumb angle', 'plumb line'],
    drawing: {
      solids: 'M14 48L92 9V49L14 88',
      guides: 'M92 9L108 41L92 49',
      markedSolids: traceSector([92, 9], 26, 270, 296.6),
      markedLines: 'M92 9V49',
    },
  },
  {
    id: 'level-cut',
    name: 'Level cut',
    definition:
      'A cut that lies flat once the rafter is in place, as a seat does. It is square to the plumb cut, so its angle is 90° less the plumb angle.',
    inflections: ['level cuts', 'level angle', 'level line'],
    drawing: {
      solids: 'M114 15L12 66H76L114 47',
      guides: 'M12 66L22 86L76 66',
      markedLines: 'M12 66H76',
    },
  },
  {
    id: 'side-cut',
    name: 'Side cut',
    definition:
      'The line across a rafter’s top edge where it meets a hip, valley or ridge at an angle, measured from the rafter’s length. It lies on the slope, so it is not the angle to set on the saw. The sawn face is the cheek.',
    aliases: ['cheek cut'],
    inflections: ['side cuts', 'cheek cuts', 'cheek'],
    drawing: {
      solids: JACK_AT_HIP,
      markedSolids: traceSector([78, 38], 20, 180, 225),
      markedLines: 'M78 38L56 60',
    },
  },
  {
    id: 'saw-bevel',
    name: 'Saw bevel',
    definition:
      'How far the blade tilts from square as you cut along the plumb line. A jack on a square, equal-pitch hip takes 45° at any pitch, while its side cut changes with the pitch.',
    aliases: ['blade tilt', 'blade bevel'],
    inflections: ['saw bevels'],
    drawing: {
      solids: 'M6 50H70L54 70H6M26 46H104V50H26ZM91.8 22.8L80.6 36.8L58 18.7L69.2 4.7Z',
      lines: 'M36 46C36 30 44 20 58 18.7M44 46C44 35 51 27 65 24.3',
      guides: 'M70 50V88',
      markedSolids: traceSector([70, 50], 30, 231.3, 270),
      markedLines: 'M98 15L44 82.5',
    },
  },
  {
    id: 'miter',
    name: 'Miter',
    definition:
      'A joint where two pieces share a corner, each cut to half its angle. At the peak of a polygon roof, the hips’ miter in plan is 180° divided by the number of sides.',
    aliases: ['mitre'],
    inflections: ['miters', 'mitered'],
    drawing: { solids: 'M22 86V12H112V36H46V86Z', markedLines: 'M22 12L46 36' },
  },
  {
    id: 'backing',
    name: 'Backing',
    definition:
      'Beveling a hip’s top edge so that each half lies in its own roof plane. The angle is read down from square across the top. A backed hip needs no drop.',
    inflections: ['backing angle', 'backed', 'unbacked'],
    drawing: {
      solids: 'M38 86V30L60 18L82 30V86Z',
      guides: 'M6 47.5L60 18L114 47.5',
      markedSolids: 'M38 18H60L38 30ZM82 18H60L82 30Z',
    },
  },
  {
    id: 'drop',
    name: 'Hip drop',
    definition:
      'How far a square-edged hip is lowered, measured plumb, so that its top corners lie in the roof planes. You take it off the hip’s height above the plate, in place of backing.',
    inflections: ['drop', 'dropped'],
    drawing: {
      solids: 'M36 86V32H84V86Z',
      guides: 'M6 54.5L60 14L114 54.5M60 14H103M84 32H103',
      markedLines: traceDimension([98, 14], [98, 32]),
    },
  },
  {
    id: 'shift',
    name: 'Hip shift',
    definition:
      'How far an irregular hip moves sideways off the hip line, toward the shallower roof, so that both top corners take the same drop.',
    inflections: ['shift'],
    drawing: {
      solids: 'M32 86V34H92V86Z',
      guides: 'M14 66L44 12.7L116 44.7M44 6V88M62 34V88',
      markedLines: traceDimension([44, 60], [62, 60]),
    },
  },
  {
    id: 'housing',
    name: 'Housing',
    definition:
      'A shallow recess in one timber that takes the whole end of another, as a hip takes a purlin. Its lines are marked on the faces of the timber that is cut.',
    inflections: ['housings', 'housed'],
    drawing: {
      solids: 'M6 54H46V66H74V54H114V84H6ZM46 4V42H74V4',
      guides: 'M46 42V54M74 42V54',
      markedLines: 'M46 54V66H74V54',
    },
  },
];
