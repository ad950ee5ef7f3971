export { calculate, resolveCompleteInputs, validateRequest } from './calculate';
export { listAlternatives } from './engine/validateFields';
export { findCalculator, findVariant, getVariant, listCalculators } from './lookup';
