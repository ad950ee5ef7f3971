export { layoutFigure } from './layoutFigure';
export { HALO_WIDTH, LABEL_COLORS, PATH_STYLES, PILL_RADIUS, formatPathData } from './paintStyles';
export { renderSvg } from './renderSvg';
export { splitTextRuns } from './textMetrics';
