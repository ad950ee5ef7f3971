import { fillFields, getField } from './support/calculator';
import { openProject } from './support/projects';
import { expect, press, test } from './support/test';

const HIP_ROOF = 'Equal-pitch hip roof';

test('a calculator reopens with what was typed into it', async ({ page, openApp }) => {
  await openApp();
  await press(page, HIP_ROOF);
  await fillFields(page, { Pitch: '6', Run: `12'` });
  await press(page, 'Back');
  await press(page, HIP_ROOF);

  await expect(getField(page, 'Run')).toHaveValue(`12'`);
});

test('discarding changes returns to the project, with the record as saved', async ({
  page,
  openApp,
}) => {
  await openApp({ data: 'sample' });
  await openProject(page, 'Garage');
  await press(page, /^Main roof,/);
  await press(page, 'Edit');
  await fillFields(page, { Run: `11'` });
  await press(page, 'Back');
  await press(page, 'Discard');

  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, /^Main roof,/);
  await press(page, 'Edit');
  await expect(getField(page, 'Run')).toHaveValue(`12' 0"`);
});
