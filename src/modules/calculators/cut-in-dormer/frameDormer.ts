import type { Notice } from '../../../models/Calculation';
import type { Frame } from '../../../models/Frame';
import type { Member, Stock } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import {
  buildFrame,
  calculateSupportDepth,
  findCutLength,
  getBearingPlane,
  listDepthNotices,
  placePlate,
  placeRidge,
} from '../../framing';
import { flipPlane, intersectPlanes } from '../../geometry';
import {
  calculateBevelWidth,
  calculateDihedralAngle,
  calculateMinimumSupportDepth,
  type DormerInputs,
  type JackSupport,
} from './inputs';
import {
  classifyTail,
  countPairs,
  getFarFace,
  listCommonMarks,
  placeCommon,
  placeValleyJack,
} from './rafters';
import { createSite, type DormerSide, type DormerSite } from './site';
import { placeDeck, placeFillers, placeOpening, placeSleeper, placeValley } from './supports';

export interface DormerFrame extends Frame {
  site: DormerSite;
  plates: Stock[];
  commonCutLength: number | undefined;
}

/** The dormer's plates run from its face to the last pair of commons. */
function placeDormerPlates(
  support: JackSupport,
  inputs: DormerInputs,
  site: DormerSite,
  length: number,
): Stock[] {
  if (length === 0) return [];
  return [site.right, site.left].map(({ sign, roofPlane, valleyFoot: { x } }) => {
    const [from, to] = sign > 0 ? [0, length] : [length, 0];
    const plate = placePlate(
      { ...roofPlane, from: { x, y: from }, to: { x, y: to } },
      inputs.plateWidth,
    );
    return support === 'sleeper' ? { ...plate, edgeCuts: [flipPlane(site.main.surface)] } : plate;
  });
}

function placeMainRoof(
  support: JackSupport,
  inputs: DormerInputs,
  site: DormerSite,
  supports: Stock[],
): Stock[] {
  if (support === 'valley') return placeOpening(inputs, site);
  return [
    placeDeck(inputs, site),
    ...placeFillers(supports, calculateMinimumSupportDepth(support, inputs)),
  ];
}

function listCutListNotices(
  support: JackSupport,
  inputs: DormerInputs,
  hasCutTails: boolean,
): Notice[] {
  const { rafterDepth, dormerPitch, hipDepth, ridgeDepth } = inputs;
  const parameters = { bevel: 90 - calculateDihedralAngle(inputs) };
  const infoCodes = [`${support}Scope`, ...(hasCutTails ? ['tailsMeetRoof'] : [])];
  const minimumRidgeDepth =
    inputs.ridgeThickness > 0 ? calculateSupportDepth(rafterDepth, dormerPitch) : 0;
  return [
    ...infoCodes.map((code): Notice => ({ code, parameters, level: 'info', scope: 'cutList' })),
    ...listDepthNotices(support, hipDepth, calculateMinimumSupportDepth(support, inputs)),
    ...listDepthNotices('ridge', ridgeDepth, minimumRidgeDepth),
  ];
}

export function frameDormer(
  support: JackSupport,
  inputs: DormerInputs,
  unitSystem: UnitSystem,
): DormerFrame {
  const { dormerWidth, rafterThickness, ridgeThickness } = inputs;
  const site = createSite(inputs);
  const { right, left } = site;
  const isValley = support === 'valley';
  const ridgeSize = { thickness: ridgeThickness, depth: inputs.ridgeDepth };
  const ridgeStock = placeRidge(right.roofPlane, {
    ...ridgeSize,
    run: dormerWidth / 2,
    start: 0,
    end: site.peak.y,
  });
  const getRidgeFace = (side: DormerSide) => getBearingPlane(ridgeStock, side.ridgeFace);

  // Commons stop at the valley's face, or where a plate would sink into a main roof that is left whole.
  const valleyFace = getBearingPlane(
    placeValley(inputs, site, right, getRidgeFace(right)),
    right.supportFace,
  );
  const valleyReach = intersectPlanes(right.roofPlane.surface, right.roofPlane.wall, valleyFace).y;
  const commonCount = countPairs(inputs, isValley ? valleyReach : site.plateReach);
  const plateLength = commonCount > 0 ? getFarFace(inputs, commonCount - 1) : 0;

  const placeSupport = (side: DormerSide) =>
    isValley
      ? placeValley(inputs, site, side, getRidgeFace(side))
      : placeSleeper(inputs, site, side, Math.max(plateLength, site.plateReach - rafterThickness));
  const sides = [right, left].map((side) => {
    const member = placeSupport(side);
    const { wall, eave } = side.roofPlane;
    const supportFace = getBearingPlane(member, side.supportFace);
    const outerLimit = isValley ? flipPlane(wall) : eave;
    return { side, member, faces: { ridgeFace: getRidgeFace(side), supportFace, outerLimit } };
  });

  const supports = sides.map(({ member }) => member);

  // The last jack is at least one thickness long, because a shorter scrap cannot be nailed.
  const supportFace = getBearingPlane(placeSupport(right), right.supportFace);
  const ridgeFace = getRidgeFace(right);
  const shortPointLimit = { ...ridgeFace, offset: ridgeFace.offset - rafterThickness };
  const jackReach = intersectPlanes(right.roofPlane.surface, shortPointLimit, supportFace).y;
  const jackCount = Math.max(0, countPairs(inputs, jackReach) - commonCount);

  const ridge: Member = {
    ...ridgeStock,
    head: isValley ? ridgeStock.head : [supportFace],
    mark: 'R',
    kind: 'ridge',
    label: 'Ridge',
    lineLength: site.peak.y,
  };
  const ridges = ridgeThickness > 0 ? [ridge] : [];

  const placeMembers = () => {
    const tailCuts = Array.from({ length: commonCount }, (_, index) =>
      classifyTail(inputs, site, index),
    );
    const commons = listCommonMarks(tailCuts).flatMap((mark, index) =>
      sides.map(({ side, faces }) =>
        placeCommon(inputs, site, side, {
          ...faces,
          index,
          mark,
          tailCut: classifyTail(inputs, site, index),
        }),
      ),
    );
    const jacks = Array.from({ length: jackCount }, (_, step) =>
      sides.map(({ side, faces }) =>
        placeValleyJack(inputs, site, side, {
          ...faces,
          index: commonCount + step,
          mark: `J${step + 1}`,
        }),
      ),
    );
    return [...commons, ...supports, ...jacks.flat(), ...ridges];
  };

  const plates = placeDormerPlates(support, inputs, site, plateLength);
  const hasCutTails = commonCount > 0 && classifyTail(inputs, site, commonCount - 1) !== 'whole';
  const frame = buildFrame({
    roofPlanes: [right.roofPlane, left.roofPlane],
    lumber: inputs,
    unitSystem,
    memberCount: 2 * (commonCount + jackCount + 1) + ridges.length,
    placeMembers,
    context: [...plates, ...placeMainRoof(support, inputs, site, supports)],
    hasRoomForStock:
      commonCount + jackCount > 0 &&
      (dormerWidth - ridgeThickness) / 2 >= inputs.plateWidth &&
      (isValley || inputs.hipDepth > calculateBevelWidth(inputs)),
    cutListNotices: listCutListNotices(support, inputs, hasCutTails),
  });
  const firstCommon = placeCommon(inputs, site, right, {
    index: 0,
    mark: 'C',
    tailCut: 'whole',
    ridgeFace,
  });
  return {
    ...frame,
    site,
    plates,
    commonCutLength: commonCount > 0 ? findCutLength(firstCommon) : undefined,
  };
}
