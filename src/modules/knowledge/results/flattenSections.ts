import type { ResultRow, ResultSection } from './buildSections';

export interface ListItem {
  key: string;
  row: ResultRow;
  /** Set on a section's first row. */
  sectionTitle?: string;
  isLastInSection: boolean;
}

/** A virtualized list takes one flat array, so each row carries its position in its section. */
export function flattenSections(sections: readonly ResultSection[]): ListItem[] {
  return sections.flatMap(({ title, rows }) =>
    rows.map((row, index) => ({
      key: getRowKey(row),
      row,
      sectionTitle: index === 0 ? title : undefined,
      isLastInSection: index === rows.length - 1,
    })),
  );
}

function getRowKey(row: ResultRow): string {
  switch (row.type) {
    case 'entry':
      return row.entry.id;
    case 'term':
      return `term.${row.term.id}`;
    case 'calculatorLink':
      return `calculator.${row.calculatorId}`;
  }
}
