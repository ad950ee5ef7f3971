import type { Arch } from '../../../models/Curve';

/** Makes `arch` exact at its crown and its feet, where rounding leaves a residue or a NaN. */
export function pinArchEnds<Shape extends Arch>(arch: Shape): Shape {
  const { halfWidth, rise, getHeight, getPoint } = arch;
  return {
    ...arch,
    getHeight: (offset) => {
      if (offset === 0) return rise;
      return Math.abs(offset) >= halfWidth ? 0 : getHeight(Math.abs(offset));
    },
    getPoint: (fraction) => {
      if (fraction <= 0) return { x: 0, y: rise };
      return fraction >= 1 ? { x: halfWidth, y: 0 } : getPoint(fraction);
    },
  };
}

/** The upper half of an ellipse. Either semi-axis may be the longer. */
export function createEllipticalArch(halfWidth: number, rise: number): Arch {
  return pinArchEnds({
    halfWidth,
    rise,
    getHeight: (offset) => rise * Math.sqrt(1 - (offset / halfWidth) ** 2),
    getPoint: (fraction) => {
      const radians = (fraction * Math.PI) / 2;
      return { x: halfWidth * Math.sin(radians), y: rise * Math.cos(radians) };
    },
  });
}

export function createParabolicArch(halfWidth: number, rise: number): Arch {
  const getHeight = (offset: number) => rise * (1 - (offset / halfWidth) ** 2);
  return pinArchEnds({
    halfWidth,
    rise,
    getHeight,
    getPoint: (fraction) => ({ x: fraction * halfWidth, y: getHeight(fraction * halfWidth) }),
  });
}

/** Two arcs centered on the base line that meet in a point. `radius` is at least `halfWidth`. */
export function createGothicArch(halfWidth: number, radius: number): Arch {
  const getHeightFromFoot = (distance: number) => Math.sqrt(distance * (2 * radius - distance));
  const rise = getHeightFromFoot(halfWidth);
  const crownRadians = Math.atan2(rise, radius - halfWidth);
  return pinArchEnds({
    halfWidth,
    rise,
    getHeight: (offset) => getHeightFromFoot(halfWidth - offset),
    getPoint: (fraction) => {
      const radians = (1 - fraction) * crownRadians;
      return { x: halfWidth - radius * (1 - Math.cos(radians)), y: radius * Math.sin(radians) };
    },
  });
}

/** The same heights over a base of another width: the curve of a hip, a groin or a cross rib. */
export function stretchArch(arch: Arch, halfWidth: number): Arch {
  const factor = halfWidth / arch.halfWidth;
  return pinArchEnds({
    halfWidth,
    rise: arch.rise,
    getHeight: (offset) => arch.getHeight(offset / factor),
    getPoint: (fraction) => {
      const { x, y } = arch.getPoint(fraction);
      return { x: x * factor, y };
    },
  });
}
