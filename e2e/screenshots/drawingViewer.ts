import { defineScene } from '../support/defineScene';
import { dragCanvas, getViewerCanvas, HIP_ROOF, openViewer } from '../support/drawingViewer';
import { press } from '../support/test';

const OPTIONS = { bladeSpeed: 0 };
const HIP_ROOF_NAME = 'Equal-pitch hip roof';

defineScene('viewer-plan', OPTIONS, (page) => openViewer(page, HIP_ROOF_NAME, HIP_ROOF, 'Plan'));

defineScene('viewer-elevation-zoomed', OPTIONS, async (page) => {
  await openViewer(page, HIP_ROOF_NAME, HIP_ROOF, 'Elevation');
  await press(page, 'Zoom in');
  await dragCanvas(page, 140, 0);
});

defineScene('viewer-frame', OPTIONS, (page) => openViewer(page, HIP_ROOF_NAME, HIP_ROOF, '3D'));

defineScene('viewer-frame-piece', OPTIONS, async (page) => {
  await openViewer(page, HIP_ROOF_NAME, HIP_ROOF, '3D');
  await press(page, 'Zoom in');
  await press(page, 'Zoom in');
  await getViewerCanvas(page).click();
});
