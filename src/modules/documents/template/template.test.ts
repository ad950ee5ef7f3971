import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';

import { calculateValid, listVariantCases } from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { listTemplates } from '../../calculators';
import { tileDrawing } from './tileDrawing';
import { writeTemplatePdf } from './writeTemplatePdf';

const SEMI_AXIS_A = 48;
const SEMI_AXIS_B = 30;

const ellipse = calculateValid({
  calculatorId: 'ellipse-xy',
  inputs: { semiAxisA: SEMI_AXIS_A, semiAxisB: SEMI_AXIS_B },
  unitSystem: 'imperialFraction',
});

async function printTemplate(calculation, template, paperSize = 'letter') {
  const layout = tileDrawing(template.drawing, paperSize);
  const file = writeTemplatePdf({ ...template, calculation, layout }, DEFAULT_SETTINGS);
  const pdf = await PDFDocument.load(Buffer.from(file), { throwOnInvalidObject: true });
  return { layout, file, pages: pdf.getPages() };
}

/** The page's stroked paths as a printer reads them, in inches. */
function readPaths(page) {
  const content = Buffer.from(decodePDFRawStream(page.node.Contents()).decode()).toString();
  return [...content.matchAll(/([\d.]+) w\n[^S]*S/g)].map(([path, width]) => ({
    width: Number(width),
    points: [...path.matchAll(/(\S+) (\S+) [ml]\n/g)].map(([, x, y]) => ({ x: x / 72, y: y / 72 })),
  }));
}

/** The curve's points and chord midpoints, measured from the page's frame and placed by its tile. */
function readCurvePoints(page, tile) {
  const paths = readPaths(page);
  const [corner] = paths.find(({ width }) => width === 0.3).points;
  return paths
    .filter(({ width }) => width === 1)
    .flatMap(({ points }) =>
      points.flatMap((point, index) => {
        const next = points[index + 1] ?? point;
        return [point, { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 }];
      }),
    )
    .map(({ x, y }) => ({ x: x - corner.x + tile.origin.x, y: y - corner.y + tile.origin.y }));
}

/** The implicit function over its gradient, which is the distance to first order. */
function getDistanceToEllipse({ x, y }) {
  const residual = (x / SEMI_AXIS_A) ** 2 + (y / SEMI_AXIS_B) ** 2 - 1;
  return Math.abs(residual) / Math.hypot((2 * x) / SEMI_AXIS_A ** 2, (2 * y) / SEMI_AXIS_B ** 2);
}

test.each(['letter', 'a4'])('prints an ellipse on %s paper true to 1/64"', async (paperSize) => {
  const { layout, pages } = await printTemplate(ellipse, listTemplates(ellipse)[0], paperSize);
  const points = layout.tiles.flatMap((tile, index) => readCurvePoints(pages[index + 1], tile));
  expect(Math.max(...points.map(getDistanceToEllipse))).toBeLessThan(1 / 64);
});

test('prints a check ruler that is 6" long', async () => {
  const { pages } = await printTemplate(ellipse, listTemplates(ellipse)[0]);
  const [start, end] = readPaths(pages[1])[0].points;
  expect(end.x - start.x).toBeCloseTo(6, 3);
});

test('makes its pages the size of the paper', async () => {
  const { pages } = await printTemplate(ellipse, listTemplates(ellipse)[0]);
  expect(Object.values(pages[1].getSize()).sort()).toEqual([612, 792]);
});

test('gives the byte offset of each object in the cross-reference table', async () => {
  const { file } = await printTemplate(ellipse, listTemplates(ellipse)[0]);
  const bytes = Buffer.from(file);
  const tableOffset = Number(/startxref\n(\d+)/.exec(file)[1]);
  const entries = [...bytes.toString('latin1', tableOffset).matchAll(/(\d{10}) 00000 n /g)];
  const objectNumbers = entries.map(([, offset]) =>
    parseInt(bytes.toString('latin1', Number(offset), Number(offset) + 8)),
  );
  expect(objectNumbers).toEqual(
    [...file.matchAll(/^(\d+) 0 obj$/gm)].map(([, text]) => Number(text)),
  );
});

test('keeps the whole length of a line when it is divided into tiles', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 60, y: 80 },
  ];
  const { tiles } = tileDrawing({ shapes: [{ role: 'beam', points }] }, 'letter');
  const lengths = tiles
    .flatMap(({ strokes }) => strokes)
    .map(({ points: [start, end] }) => Math.hypot(end.x - start.x, end.y - start.y));
  expect(lengths.reduce((total, length) => total + length)).toBeCloseTo(100, 8);
});

test('leaves out the tiles that only a guide line crosses', () => {
  const createLine = (role, length) => ({ role, points: [0, length].map((x) => ({ x, y: 0 })) });
  const shapes = [createLine('beam', 5), createLine('guide', 100)];
  expect(tileDrawing({ shapes }, 'letter').tiles).toHaveLength(1);
});

const templateCases = listVariantCases().flatMap(({ name, exampleRequest }) => {
  const calculation = calculateValid(exampleRequest);
  return listTemplates(calculation).map((template) => [name, template.id, calculation, template]);
});

test.each(templateCases)(
  'prints as many pages as it announced for %s, %s',
  async (_name, _templateId, calculation, template) => {
    const { layout, pages } = await printTemplate(calculation, template);
    expect(pages).toHaveLength(layout.pageCount);
  },
);
