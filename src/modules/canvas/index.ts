export { FigureCanvas } from './FigureCanvas';
export { FrameCanvas } from './FrameCanvas';
