import type { InputError, Solution } from './Calculation';
import type { Drawing } from './Drawing';
import type { Solid } from './Geometry';
import type { LayoutRun } from './Member';
import type { UnitSystem } from './Settings';

export interface DrawingView<Inputs = object, Solved = Solution> {
  id: string;
  label: string;
  /** Says what the drawing shows, for screen readers. Placeholders as in a formula note. */
  description: string;
  /** The view only explains the form's inputs, and has no tab among the results. */
  isGuideOnly?: boolean;
  /** Most views ignore `selectedKey`. An angle calculator draws a different stick for each angle. */
  buildDrawing(inputs: Inputs, solution: Solved, selectedKey: string | undefined): Drawing;
}

/**
 * The code of one calculator variant. `Given` is what the user typed plus the definition's
 * defaults, each within its own limits. `Inputs` adds what follows from those.
 */
export interface Solver<Given = object, Inputs = Given, Solved extends Solution = Solution> {
  /**
   * Adds every alternative (`run` and `span`) and every default that follows another input. The
   * form also calls it while incomplete: a missing required input is then NaN, and it must not throw.
   */
  resolveInputs?(given: Given, unitSystem: UnitSystem): Inputs;
  /** Refuses inputs that are impossible together. It runs on each key press, so it builds no frame. */
  validateInputs?(inputs: Inputs): InputError[];
  calculateSolution(inputs: Inputs, unitSystem: UnitSystem): Solved;
  /** The first is shown by default and printed on the cut sheet. */
  views: DrawingView<Inputs, Solved>[];
  /** Curves that can be printed at full size. */
  templates?: DrawingView<Inputs, Solved>[];
  /** A generator lets the 3-D view spread a large frame over several tasks. */
  buildSolids?(inputs: Inputs, solution: Solved): Iterable<Solid>;
  buildLayoutRuns?(inputs: Inputs, solution: Solved): LayoutRun[];
}
