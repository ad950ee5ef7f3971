import { MIN_ROUND_PLATE_SEGMENTS } from '../../../constants/radialRoof';
import type { RafterLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import { cosDegrees } from '../../geometry';
import { buildFrame, findCutLength, placePlates, placeRafter } from '../core';
import { type Apex, listApexCuts, placeKingPost } from './kingPost';
import { createRadialPlanes } from './radialPlanes';

export interface ConeRoofDesign extends RafterLumber {
  radius: number;
  pitch: number;
  rafterCount: number;
  overhang: number;
  kingPostWidth: number;
}

/** Each rafter lies in the plane that is tangent to the cone along its center line. */
export function frameConeRoof(design: ConeRoofDesign, unitSystem: UnitSystem) {
  const { radius, pitch, rafterCount, rafterThickness, plateWidth } = design;
  const segmentsPerBay = Math.ceil(MIN_ROUND_PLATE_SEGMENTS / rafterCount);
  const { roofPlanes, getPlane } = createRadialPlanes(rafterCount * segmentsPerBay, radius, design);
  const apex: Apex = {
    count: rafterCount,
    thickness: rafterThickness,
    postWidth: design.kingPostWidth,
    firstAngle: -90,
  };

  function placeRafterAt(index: number) {
    const roofPlane = getPlane(index * segmentsPerBay);
    return placeRafter(roofPlane, {
      mark: 'C',
      kind: 'common',
      label: 'Rafter',
      lineLength: radius / cosDegrees(pitch),
      thickness: rafterThickness,
      depth: design.rafterDepth,
      position: roofPlane.wallLength / 2,
      head: listApexCuts(apex, index),
    });
  }

  const firstRafter = placeRafterAt(0);
  const post = placeKingPost(apex, [firstRafter]);
  const frame = buildFrame({
    roofPlanes,
    lumber: design,
    unitSystem,
    memberCount: rafterCount + post.members.length,
    placeMembers: () => [
      ...Array.from({ length: rafterCount }, (_, index) => placeRafterAt(index)),
      ...post.members,
    ],
    context: [...placePlates(roofPlanes, plateWidth), ...post.context],
    hasRoomForStock: radius > plateWidth,
    cutListNotices: post.notices,
  });
  return { ...frame, apex, front: getPlane(0), cutLength: findCutLength(firstRafter) };
}
