import fc from 'fast-check';

import { createBeam } from '../../../../dev/drawings/createBeam';
import { listOrderFaults } from '../../../../dev/drawings/rayCast';
import type { Camera, ProjectedFace } from '../../../models/FrameView';
import type { Solid } from '../../../models/Geometry';
import { findMarkAt } from './findMarkAt';
import { measureRotatingFrame } from './frameExtent';
import { buildPartitionTree } from './partitionTree';
import { projectFaces } from './projectFrame';
import { createProjector, DEFAULT_CAMERA } from './projector';

const VIEWPORT = { width: 358, height: 240 };
const FROM_ABOVE = { azimuth: 0, elevation: 90 };

const cameraArbitrary = fc.record({
  azimuth: fc.integer({ min: 0, max: 359 }),
  elevation: fc.integer({ min: 0, max: 90 }),
});
const coordinate = fc.integer({ min: -60, max: 60 });
const vectorArbitrary = fc.record({ x: coordinate, y: coordinate, z: coordinate });
const beamsArbitrary = fc.array(
  fc
    .tuple(vectorArbitrary, vectorArbitrary)
    .filter(([start, end]) => start.x !== end.x)
    .map(([start, end]) => createBeam(start, end, 12)),
  { minLength: 2, maxLength: 12 },
);

function projectSolids(solids: Solid[], camera: Camera) {
  const projector = createProjector(measureRotatingFrame(solids), VIEWPORT, camera);
  return {
    faces: projectFaces(buildPartitionTree(solids), projector),
    projectPoint: projector.projectPoint,
  };
}

describe('painting order', () => {
  test('agrees with a ray cast for any beams, even intersecting ones', () => {
    fc.assert(
      fc.property(beamsArbitrary, cameraArbitrary, (beams, camera) => {
        expect(listOrderFaults(beams, camera, 7)).toEqual([]);
      }),
    );
  });

  test('is right for beams that each lie over the next, which no sort can order', () => {
    const beams = [
      createBeam({ x: -14, y: -10, z: 0 }, { x: 14, y: -10, z: 12 }, 8),
      createBeam({ x: 10, y: -14, z: 0 }, { x: 10, y: 14, z: 12 }, 8),
      createBeam({ x: 14, y: 10, z: 0 }, { x: -14, y: 10, z: 12 }, 8),
      createBeam({ x: -10, y: 14, z: 0 }, { x: -10, y: -14, z: 12 }, 8),
    ].map((beam, index) => ({ ...beam, mark: `B${index}` }));
    const { faces, projectPoint } = projectSolids(beams, FROM_ABOVE);
    const crossings = [
      { x: 10, y: -10, z: 0 },
      { x: 10, y: 10, z: 0 },
      { x: -10, y: 10, z: 0 },
      { x: -10, y: -10, z: 0 },
    ];

    const topMarks = crossings.map((crossing) => findMarkAt(faces, projectPoint(crossing)));

    expect(topMarks).toEqual(['B0', 'B1', 'B2', 'B3']);
  });
});

test('keeps a frame inside the viewport through a full turn', () => {
  fc.assert(
    fc.property(beamsArbitrary, cameraArbitrary, (beams, { azimuth }) => {
      const { faces } = projectSolids(beams, { ...DEFAULT_CAMERA, azimuth });
      const clippedPoints = faces
        .flatMap(({ points }) => points)
        .filter(({ x, y }) => x < 0 || x > VIEWPORT.width || y < 0 || y > VIEWPORT.height);
      expect(clippedPoints).toEqual([]);
    }),
  );
});

test('shades the top of a beam lighter than its side and end', () => {
  const beam = createBeam({ x: 0, y: 0, z: 0 }, { x: 100, y: 0, z: 0 }, 4);
  const sumHeights = ({ points }: ProjectedFace) => points.reduce((sum, { y }) => sum + y, 0);
  const [topShade, ...otherShades] = projectSolids([beam], DEFAULT_CAMERA)
    .faces.sort((first, second) => sumHeights(first) - sumHeights(second))
    .map(({ shade }) => shade);
  expect(topShade).toBeGreaterThan(Math.max(...otherShades));
});

test('projects an empty frame to no faces', () => {
  expect(projectSolids([], DEFAULT_CAMERA).faces).toEqual([]);
});

describe('findMarkAt', () => {
  const { faces, projectPoint } = projectSolids(
    [
      createBeam({ x: -100, y: 0, z: 0 }, { x: 100, y: 0, z: 0 }, 2, 'C'),
      createBeam({ x: 0, y: -100, z: -10 }, { x: 0, y: 100, z: -10 }, 4),
    ],
    FROM_ABOVE,
  );

  test('finds a thin member that a finger just misses', () => {
    expect(findMarkAt(faces, projectPoint({ x: 50, y: 8, z: 0 }))).toBe('C');
  });

  test('finds nothing on context, far from every member', () => {
    expect(findMarkAt(faces, projectPoint({ x: 0, y: 80, z: 0 }))).toBeUndefined();
  });
});

test('leaves out faces that are too small to see', () => {
  const beam = createBeam({ x: 0, y: 0, z: 0 }, { x: 10_000, y: 0, z: 0 }, 2);
  const { faces } = projectSolids([beam], DEFAULT_CAMERA);
  // Of the three faces that a box turns to the camera, the end is left out.
  expect(faces).toHaveLength(2);
});
