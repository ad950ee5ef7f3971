export { createRepo } from './createRepo';
export { NewerDatabaseError } from './migrations';
