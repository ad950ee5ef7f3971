export { drawApexPlan } from './apexPlan';
export { drawFrameElevation } from './frameElevation';
export { drawFramePlan } from './framePlan';
export { drawRafterDetail, type RafterDetail } from './rafterDetail';
export { drawSheetCut } from './sheetCut';
export { createDimension, drawSlopeTriangle } from './slopeTriangle';
