/** Where the tape hooks for each kind of layout run, and which side of the mark the rafter goes on. */
export const LAYOUT_NOTES = {
  plate:
    'Facing the wall from outside, hook the tape on its left corner. Each rafter goes on the far side of its mark.',
  sidePlates:
    'Hook the tape on the corner at the left end of the plan, for both walls, so that the rafters line up in pairs. Each goes on the far side of its mark.',
  corner:
    'Hook the tape on the same corner. This rafter hangs past it, so it goes on the near side of its mark.',
  ridge:
    'Hook the tape on the end at the left of the plan, and square each mark across. The rafters go on the far side of it.',
  roundPlate:
    'Tack the tape at the center of any one rafter and wrap it around the outside of the plate. Each mark is a rafter’s center.',
  baySide:
    'Hook the tape on the front corner and pull toward the house. Each rafter goes on the far side of its mark.',
  ledger:
    'Facing the house, hook the tape on the ledger’s left long point. Each rafter goes on the far side of its mark.',
  hip: 'Hook the tape on the long point of the top cut and pull down the top edge. Each mark is a jack’s long point, and the jack goes below it.',
  dormerFace:
    'Hook the tape on the end at the dormer’s face. Each rafter goes on the far side of its mark.',
  mainRoof:
    'These jacks are cut off at the eave, short of the sleeper’s edge. Measure up the main roof from the dormer’s face. Each goes on the far side of its mark.',
  valley:
    'Hook the tape on the long point of the top cut and pull down the edge. Each mark is a jack’s short point, and the jack goes below it.',
} as const;
