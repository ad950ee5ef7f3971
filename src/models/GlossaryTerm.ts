/** SVG path data on a 120 × 90 grid, in painting order. */
export interface GlossaryDrawing {
  /** Filled outlines of lumber. */
  solids?: string;
  /** Members drawn as single lines, as in a plan. */
  lines?: string;
  /** Dashed construction lines. */
  guides?: string;
  /** The thing that the term names, as a filled shape in the accent color. */
  markedSolids?: string;
  /** The thing that the term names, as a line in the accent color. */
  markedLines?: string;
}

export interface GlossaryTerm {
  id: string;
  name: string;
  definition: string;
  /** Other trade names. The sheet lists them and search finds them. */
  aliases?: string[];
  /** Lowercase forms that link to the term in a sentence, besides its name and aliases. */
  inflections?: string[];
  drawing: GlossaryDrawing;
}
