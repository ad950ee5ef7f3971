import { MILLIMETERS_PER_INCH } from '../../../constants/units';
import type { Point } from '../../../models/Geometry';
import type { UnitSystem } from '../../../models/Settings';
import { getUnitFamily } from '../../units';
import type { TemplatePage } from './TemplatePage';

const RULERS = {
  imperial: { unitLength: 1, unitCount: 6, ticksPerUnit: 4, label: '6"' },
  metric: {
    unitLength: 10 / MILLIMETERS_PER_INCH,
    unitCount: 15,
    ticksPerUnit: 2,
    label: '150 mm',
  },
};

/** Lets the user confirm with a tape that the printer did not scale the page. */
export function drawCheckRuler(page: TemplatePage, start: Point, unitSystem: UnitSystem): void {
  const ruler = RULERS[getUnitFamily(unitSystem)];
  const end = { x: start.x + ruler.unitLength * ruler.unitCount, y: start.y };
  page.drawLine([start, end], 'mark');
  for (let tick = 0; tick <= ruler.unitCount * ruler.ticksPerUnit; tick++) {
    const x = start.x + (tick * ruler.unitLength) / ruler.ticksPerUnit;
    const height = tick % ruler.ticksPerUnit === 0 ? 0.16 : 0.07;
    page.drawLine(
      [
        { x, y: start.y },
        { x, y: start.y + height },
      ],
      'mark',
    );
  }
  page.drawText(`Must measure ${ruler.label}`, { x: end.x + 0.1, y: end.y }, { size: 8 });
}
