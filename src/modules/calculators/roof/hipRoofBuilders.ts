import { buildFrameSolids, type HipRoof, listHipRoofLayoutRuns } from '../../framing';

/** The parts of a `Solver` that read only the framed roof, which both hip roofs share. */
export const HIP_ROOF_BUILDERS = {
  buildSolids: (_inputs: object, roof: HipRoof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs: object, roof: HipRoof) => listHipRoofLayoutRuns(roof),
};
