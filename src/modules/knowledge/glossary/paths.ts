import { cosDegrees, sinDegrees } from '../../geometry';

type Point = [x: number, y: number];

const TICK_LENGTH = 3.5;

/** A dimension line with a square tick across each end. */
export function traceDimension(start: Point, end: Point): string {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const scale = TICK_LENGTH / Math.hypot(deltaX, deltaY);
  const [tickX, tickY] = [-deltaY * scale, deltaX * scale];
  const traceTick = ([x, y]: Point) =>
    `M${formatPoint([x - tickX, y - tickY])}L${formatPoint([x + tickX, y + tickY])}`;
  return `M${formatPoint(start)}L${formatPoint(end)}${traceTick(start)}${traceTick(end)}`;
}

/** A closed sector that marks an angle. Degrees count counterclockwise from the right. */
export function traceSector(center: Point, radius: number, start: number, end: number): string {
  const formatRimPoint = (degrees: number) =>
    formatPoint([
      center[0] + radius * cosDegrees(degrees),
      center[1] - radius * sinDegrees(degrees),
    ]);
  const largeArcFlag = end - start > 180 ? 1 : 0;
  const arc = `A${radius} ${radius} 0 ${largeArcFlag} 0 ${formatRimPoint(end)}`;
  return `M${formatPoint(center)}L${formatRimPoint(start)}${arc}Z`;
}

export function traceDot([x, y]: Point): string {
  return `M${x - 3} ${y}a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z`;
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
