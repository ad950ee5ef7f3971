/** The tab of the 3-D frame, which follows a calculator's own views. */
export const FRAME_VIEW = { id: '3d', label: '3D' };

/** The most members whose solids are built during a render. More are built in time slices. */
export const MAX_SYNCHRONOUS_MEMBER_COUNT = 150;

/** The most solids that are put in painting order during a render. */
export const MAX_SYNCHRONOUS_SOLID_COUNT = 40;
