import type { Arch } from '../../../models/Curve';
import type { Annotation } from '../../../models/Drawing';
import {
  createHeightDimension,
  createRadiusCallout,
  createWidthDimension,
  makePermanent,
} from '../../drawing';
import { createSegmentalArch } from '../../geometry';

/** Marks what defines one variant's rib, which is drawn with its left foot at the origin. */
export type RibAnnotator<Inputs> = (inputs: Inputs, rib: Arch) => Annotation[];

/** Halfway down the left side, clear of the crown and the foot. */
function locateRadiusEnd(rib: Arch) {
  const { x, y } = rib.getPoint(0.5);
  return { x: rib.halfWidth - x, y };
}

export function annotateBarrelRib(_inputs: object, rib: Arch): Annotation[] {
  const { halfWidth, rise } = rib;
  const { arcRadius } = createSegmentalArch(halfWidth, rise);
  const center = { x: halfWidth, y: rise - arcRadius };
  return [
    makePermanent(createHeightDimension('rise', [0, rise], { x: halfWidth })),
    createRadiusCallout('arcRadius', locateRadiusEnd(rib), center, arcRadius),
  ];
}

export function annotateGothicRib({ arcRadius }: { arcRadius: number }, rib: Arch): Annotation[] {
  const { halfWidth, rise } = rib;
  const center = { x: arcRadius, y: 0 };
  const isCenterInsideSpan = arcRadius <= 2 * halfWidth;
  return [
    makePermanent(createHeightDimension('crownHeight', [0, rise], { x: halfWidth })),
    createRadiusCallout(
      'arcRadius',
      locateRadiusEnd(rib),
      center,
      isCenterInsideSpan ? arcRadius : halfWidth,
    ),
    ...(isCenterInsideSpan ? [createWidthDimension('centerOffset', [halfWidth, arcRadius])] : []),
  ];
}

export function annotateParabolicRib(_inputs: object, rib: Arch): Annotation[] {
  const { halfWidth, rise } = rib;
  const x = halfWidth / 2;
  return [
    makePermanent(createHeightDimension('rise', [0, rise], { x: halfWidth })),
    createHeightDimension('quarterHeight', [0, rib.getHeight(x)], { x }),
  ];
}
