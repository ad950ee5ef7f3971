import type { Page } from '@playwright/test';

import type { CalculatorDef, InputDef, VariantDef } from '../../src/models/CalculatorDef';
import { DEFAULT_SETTINGS } from '../../src/models/Settings';
import { listCalculators } from '../../src/modules/calculators';
import { formatQuantity } from '../../src/modules/units';
import { fillFields, showResults } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { press } from '../support/test';

function listExampleTexts({ inputs, exampleInputs }: VariantDef): [string, string][] {
  const isMainField = ({ section, alternativeTo }: InputDef) =>
    section === 'main' && alternativeTo === undefined;
  return inputs.filter(isMainField).flatMap(({ key, label, kind }) => {
    const value = exampleInputs[key];
    return value === undefined ? [] : [[label, formatQuantity(kind, value, DEFAULT_SETTINGS)]];
  });
}

async function fillExample(page: Page, calculator: CalculatorDef, variant: VariantDef) {
  await press(page, calculator.name);
  if (calculator.variants.length > 1) await press(page, variant.label ?? variant.id, 'radio');
  await fillFields(page, Object.fromEntries(listExampleTexts(variant)));
}

for (const calculator of listCalculators()) {
  for (const variant of calculator.variants.filter(({ panel }) => panel === 'form')) {
    const name = calculator.variants.length > 1 ? `${calculator.id}-${variant.id}` : calculator.id;

    defineScene(`form-${name}`, {}, (page) => fillExample(page, calculator, variant));

    defineScene(`results-${name}`, { bladeSpeed: 0 }, async (page) => {
      await fillExample(page, calculator, variant);
      await showResults(page);
    });
  }
}
