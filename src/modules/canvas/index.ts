export { FigureCanvas } from './FigureCanvas';
export { FrameCanvas } from './FrameCanvas';
export { DrawingViewerScreen } from './viewer/DrawingViewerScreen';
