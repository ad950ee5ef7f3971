import {
  DEFAULT_VIEWPOINT,
  MAX_ZOOM,
  panViewpoint,
  rotateViewpoint,
  zoomViewpoint,
} from './viewpoint';

const VIEWPORT = { width: 400, height: 600 };

test('keeps the point between the fingers still while zooming', () => {
  const { magnification } = zoomViewpoint(DEFAULT_VIEWPOINT, 3, VIEWPORT, { x: 300, y: 250 });

  // The focus was 100 right of the center and 50 above it.
  expect(100 * magnification.zoom + magnification.pan.x).toBeCloseTo(100);
  expect(-50 * magnification.zoom + magnification.pan.y).toBeCloseTo(-50);
});

test('stops zooming in at the limit', () => {
  expect(zoomViewpoint(DEFAULT_VIEWPOINT, 1000, VIEWPORT).magnification.zoom).toBe(MAX_ZOOM);
});

test('centers the picture again when zoomed all the way out', () => {
  const zoomed = zoomViewpoint(DEFAULT_VIEWPOINT, 4, VIEWPORT, { x: 0, y: 0 });

  const { zoom, pan } = zoomViewpoint(zoomed, 0.01, VIEWPORT).magnification;

  expect([zoom, Math.hypot(pan.x, pan.y)]).toEqual([1, 0]);
});

test('stops panning at the edge of the picture', () => {
  const zoomed = zoomViewpoint(DEFAULT_VIEWPOINT, 2, VIEWPORT);

  const { pan } = panViewpoint(zoomed, { x: 5000, y: -5000 }, VIEWPORT).magnification;

  expect(pan).toEqual({ x: 200, y: -300 });
});

test.each([
  [-500, 0],
  [500, 90],
])('limits a tilt of %d degrees to an elevation of %d', (change, expected) => {
  expect(rotateViewpoint(DEFAULT_VIEWPOINT, { elevation: change }).camera.elevation).toBe(expected);
});
