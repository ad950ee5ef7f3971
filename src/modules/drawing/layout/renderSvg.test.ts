import { createWallFigure } from '../../../../dev/drawings/figureArbitraries';
import { THEMES } from '../../../constants/theme';
import type { Figure } from '../../../models/Drawing';
import { layoutFigure } from './layoutFigure';
import { renderSvg } from './renderSvg';

const PALETTE = THEMES.light.colors;

function renderFigure(figure: Figure): string {
  return renderSvg(layoutFigure(figure, { width: 224, height: 124 }), PALETTE);
}

test('states its size, so that it prints the same everywhere', () => {
  expect(renderFigure(createWallFigure(20, 10))).toMatch(
    /^<svg width="224" height="124" viewBox="0 0 224 124"/,
  );
});

test("strokes a shape in its role's color", () => {
  expect(renderFigure(createWallFigure(20, 10))).toContain(
    `<path d="M12 112L212 112L212 12L12 12Z" fill="none" stroke="${PALETTE.textMuted}"`,
  );
});

test('escapes the text of a label', () => {
  const point = { x: 10, y: 5 };
  const figure = createWallFigure(20, 10, [
    { type: 'caption', key: 'note', text: '<b> & 4"', point, isPermanent: true },
  ]);
  expect(renderFigure(figure)).toContain('>&lt;b&gt; &amp; 4&quot;</text>');
});

test('escapes the description', () => {
  const figure = { ...createWallFigure(20, 10), description: `12' 6" run` };
  expect(renderFigure(figure)).toContain('aria-label="12&#39; 6&quot; run"');
});
