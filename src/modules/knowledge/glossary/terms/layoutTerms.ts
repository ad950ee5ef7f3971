import type { GlossaryTerm } from '../../../../models/GlossaryTerm';
import { traceDimension, traceDot } from '../paths';
import { HEEL_ELEVATION, JACK_AT_HIP, RAFTER_ELEVATION } from '../scenes';

/** The lengths and marks on a rafter. */
export const LAYOUT_TERMS: GlossaryTerm[] = [
  {
    id: 'line-length',
    name: 'Line length',
    definition:
      'A rafter’s length along the slope, from the outside of the plate to the center of what it meets. Nothing is taken off for the ridge or hip, so it is not the length to cut.',
    inflections: ['line lengths'],
    drawing: {
      solids: RAFTER_ELEVATION,
      guides: 'M26 62H103V4',
      markedLines: traceDimension([26, 62], [103, 23.5]),
    },
  },
  {
    id: 'cut-length',
    name: 'Cut length',
    definition:
      'The length to mark on the top edge, from the long point of the top cut to the heel line. Every deduction is already made. The tail is added beyond it.',
    inflections: ['cut lengths'],
    drawing: {
      solids: RAFTER_ELEVATION,
      guides: 'M26 62V52L22.4 44.8M100 15L96.4 7.8',
      markedLines: traceDimension([22.4, 44.8], [96.4, 7.8]),
    },
  },
  {
    id: 'birdsmouth',
    name: 'Birdsmouth',
    definition:
      'The notch where a rafter sits on the wall. It is two cuts: a level seat on top of the plate and a plumb heel against its outside.',
    aliases: ['bird’s mouth'],
    inflections: ['birdsmouths'],
    drawing: { solids: HEEL_ELEVATION, markedLines: 'M52 68V56H76' },
  },
  {
    id: 'seat',
    name: 'Seat cut',
    definition:
      'The level cut of the birdsmouth, which bears on the plate. A longer seat takes a deeper notch and leaves less rafter above the plate.',
    inflections: ['seat', 'seats'],
    drawing: { solids: HEEL_ELEVATION, markedLines: 'M52 56H76' },
  },
  {
    id: 'heel-line',
    name: 'Heel line',
    definition:
      'The plumb line on a rafter directly over the outside of the wall plate. The cut length ends at it, the tail starts from it, and the birdsmouth is laid out on it.',
    inflections: ['heel plumb line', 'heel'],
    drawing: { solids: HEEL_ELEVATION, markedLines: 'M52 30V68' },
  },
  {
    id: 'height-above-plate',
    name: 'Height above plate',
    definition:
      'The wood left over the birdsmouth, measured along the heel line from the top edge down to the seat. Rafters in one slope must all match, or the roof will not lie flat.',
    aliases: ['HAP', 'heel stand'],
    inflections: ['height above the plate'],
    drawing: { solids: HEEL_ELEVATION, markedLines: traceDimension([52, 30], [52, 56]) },
  },
  {
    id: 'long-point',
    name: 'Long point',
    definition:
      'The tip of an angled cut, where the piece is longest. Hook the tape here to measure a cut length.',
    inflections: ['long points'],
    drawing: { solids: JACK_AT_HIP, markedSolids: traceDot([78, 38]) },
  },
  {
    id: 'short-point',
    name: 'Short point',
    definition:
      'The other corner of an angled cut, on the face where the piece is shortest. Measuring to it checks that the bevel leans the right way.',
    inflections: ['short points'],
    drawing: { solids: JACK_AT_HIP, markedSolids: traceDot([56, 60]) },
  },
  {
    id: 'framing-square',
    name: 'Framing square',
    definition:
      'A steel square that lays out an angle from two numbers. For a 6/12 common, hold 6 and 12 on the same edge of the board: the 6 side marks plumb, and the 12 side level.',
    aliases: ['steel square'],
    drawing: {
      solids: 'M4 44H116V72H4Z',
      markedSolids: 'M14 36L92 75L110 39L103.7 35.9L88.9 65.6L17.1 29.7Z',
    },
  },
];
