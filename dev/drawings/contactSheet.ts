import { parseArgs } from 'node:util';

import { THEMES } from '../../src/constants/theme';
import { DEFAULT_SETTINGS, type UnitSystem } from '../../src/models/Settings';
import { getVariant } from '../../src/modules/calculators';
import { calculateValid } from '../testing/calculatorCases';
import { TILE_RENDERERS } from './contactSheetTiles';
import { writeContactSheet } from './writeContactSheet';

const USAGE = `Renders calculators' drawings into one PNG.

  tsx dev/drawings/contactSheet.ts <calculator>[:<variant>]... [<key>=<value>]... --out <file.png>

  <key>=<value>     Inches or degrees, over the example's inputs. An empty value removes the input.
  --show <list>     Any of ${Object.keys(TILE_RENDERERS).join(',')}. The default is views,frame.
  --select <key>    The selected key or mark.
  --size <w>x<h>    The default is 358x240.
  --font-scale <n>, --light, --metric`;

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string' },
    show: { type: 'string', default: 'views,frame' },
    select: { type: 'string' },
    size: { type: 'string', default: '358x240' },
    'font-scale': { type: 'string', default: '1' },
    light: { type: 'boolean' },
    metric: { type: 'boolean' },
  },
});

const references = positionals.filter((argument) => !argument.includes('='));
const assignments = positionals.filter((argument) => argument.includes('='));
const unitSystem: UnitSystem = flags.metric ? 'metric' : 'imperialFraction';
const { colors } = THEMES[flags.light ? 'light' : 'dark'];

function calculateReference(reference: string) {
  const [calculatorId = '', variant] = reference.split(':');
  const inputs = { ...getVariant({ calculatorId, variant }).definition.exampleInputs };
  for (const [key = '', value] of assignments.map((assignment) => assignment.split('='))) {
    if (value) inputs[key] = Number(value);
    else delete inputs[key];
  }
  return calculateValid({ calculatorId, variant, inputs, unitSystem });
}

function renderTiles(reference: string) {
  const [width = 0, height = 0] = flags.size.split('x').map(Number);
  const options = {
    calculation: calculateReference(reference),
    settings: { ...DEFAULT_SETTINGS, unitSystem },
    palette: colors,
    size: { width, height },
    fontScale: Number(flags['font-scale']),
    selectedKey: flags.select,
  };
  return flags.show
    .split(',')
    .flatMap((kind) => TILE_RENDERERS[kind]?.(options) ?? [])
    .map(({ title, svg }) => ({ title: `${reference} · ${title}`, svg }));
}

if (references.length === 0 || flags.out === undefined) {
  console.error(USAGE);
  process.exitCode = 1;
} else {
  void writeContactSheet(references.flatMap(renderTiles), colors, flags.out);
}
