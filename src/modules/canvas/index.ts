export { FigureCanvas } from './FigureCanvas';
export { FrameCanvas } from './FrameCanvas';
export { TypefaceProvider } from './TypefaceProvider';
export { DrawingViewerScreen } from './viewer/DrawingViewerScreen';
export { useSolids } from './useSolids';
