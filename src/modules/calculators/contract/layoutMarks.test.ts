import { checkRandomFrames } from '../../../../dev/testing/roofArbitraries';
import { ROOF_CASES } from '../../../../dev/testing/roofCases';
import type { Calculation } from '../../../models/Calculation';
import type { Frame } from '../../../models/Frame';
import type { Plane } from '../../../models/Geometry';
import type { LayoutRun, Member, MemberKind } from '../../../models/Member';
import { getBearingPlane, getCenterLine } from '../../framing';
import { getMagnitude, getSignedDistance, subtractVectors } from '../../geometry';
import { buildLayoutRuns } from '..';

const RUN_COUNT = 150;
const TOLERANCE = 1e-6;

/** The titles of the runs that may mark a rafter which bears on each kind of member. */
const SUPPORT_TITLES: Partial<Record<MemberKind, RegExp>> = {
  ridge: /^Ridge/,
  ledger: /^Ledger/,
  hip: /^Hips/,
  valley: /^Valleys/,
  sleeper: /^(Sleepers|Main roof)/,
  wallRafter: /^Wall rafters/,
};

/** The length of the plate or piece that the run named `title` is measured along. */
function getRunLength(title: string, { roofPlanes }: Frame, calculation: Calculation): number {
  const { cutList, completeInputs, values } = calculation;
  if (title === 'Plate') return 2 * Math.PI * completeInputs.radius;
  if (title === 'Main roof') return values.valleyFootDistance;
  if (title.startsWith('End plate')) return roofPlanes[2].wallLength;
  if (title.startsWith('Front plate')) return roofPlanes[1].wallLength;
  if (/plate/i.test(title)) return roofPlanes[0].wallLength;
  return cutList.find(({ label }) => title.startsWith(label)).blankLength;
}

function hasMark(runs: LayoutRun[], titlePattern: RegExp, { mark }: Member): boolean {
  return runs.some(
    ({ title, marks }) => titlePattern.test(title) && marks.some((other) => other.mark === mark),
  );
}

function isSamePlane(first: Plane, second: Plane): boolean {
  const normalGap = getMagnitude(subtractVectors(first.normal, second.normal));
  return normalGap + Math.abs(first.offset - second.offset) < TOLERANCE;
}

/** A rafter's head lists every plane that it might meet, and bears on the one that it ends in. */
function isBearing(rafter: Member, support: Member): boolean {
  const [, headPoint] = getCenterLine(rafter);
  const isAlongside = [...support.foot, ...support.head].every(
    (cut) => getSignedDistance(cut, headPoint) < TOLERANCE,
  );
  const headCuts = rafter.head.filter(
    (cut) => isAlongside && getSignedDistance(cut, headPoint) > -TOLERANCE,
  );
  const faces = [getBearingPlane(support, 'left'), getBearingPlane(support, 'right')];
  return [...headCuts, ...rafter.foot].some((cut) => faces.some((face) => isSamePlane(cut, face)));
}

/** A top cut with two cheeks fits only one corner, and so needs no mark. */
function needsSupportMark({ kind, mark }: Member, { cutList }: Frame): boolean {
  const { head } = cutList.find((entry) => entry.mark === mark);
  return ['common', 'jack', 'tailJack'].includes(kind) && head.cheeks.length === 1;
}

describe.each(ROOF_CASES)('the $name layout', ({ reference, inputsArbitrary }) => {
  function checkLayouts(check: (runs: LayoutRun[], frame: Frame, roof: Calculation) => void) {
    checkRandomFrames(
      reference,
      inputsArbitrary,
      (frame, roof) => {
        const isSinglePair = frame.members.filter(({ kind }) => kind !== 'ridge').length === 2;
        if (!isSinglePair) check(buildLayoutRuns(roof), frame, roof);
      },
      RUN_COUNT,
    );
  }

  test('keeps every mark on its plate, ridge or hip', () => {
    checkLayouts((runs, frame, roof) => {
      const strayMarks = runs.flatMap(({ title, marks }) => {
        const length = getRunLength(title, frame, roof);
        return marks.filter(({ distance }) => !(distance >= -TOLERANCE && distance <= length));
      });
      expect(strayMarks).toEqual([]);
    });
  });

  test('leaves room for a rafter between two marks', () => {
    checkLayouts((runs, _frame, { completeInputs: { rafterThickness } }) => {
      const gaps = runs.flatMap(({ marks }) => {
        const rafterMarks = marks.filter(({ mark }) => mark !== 'H');
        return rafterMarks
          .slice(1)
          .map(({ distance }, index) => distance - rafterMarks[index].distance);
      });
      expect(Math.min(...gaps)).toBeGreaterThan(rafterThickness - TOLERANCE);
    });
  });

  test('marks every rafter that is seated on a plate, away from the corner', () => {
    checkLayouts((runs, { members }) => {
      const unmarked = members
        .filter(({ kind, birdsmouth, relief }) =>
          kind === 'hip' ? relief : birdsmouth && kind !== 'wallRafter',
        )
        .filter((rafter) => !hasMark(runs, /plate/i, rafter));
      expect(unmarked.map(({ mark }) => mark)).toEqual([]);
    });
  });

  test('marks every rafter on each piece that it bears on', () => {
    checkLayouts((runs, frame) => {
      const supports = frame.members.filter(({ kind }) => kind in SUPPORT_TITLES);
      const unmarked = frame.members
        .filter((rafter) => needsSupportMark(rafter, frame))
        .flatMap((rafter) =>
          supports
            .filter((support) => isBearing(rafter, support))
            .filter(({ kind }) => !hasMark(runs, SUPPORT_TITLES[kind], rafter))
            .map(({ mark }) => `${rafter.mark} on ${mark}`),
        );
      expect(unmarked).toEqual([]);
    });
  });
});

test('marks no jack on the main roof when the dormer has valley rafters', () => {
  const { reference, inputsArbitrary } = ROOF_CASES.find(({ name }) => name.endsWith('valley'));
  checkRandomFrames(
    reference,
    inputsArbitrary,
    (_frame, roof) => {
      expect(buildLayoutRuns(roof).map(({ title }) => title)).not.toContain('Main roof');
    },
    RUN_COUNT,
  );
});
