export { drawBacking } from './backing';
export { drawCornerPlan } from './cornerPlan';
export { drawFaceAngle, FACE_DIRECTIONS } from './faceAngle';
export { drawHipSection } from './hipSection';
export { drawHipHousing } from './housing';
export { drawPurlinLip } from './purlinLip';
export { drawSawBevel } from './sawBevel';
