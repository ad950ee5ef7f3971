/** The words on the drawings of a cut-in dormer. */
export const DORMER_CAPTIONS = {
  mainRoof: 'Main roof',
  dormer: 'Dormer',
  valley: 'Valley',
  sleeper: 'Sleeper',
  sawOnSleeper: 'Saw on sleeper’s face',
} as const;
