export { calculate, resolveCompleteInputs, validateRequest } from './calculate';
export {
  describeFailure,
  describeOtherForms,
  formatOperand,
  formatTokens,
} from './carpenter/describeOperand';
export { evaluateExpression, evaluateTokens } from './carpenter/evaluateExpression';
export { tokenizeExpression } from './carpenter/tokenizeExpression';
export { listAlternatives } from './engine/validateFields';
export {
  buildFigure,
  buildLayoutRuns,
  buildSolids,
  buildSolidsInSteps,
  findViewId,
  listTemplates,
  listViews,
  listViewTabs,
} from './figures';
export { buildGuideFigure } from './guideFigure';
export { findCalculator, findVariant, getVariant, listCalculators } from './lookup';
export {
  describeInputs,
  describeLumber,
  type InputRow,
  type InputSummary,
  summarizeInputs,
} from './wording/describeInputs';
export { describeMessage } from './wording/describeMessage';
export {
  describeHeadline,
  describeResults,
  type ResultGroup,
  type ResultRow,
} from './wording/describeResults';
export { describeSteepBevel } from './wording/describeSteepBevel';
export { describeSteps, type Step } from './wording/describeSteps';
export { describeLumberOrder, type OrderRow } from './wording/describeLumberOrder';
export { describeCutList, describePiece, type PieceRow } from './wording/describePiece';
export { describePieceMarks, type PieceMark } from './wording/describePieceMarks';
export { describeSawCuts, type SawCut } from './wording/describeSawCuts';
export { buildPieceFigure } from './pieceFigure';
