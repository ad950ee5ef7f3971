import { INPUT_MESSAGES } from '../../../constants/inputMessages';
import {
  type Catalog,
  inputDefSchema,
  type OutputDef,
  outputDefSchema,
  type OutputGroup,
  type TableDef,
  type VariantDef,
  type VariantFile,
} from '../../../models/CalculatorDef';
import { replacePlaceholders } from './placeholders';
import { prefixKey } from './sideKeys';

interface Entry {
  key: string;
}

/** Later catalogs override the fields of earlier ones, and `entry` overrides them all. */
function mergeWithCatalog(entry: Entry, catalogEntries: Entry[]): unknown {
  return Object.assign({}, ...catalogEntries.filter(({ key }) => key === entry.key), entry);
}

function findTable(entry: string | TableDef, catalog: Catalog): TableDef {
  if (typeof entry !== 'string') return entry;
  const table = catalog.tables.find(({ key }) => key === entry);
  if (!table) throw new Error(`No catalog defines the table "${entry}".`);
  return table;
}

function applySide(output: OutputDef, side: string, variantKeys: Set<string>): OutputDef {
  const prefixPlaceholders = (formulaNote: string) =>
    replacePlaceholders(formulaNote, (key) => {
      const sideKey = prefixKey(side, key);
      return `{${variantKeys.has(sideKey) ? sideKey : key}}`;
    });
  return {
    ...output,
    key: prefixKey(side, output.key),
    term: `${side} ${output.term ?? output.label.toLowerCase()}`,
    formulaNote: prefixPlaceholders(output.formulaNote),
    cases: output.cases?.map((outputCase) => ({
      ...outputCase,
      formulaNote: prefixPlaceholders(outputCase.formulaNote),
    })),
  };
}

function expandOutputGroups(file: VariantFile, catalog: Catalog): OutputGroup[] {
  const variantKeys = new Set([
    ...file.inputs.map(({ key }) => key),
    ...file.outputGroups.flatMap(({ side, outputs }) =>
      outputs.map(({ key }) => (side ? prefixKey(side, key) : key)),
    ),
  ]);
  return file.outputGroups.map(({ title, side, outputs }) => ({
    title,
    outputs: outputs
      .map((entry) => outputDefSchema.parse(mergeWithCatalog(entry, catalog.outputs)))
      .map((output) => (side ? applySide(output, side, variantKeys) : output)),
  }));
}

/** Replaces the catalog references in a variant with whole, validated definitions. */
export function expandVariant(file: VariantFile, catalog: Catalog): VariantDef {
  const outputGroups = expandOutputGroups(file, catalog);
  return {
    ...file,
    inputs: file.inputs.map((entry) =>
      inputDefSchema.parse(mergeWithCatalog(entry, catalog.inputs)),
    ),
    outputGroups,
    outputs: outputGroups.flatMap((group) => group.outputs),
    tables: file.tables.map((entry) => findTable(entry, catalog)),
    messages: { ...INPUT_MESSAGES, ...catalog.messages },
  };
}
