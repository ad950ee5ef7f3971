export * from './curves';
export * from './cutCard';
export * from './frame';
export * from './layout';
export * from './projection';
export * from './stick';
