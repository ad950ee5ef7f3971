export { BackupSection } from './backup/BackupSection';
export { useRecord } from './data/queries';
export { ProjectDetailScreen } from './detail/ProjectDetailScreen';
export { ProjectListScreen } from './list/ProjectListScreen';
export { SaveSheet } from './save/SaveSheet';
