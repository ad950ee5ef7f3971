export { createEllipticalArch, createGothicArch, createParabolicArch, stretchArch } from './arches';
export { createEyebrowArch, createSegmentalArch } from './circularArches';
export { calculateEllipsePerimeter, divideEllipse } from './ellipse';
export { divideCurve, divideLength, flattenCurve, measureArch, measureCurve } from './sampling';
export { intersectSlopes, type SlopeIntersection } from './slopeIntersection';
