export { frameConeRoof } from './frameConeRoof';
export { calculatePolygonHipDepth, framePolygonRoof } from './framePolygonRoof';
export { type Apex, calculateFullPostWidth, isMitered } from './kingPost';
