export { buildLumberOrder } from './buildLumberOrder';
