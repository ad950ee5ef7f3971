import { calculate } from './support/calculator';
import { openCutCard, shareCutSheet } from './support/documents';
import { openProject } from './support/projects';
import { expect, press, test } from './support/test';

const HIP_ROOF = { Pitch: '6', Run: "12'", 'Building length': "36'", Overhang: '18' };

test('a cut card steps through the cut list', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  await calculate(page, 'Equal-pitch hip roof', HIP_ROOF);
  await openCutCard(page, 'Hip', 'H');
  await press(page, 'Next piece');
  await expect(page.getByRole('heading', { name: 'Jack J1' })).toBeVisible();
});

test('a project shares one sheet with one lumber order', async ({ page, openApp }) => {
  await openApp({ data: 'sample' });
  await openProject(page, 'Garage');
  expect(await shareCutSheet(page)).toContain('Lumber order for the whole project');
});

test('a failed share can be tried again', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0, documents: 'fail' });
  await calculate(page, 'Equal-pitch hip roof', HIP_ROOF);
  await press(page, 'Cut sheet');
  await press(page, 'Share PDF');
  await page.getByText(/^Couldn't share the PDF/).waitFor();
  await page.evaluate(() => (window.kingpost.documents.mode = 'complete'));
  await press(page, 'Share PDF');
  await expect.poll(() => page.evaluate(() => window.kingpost.documents.sharedPdfs.length)).toBe(1);
});

test('an eyebrow dormer shares its face at full size', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  await calculate(page, 'Eyebrow dormer roof', {
    Width: "8'",
    Rise: '18',
    'Main roof pitch': '10',
  });
  await press(page, 'Cut sheet');
  await press(page, /^Share template: Half face/);
  await expect
    .poll(() => page.evaluate(() => window.kingpost.documents.sharedFiles[0]?.name))
    .toBe('Eyebrow dormer roof Half face template.pdf');
});
