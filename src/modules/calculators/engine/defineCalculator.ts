import {
  type CalculatorDef,
  calculatorFileSchema,
  type Catalog,
  catalogSchema,
} from '../../../models/CalculatorDef';
import type { Solver } from '../../../models/Solver';
import { expandVariant } from './expandVariant';

export interface Calculator {
  definition: CalculatorDef;
  /** By variant id. A calculator without variants has the one id `default`. */
  solvers: Record<string, Solver>;
}

interface CalculatorSource {
  /** The contents of `definition.json`. */
  definition: unknown;
  /** The contents of the catalog files that the definition refers to. */
  catalogs?: unknown[];
  solvers: Record<string, Solver>;
}

function mergeCatalogs(catalogs: Catalog[]): Catalog {
  return {
    inputs: catalogs.flatMap((catalog) => catalog.inputs),
    outputs: catalogs.flatMap((catalog) => catalog.outputs),
    tables: catalogs.flatMap((catalog) => catalog.tables),
    messages: Object.fromEntries(catalogs.flatMap((catalog) => Object.entries(catalog.messages))),
  };
}

export function defineCalculator({
  definition,
  catalogs = [],
  solvers,
}: CalculatorSource): Calculator {
  const { variants, messages, ...header } = calculatorFileSchema.parse(definition);
  let expandedVariants: CalculatorDef['variants'] | undefined;

  function expandVariants(): CalculatorDef['variants'] {
    const catalog = mergeCatalogs(
      [...catalogs, { messages }].map((contents) => catalogSchema.parse(contents)),
    );
    const [defaultVariant, ...otherVariants] = variants;
    return [
      expandVariant(defaultVariant, catalog),
      ...otherVariants.map((variant) => expandVariant(variant, catalog)),
    ];
  }

  return {
    definition: {
      ...header,
      // Expanded on first use, because the app's first screen needs only the header.
      get variants() {
        expandedVariants ??= expandVariants();
        return expandedVariants;
      },
    },
    solvers,
  };
}
