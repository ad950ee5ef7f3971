import { createRectangle, createWallFigure } from '../../../../dev/drawings/figureArbitraries';
import type { Annotation, Dimension, Figure, Shape } from '../../../models/Drawing';
import type { FigureLayout, PathRole } from '../../../models/FigureLayout';
import { layoutFigure } from './layoutFigure';

const CARD = { width: 358, height: 240 };

function createDimension(key: string, fromX: number, toX: number): Dimension {
  const [from, to] = [
    { x: fromX, y: 0 },
    { x: toX, y: 0 },
  ];
  return { type: 'dimension', key, text: `12' 0"`, isPermanent: true, side: 'bottom', from, to };
}

function createStations(count: number): Annotation[] {
  return Array.from({ length: count }, (_, index) => ({
    type: 'station',
    key: `row.${index}`,
    text: String(index),
    isPermanent: true,
    point: { x: (432 * index) / (count - 1), y: 288 },
  }));
}

function layoutPlan(annotations: Annotation[], selectedKey?: string): FigureLayout {
  return layoutFigure(createWallFigure(432, 288, annotations, selectedKey), CARD);
}

function layoutShapes(shapes: Shape[], selectedKey?: string): FigureLayout {
  const figure: Figure = { ...createWallFigure(1, 1), drawing: { shapes, annotations: [] } };
  return layoutFigure({ ...figure, selectedKey }, CARD);
}

function getLabel({ labels }: FigureLayout, key: string) {
  const label = labels.find((candidate) => candidate.key === key);
  if (!label) throw new Error(`The layout has no label with key "${key}".`);
  return label;
}

function getPolylines({ paths }: FigureLayout, role: PathRole) {
  return paths.find((path) => path.role === role)?.polylines ?? [];
}

describe('shapes', () => {
  const rafter: Shape = { role: 'rafter', points: createRectangle(10, 10) };

  test('batches the shapes of one role into one path', () => {
    const { paths } = layoutShapes([rafter, rafter, rafter]);
    expect(paths.map(({ role, polylines }) => [role, polylines.length])).toEqual([['rafter', 3]]);
  });

  test('paints a selected shape over the others', () => {
    const { paths } = layoutShapes([{ ...rafter, keys: ['J1'] }, rafter], 'J1');
    expect(paths.map(({ role }) => role)).toEqual(['rafter', 'selectedLine']);
  });

  test.each([
    ['no shapes', []],
    ['no extent', [{ ...rafter, points: createRectangle(0, 0) }]],
    ['a NaN coordinate', [rafter, { ...rafter, points: createRectangle(NaN, 10) }]],
    ['an infinite coordinate', [{ ...rafter, points: createRectangle(10, Infinity) }]],
  ])('gives an empty layout for a drawing with %s', (_name, shapes) => {
    expect(layoutShapes(shapes)).toMatchObject({ paths: [], labels: [] });
  });

  test('gives an empty layout before the viewport is measured', () => {
    expect(layoutFigure(createWallFigure(10, 10), { width: 0, height: 0 }).paths).toEqual([]);
  });
});

describe('dimensions', () => {
  test('centers the text on a long line', () => {
    const layout = layoutPlan([createDimension('length', 0, 432)]);
    expect(getLabel(layout, 'length').center.x).toBeCloseTo(CARD.width / 2);
  });

  test('moves the text past the end of a short line', () => {
    const layout = layoutPlan([createDimension('overhang', 0, 18)]);
    const { center, width } = getLabel(layout, 'overhang');
    const lineEnd = getPolylines(layout, 'dimension')[0]?.points[1];
    expect(center.x - width / 2).toBeGreaterThan(lineEnd?.x ?? Infinity);
  });

  test('turns the text of a vertical line to read upward', () => {
    const span = { ...createDimension('span', 0, 0), to: { x: 0, y: 288 }, side: 'right' as const };
    expect(getLabel(layoutPlan([span]), 'span').rotation).toBeCloseTo(-90);
  });

  test('stacks the longer of two overlapping lines outside the shorter', () => {
    const layout = layoutPlan([createDimension('long', 0, 432), createDimension('short', 0, 200)]);
    const inner = getLabel(layout, 'short');
    expect(getLabel(layout, 'long').center.y).toBeGreaterThan(inner.center.y + inner.height);
  });

  test('chains lines that meet end to end in one lane', () => {
    const layout = layoutPlan([
      createDimension('left', 0, 200),
      createDimension('right', 200, 432),
    ]);
    expect(getLabel(layout, 'left').center.y).toBeCloseTo(getLabel(layout, 'right').center.y);
  });

  test('makes room beside the drawing for a selected name too long to read upward', () => {
    const depth: Dimension = {
      type: 'dimension',
      key: 'depth',
      text: 'Height above plate',
      side: 'right',
      from: { x: 432, y: 0 },
      to: { x: 432, y: 144 },
    };
    const layout = layoutFigure(createWallFigure(432, 144, [depth], 'depth'), {
      width: 288,
      height: 112,
    });
    const { center, width } = getLabel(layout, 'depth');
    const lineEnd = getPolylines(layout, 'selectedDimension')[0]?.points[0];
    expect(center.x - width / 2).toBeGreaterThan(lineEnd?.x ?? Infinity);
  });

  test('leaves out an annotation that has no text', () => {
    const unlabeled = { ...createDimension('length', 0, 432), text: undefined };
    expect(layoutPlan([unlabeled]).paths.map(({ role }) => role)).toEqual(['wall']);
  });
});

describe('selection', () => {
  const annotations = [
    createDimension('length', 0, 432),
    { ...createDimension('run', 0, 144), isPermanent: false },
  ];

  test('hides an annotation that is neither permanent nor selected', () => {
    expect(layoutPlan(annotations).labels.map(({ key }) => key)).toEqual(['length']);
  });

  test('replaces a callout with the selected one on the same line', () => {
    const points = [
      { x: 0, y: 0 },
      { x: 144, y: 144 },
    ];
    const callouts: Annotation[] = [
      { type: 'callout', key: 'hipLength', text: `18' 0"`, points, isPermanent: true },
      { type: 'callout', key: 'hipCutLength', text: `17' 10-7/8"`, points },
    ];
    const { labels } = layoutPlan(callouts, 'hipCutLength');
    expect(labels.map(({ key }) => key)).toEqual(['hipCutLength']);
  });

  test('leaves out the other dimensions when a selected one would crowd a low viewport', () => {
    const figure = createWallFigure(432, 288, annotations, 'run');
    const { labels } = layoutFigure(figure, { width: 288, height: 100 });
    expect(labels.map(({ key }) => key)).toEqual(['run']);
  });

  test('keeps the drawing still when a hidden dimension is selected', () => {
    expect(getPolylines(layoutPlan(annotations, 'run'), 'wall')).toEqual(
      getPolylines(layoutPlan(annotations), 'wall'),
    );
  });
});

describe('stations', () => {
  test('numbers every station when they fit', () => {
    expect(layoutPlan(createStations(7)).labels).toHaveLength(7);
  });

  test('thins crowded numbers to a round interval', () => {
    const texts = layoutPlan(createStations(101)).labels.map(({ text }) => text);
    expect(texts).toEqual(['0', '10', '20', '30', '40', '50', '60', '70', '80', '90', '100']);
  });

  test('numbers the selected station between the intervals', () => {
    expect(getLabel(layoutPlan(createStations(101), 'row.37'), 'row.37').text).toBe('37');
  });
});

test('grows the text with the font scale', () => {
  const figure = createWallFigure(432, 288, [createDimension('length', 0, 432)]);
  const getFontSize = (fontScale: number) =>
    getLabel(layoutFigure(figure, { ...CARD, fontScale }), 'length').fontSize;
  expect(getFontSize(1.5) / getFontSize(1)).toBeCloseTo(1.5);
});

test.each([CARD, { width: 1200, height: 800 }])(
  'keeps a caption just below its point on a sheet of %o',
  (size) => {
    const caption = {
      type: 'caption',
      key: 'seat',
      text: 'Seat',
      isPermanent: true,
      direction: -90,
    };
    const figure = createWallFigure(432, 288, [{ ...caption, point: { x: 216, y: 0 } }]);
    const layout = layoutFigure(figure, size);
    const wallBottom = Math.max(
      ...getPolylines(layout, 'wall').flatMap(({ points }) => points.map(({ y }) => y)),
    );
    const gap = getLabel(layout, 'seat').center.y - wallBottom;

    expect(gap).toBeGreaterThan(8);
    expect(gap).toBeLessThan(20);
  },
);
