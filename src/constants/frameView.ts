/** The tab of the 3-D frame, which follows a calculator's own views. */
export const FRAME_VIEW = { id: '3d', label: '3D' };
