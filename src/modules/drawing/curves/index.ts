export {
  createHeightDimension,
  createRadiusCallout,
  createWidthDimension,
  makePermanent,
} from './dimensions';
export { drawTemplate, mirrorHalf, traceArchFromFoot, traceCurve, traceOval } from './outlines';
export { findSelectedRow, getCellKey, getStationKey } from './stationKeys';
export {
  decimateItems,
  drawCoordinates,
  drawDiagonalStations,
  drawOrdinates,
  drawStations,
  mergeDrawings,
} from './stations';
