/** The words on the drawings that show an angle on its stick. */
export const STICK_CAPTIONS = {
  square: 'Square',
  length: 'Length',
  edge: 'From this edge',
  eaveEdge: 'Eave edge',
  level: 'Level',
  blade: 'Blade',
  foot: 'Foot',
  peak: 'Peak',
  sheetFace: 'Face of the sheet',
  purlinSide: 'Side of the purlin',
  commonSide: 'Side of the common',
  eaveFace: 'Face along the eave',
  mainSide: 'Main side',
  adjacentSide: 'Adjacent side',
  frontSide: 'Toward the front',
  baySide: 'Toward the side',
  mainWall: 'Main',
  adjacentWall: 'Adjacent',
  frontWall: 'Front wall',
  houseWall: 'House',
  awayFromHouse: 'Away from the house',
} as const;

/** The words on the plan of a hip roof. */
export const HIP_PLAN_CAPTIONS = {
  anyLength: 'Any length',
} as const;

/** Captions that name a face of a member such as "hip" or "jack". */
export const FACE_CAPTIONS = {
  side: (member: string) => `Side of the ${member}`,
  topEdge: (member: string) => `Top of the ${member}`,
  squareEnd: (member: string) => `Square end of the ${member}`,
  plumbEnd: (member: string) => `Plumb end of the ${member}`,
  sawOnSide: (member: string) => `Saw on ${member}’s side`,
  sawOnTop: (member: string) => `Saw on ${member}’s top`,
} as const;
