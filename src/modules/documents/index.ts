export { DocumentSheet } from './DocumentSheet';
