import type { Size } from '../../../models/FigureLayout';
import type { Camera, Magnification } from '../../../models/FrameView';
import type { Point } from '../../../models/Geometry';
import { DEFAULT_CAMERA, NO_MAGNIFICATION } from '../../drawing';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 12;
export const MIN_ELEVATION = 0;
export const MAX_ELEVATION = 90;

export interface Viewpoint {
  camera: Camera;
  magnification: Magnification;
}

export const DEFAULT_VIEWPOINT: Viewpoint = {
  camera: DEFAULT_CAMERA,
  magnification: NO_MAGNIFICATION,
};

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The magnified picture always covers the viewport, so it cannot be dragged away. */
function applyMagnification(viewpoint: Viewpoint, zoom: number, pan: Point, viewport: Size) {
  const maxX = (viewport.width * (zoom - 1)) / 2;
  const maxY = (viewport.height * (zoom - 1)) / 2;
  const clampedPan = { x: clampNumber(pan.x, -maxX, maxX), y: clampNumber(pan.y, -maxY, maxY) };
  return { ...viewpoint, magnification: { zoom, pan: clampedPan } };
}

export function panViewpoint(viewpoint: Viewpoint, change: Point, viewport: Size): Viewpoint {
  const { zoom, pan } = viewpoint.magnification;
  return applyMagnification(
    viewpoint,
    zoom,
    { x: pan.x + change.x, y: pan.y + change.y },
    viewport,
  );
}

/** What is under `focus`, a point of the viewport, stays there. It defaults to the center. */
export function zoomViewpoint(
  viewpoint: Viewpoint,
  factor: number,
  viewport: Size,
  focus: Point = { x: viewport.width / 2, y: viewport.height / 2 },
): Viewpoint {
  const { zoom, pan } = viewpoint.magnification;
  const nextZoom = clampNumber(zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  const nextPan = {
    x: focusX + ((pan.x - focusX) * nextZoom) / zoom,
    y: focusY + ((pan.y - focusY) * nextZoom) / zoom,
  };
  return applyMagnification(viewpoint, nextZoom, nextPan, viewport);
}

/** `change` is in degrees. */
export function rotateViewpoint(viewpoint: Viewpoint, change: Partial<Camera>): Viewpoint {
  const { azimuth, elevation } = viewpoint.camera;
  const camera = {
    azimuth: (azimuth + (change.azimuth ?? 0)) % 360,
    elevation: clampNumber(elevation + (change.elevation ?? 0), MIN_ELEVATION, MAX_ELEVATION),
  };
  return { ...viewpoint, camera };
}
