import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp } from '../../../dev/testing/renderApp';
import { DocumentSheet } from '.';

const HIP_ROOF = { calculatorId: 'equal-hip', inputs: { pitch: 26.565051177, run: 144 } };

async function openSheet(record, options = {}) {
  const onClose = jest.fn();
  const source = { title: 'Main roof', records: [record] };
  const children = <DocumentSheet source={source} isOpen onClose={onClose} />;
  return { ...(await renderApp({ ...options, children })), onClose };
}

function createEllipse(semiAxisA) {
  return { calculatorId: 'ellipse-xy', inputs: { semiAxisA, semiAxisB: semiAxisA / 2 } };
}

test('shares the cut sheet under the name of its record', async () => {
  const { documents } = await openSheet(HIP_ROOF);
  await press('Share PDF');
  await waitFor(() => expect(documents.sharedPdfs[0]?.name).toBe('Main roof cut sheet.pdf'));
});

test('prints on A4 in metric', async () => {
  const { documents } = await openSheet(HIP_ROOF, { settings: { unitSystem: 'metric' } });
  await press('Print');
  await waitFor(() => expect(documents.printedDocuments[0]?.paperSize).toBe('a4'));
});

test('prints on the paper that the user picks', async () => {
  const { documents } = await openSheet(HIP_ROOF);
  await press('A4', 'radio');
  await press('Print');
  await waitFor(() => expect(documents.printedDocuments[0]?.paperSize).toBe('a4'));
});

test('says that sharing failed', async () => {
  await openSheet(HIP_ROOF, { documents: 'fail' });
  await press('Share PDF');
  expect(await screen.findByText(/^Couldn't share the PDF/)).toBeOnTheScreen();
});

test('stays open after printing is canceled', async () => {
  const { documents, onClose } = await openSheet(HIP_ROOF, { documents: 'cancel' });
  const printHtml = jest.spyOn(documents, 'printHtml');
  await press('Print');
  await waitFor(() => expect(printHtml).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  expect(onClose).not.toHaveBeenCalled();
});

test('shares a template as a PDF, from a row that gives its page count', async () => {
  const { documents } = await openSheet(createEllipse(24));
  await press(/^Share template: .*, \d+ pages$/);
  await waitFor(() => expect(documents.sharedFiles[0]?.mimeType).toBe('application/pdf'));
});

test('points to the table for a template of over 100 pages', async () => {
  await openSheet(createEllipse(1200));
  expect(
    await screen.findByText(/over the limit of 100. Lay it out from the table/),
  ).toBeOnTheScreen();
});
