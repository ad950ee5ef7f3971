export { createEllipticalArch, createGothicArch, createParabolicArch, stretchArch } from './arches';
export { createEyebrowArch, createSegmentalArch } from './circularArches';
export { calculateEllipsePerimeter, divideEllipse } from './ellipse';
export { buildHalfRib, buildPrismSolids, buildRib } from './ribSolids';
export { divideCurve, divideLength, flattenCurve, measureArch, measureCurve } from './sampling';
export { intersectSlopes } from './slopeIntersection';
