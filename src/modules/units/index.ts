export {
  formatAngle,
  formatHipSquarePair,
  formatPitch,
  formatSquarePair,
  getDefaultPitchUnit,
} from './formatAngle';
export {
  formatArea,
  formatInches,
  formatLength,
  formatLumberSize,
  formatStockLength,
  roundLength,
} from './formatLength';
export { formatNumber } from './formatNumber';
export { formatQuantity } from './formatQuantity';
export { parseAngle, parsePitch } from './parseAngle';
export { parseLength } from './parseLength';
export { parseNumber } from './parseNumber';
export { preventLineBreaks } from './preventLineBreaks';
export { toSpokenText } from './toSpokenText';
export { getUnitFamily } from './unitFamily';
