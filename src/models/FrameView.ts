import type { Point } from './Geometry';

/** An orthographic camera that looks at the center of a frame. Angles are in degrees. */
export interface Camera {
  /** Counterclockwise in plan. At 0 the camera looks along y. */
  azimuth: number;
  /** Above the horizon. */
  elevation: number;
}

/** How far a drawing or frame is magnified, and how far its center is moved in screen points. */
export interface Magnification {
  zoom: number;
  pan: Point;
}

/** A convex polygon in screen points. */
export interface ProjectedFace {
  points: Point[];
  mark: string | undefined;
  /** From 0, in full shadow, to `SHADE_COUNT - 1`, in full light. */
  shade: number;
}
