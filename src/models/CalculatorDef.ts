import { z } from 'zod/v3';

import {
  LENGTH_DISPLAY_UNITS,
  PITCH_DISPLAY_UNITS,
  quantitiesSchema,
  quantityKindSchema,
} from './Quantity';

/** In the order that Home lists them. */
export const FAMILIES = [
  'Hip roofs',
  'Polygon/Tower',
  'Bay windows',
  'Dormers',
  'Ellipse',
  'Vaults',
  'Timber',
  'Utility',
] as const;

const quantityFields = {
  key: z.string(),
  label: z.string(),
  /** Its name inside a formula note. The default is the label in lower case. */
  term: z.string().optional(),
};

export const inputDefSchema = z.strictObject({
  ...quantityFields,
  kind: quantityKindSchema.exclude(['area']),
  /** Replaces the label in the summary above the results, where a line holds several inputs. */
  shortLabel: z.string().optional(),
  /** Where it is measured: "outside of wall to center of ridge". */
  hint: z.string().optional(),
  required: z.boolean().default(false),
  /** Inclusive limits. Without them, a length or pitch has the limits in `constants/limits`. */
  min: z.number().optional(),
  max: z.number().optional(),
  isZeroAllowed: z.boolean().default(false),
  /** The message code reported instead of the general one for any value outside the limits. */
  rangeErrorCode: z.string().optional(),
  /** A default that follows another input comes from the solver's `resolveInputs` instead. */
  default: z.number().optional(),
  metricDefaultMillimeters: z.number().optional(),
  /** A record stores this input even when `resolveInputs` chose it, as it does a hip's depth. */
  isAlwaysStored: z.boolean().default(false),
  /** The key of the field that can be switched to take this input instead: `run` for `span`. */
  alternativeTo: z.string().optional(),
  /** `lumber` inputs are collapsed under "Lumber and spacing". */
  section: z.enum(['main', 'lumber']).default('main'),
  /** The last typed value is offered the next time. */
  isRemembered: z.boolean().default(false),
  /** The field offers the sizes in `STOCK_DEPTHS`. */
  offersStockDepths: z.boolean().default(false),
  /** The keypad also has the length units of the other unit system. */
  offersAllUnits: z.boolean().default(false),
  /** On `hipDepth` and `ridgeDepth`, what the lumber summary calls that stock: "valleys", "ledger". */
  stockName: z.string().optional(),
});

const displayUnitSchema = z.enum([...LENGTH_DISPLAY_UNITS, ...PITCH_DISPLAY_UNITS]);

export const outputDefSchema = z.strictObject({
  ...quantityFields,
  kind: quantityKindSchema,
  /** Placeholders name inputs and outputs: `{run} ÷ cos({pitch})`. Tests evaluate it. */
  formulaNote: z.string(),
  /** The sentence in Steps that tells an apprentice why the formula holds. */
  explanation: z.string(),
  /** The first case whose conditions all hold replaces the formula note and the explanation. */
  cases: z
    .array(
      z.strictObject({
        /** Input keys that were all given. */
        whenGiven: z.array(z.string()).optional(),
        /** The code of a notice that the calculation has. */
        whenNotice: z.string().optional(),
        formulaNote: z.string(),
        explanation: z.string(),
      }),
    )
    .optional(),
  /** Where it is measured from or marked, when the label leaves doubt. */
  hint: z.string().optional(),
  /** The solver leaves it out for some inputs, and its row is then hidden. */
  isOptional: z.boolean().default(false),
  /** Its row and its step are hidden in imperial units. */
  isMetricOnly: z.boolean().default(false),
  /** The row is always shown in this unit, whatever the settings. Its value stays inches or degrees. */
  displayUnit: displayUnitSchema.optional(),
  hawkindaleCode: z.string().optional(),
  /** The angle is also shown as two numbers on a framing square. */
  hasSquarePair: z.boolean().default(false),
  /**
   * The angle is this cut of a hip, valley or wall rafter, whose pair has the roof's unit rise. Null
   * overrides a catalog's value.
   */
  hipCut: z.enum(['plumb', 'level']).nullish(),
  /** Over 45°, its complement and how to cut it are also shown. */
  isSawBevel: z.boolean().default(false),
});

const tableDefSchema = z.strictObject({
  key: z.string(),
  title: z.string(),
  /** Says where each column is measured from. */
  note: z.string(),
  columns: z.array(
    z.strictObject({ key: z.string(), label: z.string(), kind: quantityKindSchema }),
  ),
});

/** A catalog key, a catalog key with fields that override the catalog's, or a whole definition. */
const entrySchema = z.union([
  z.string().transform((key) => ({ key })),
  z.object({ key: z.string() }).passthrough(),
]);

/** Message templates by error or notice code. */
const messagesSchema = z.record(z.string(), z.string()).default({});

/** Definitions that several calculators or variants refer to by key. */
export const catalogSchema = z.strictObject({
  inputs: z.array(entrySchema).default([]),
  outputs: z.array(entrySchema).default([]),
  tables: z.array(tableDefSchema).default([]),
  messages: messagesSchema,
});

const variantFileSchema = z.strictObject({
  id: z.string().default('default'),
  /** Names the variant in the selector of a calculator that has several. */
  label: z.string().optional(),
  /** `arithmetic` replaces the form and results with the tape panel. */
  panel: z.enum(['form', 'arithmetic']).default('form'),
  inputs: z.array(entrySchema),
  /** Valid inputs, drawn in the guide until the user's own are valid. */
  exampleInputs: quantitiesSchema,
  outputGroups: z.array(
    z.strictObject({
      title: z.string(),
      /** Prefixes the group's keys, and each placeholder that has a prefixed form: `main`. */
      side: z.string().optional(),
      outputs: z.array(entrySchema),
    }),
  ),
  tables: z.array(z.union([z.string(), tableDefSchema])).default([]),
  /** The result that a saved record shows, and its caption. The first key with a value is used. */
  headlines: z.array(z.strictObject({ key: z.string(), label: z.string() })),
});

/** The contents of a calculator's `definition.json`. */
export const calculatorFileSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  /** The name on a pinned tile. */
  shortName: z.string(),
  description: z.string(),
  family: z.enum(FAMILIES),
  /** Trade words that Home's search also matches. */
  keywords: z.array(z.string()),
  helpUrl: z.string().url(),
  /** SVG path data of its line icon, stroked in a 48 × 48 box. */
  iconPath: z.string(),
  messages: messagesSchema,
  variants: z.array(variantFileSchema).nonempty(),
});

export type DisplayUnit = z.infer<typeof displayUnitSchema>;
export type InputDef = z.infer<typeof inputDefSchema>;
export type OutputDef = z.infer<typeof outputDefSchema>;
export type TableDef = z.infer<typeof tableDefSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
export type VariantFile = z.infer<typeof variantFileSchema>;

export interface OutputGroup {
  title: string;
  outputs: OutputDef[];
}

export interface VariantDef extends Omit<VariantFile, 'inputs' | 'outputGroups' | 'tables'> {
  inputs: InputDef[];
  outputGroups: OutputGroup[];
  /** The outputs of every group, in order. */
  outputs: OutputDef[];
  tables: TableDef[];
  messages: Record<string, string>;
}

export interface CalculatorDef extends Omit<
  z.infer<typeof calculatorFileSchema>,
  'variants' | 'messages'
> {
  /** The first is the default. */
  variants: [VariantDef, ...VariantDef[]];
}
