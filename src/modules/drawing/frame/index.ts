export { drawApexPlan } from './apexPlan';
export { drawBreakLine } from './breakLine';
export { drawFrameElevation } from './frameElevation';
export { drawFramePlan } from './framePlan';
export { drawInscribedCircle } from './inscribedCircle';
export { drawRafterDetail, type RafterDetail } from './rafterDetail';
export { drawSheetCut } from './sheetCut';
export { createDimension, drawSlopeTriangle } from './slopeTriangle';
