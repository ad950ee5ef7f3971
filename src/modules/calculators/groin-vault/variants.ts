import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Solver } from '../../../models/Solver';
import { createGothicArch, createParabolicArch, createSegmentalArch } from '../../geometry';
import { annotateBarrelRib, annotateGothicRib, annotateParabolicRib } from './ribAnnotations';
import { buildVaultSolids } from './solids';
import { solveVault, type VaultInputs, type VaultSolution } from './solver';
import { createVaultViews, VAULT_TEMPLATES } from './views';

type GivenVaultInputs = Omit<VaultInputs, 'crossSpan'> & { crossSpan?: number };

/** `Given` and `Resolved` are the inputs that give the rib its shape. */
type VaultSolver<Given, Resolved = Given> = Solver<
  GivenVaultInputs & Given,
  VaultInputs & Resolved,
  VaultSolution
>;

function resolveCrossSpan<Given extends GivenVaultInputs>(given: Given): Given & VaultInputs {
  return { ...given, crossSpan: given.crossSpan ?? given.span };
}

export const barrel: VaultSolver<{ rise?: number }, { rise: number }> = {
  resolveInputs: (given) => ({ ...resolveCrossSpan(given), rise: given.rise ?? given.span / 2 }),
  validateInputs: ({ span, rise }) =>
    rise > span / 2 + LENGTH_TOLERANCE
      ? [{ inputKey: 'rise', code: 'riseOverHalfSpan', parameters: { maximum: span / 2 } }]
      : [],
  calculateSolution(inputs) {
    const rib = createSegmentalArch(inputs.span / 2, inputs.rise);
    return solveVault(inputs, rib, { arcRadius: rib.arcRadius });
  },
  views: createVaultViews(annotateBarrelRib),
  templates: VAULT_TEMPLATES,
  buildSolids: buildVaultSolids,
};

export const gothic: VaultSolver<{ arcRadius: number }> = {
  resolveInputs: resolveCrossSpan,
  validateInputs: ({ span, arcRadius }) =>
    arcRadius < span / 2 - LENGTH_TOLERANCE
      ? [{ inputKey: 'arcRadius', code: 'radiusUnderHalfSpan', parameters: { minimum: span / 2 } }]
      : [],
  calculateSolution(inputs) {
    const halfSpan = inputs.span / 2;
    const rib = createGothicArch(halfSpan, inputs.arcRadius);
    return solveVault(inputs, rib, { centerOffset: Math.max(0, inputs.arcRadius - halfSpan) });
  },
  views: createVaultViews<VaultInputs & { arcRadius: number }>(annotateGothicRib),
  templates: VAULT_TEMPLATES,
  buildSolids: buildVaultSolids,
};

export const parabolic: VaultSolver<{ rise: number }> = {
  resolveInputs: resolveCrossSpan,
  calculateSolution(inputs) {
    const rib = createParabolicArch(inputs.span / 2, inputs.rise);
    return solveVault(inputs, rib, { quarterHeight: rib.getHeight(inputs.span / 4) });
  },
  views: createVaultViews(annotateParabolicRib),
  templates: VAULT_TEMPLATES,
  buildSolids: buildVaultSolids,
};
