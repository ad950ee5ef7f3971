export * from './bayRoof';
export * from './core';
export * from './hipRoof';
export * from './lumber';
export * from './radialRoof';
