export * from './curves';
export * from './hipCorner';
export * from './planes';
export * from './regularPolygon';
export * from './timberSide';
export * from './trigonometry';
export * from './vectors';
