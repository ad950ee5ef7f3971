const RADIANS_PER_DEGREE = Math.PI / 180;

export function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

export function sinDegrees(degrees: number): number {
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}

export function cosDegrees(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

export function tanDegrees(degrees: number): number {
  return Math.tan(degrees * RADIANS_PER_DEGREE);
}

export function asinDegrees(sine: number): number {
  return toDegrees(Math.asin(sine));
}

export function atanDegrees(tangent: number): number {
  return toDegrees(Math.atan(tangent));
}

export function atan2Degrees(y: number, x: number): number {
  return toDegrees(Math.atan2(y, x));
}
