export { CalculatorScreen } from './CalculatorScreen';
export { CutCardScreen } from './cutCard/CutCardScreen';
export { UnsavedWorkProvider } from './UnsavedWorkProvider';
