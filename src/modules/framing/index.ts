export * from './core';
export * from './lumber';
