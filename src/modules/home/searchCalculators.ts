import type { CalculatorDef } from '../../models/CalculatorDef';

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s\-/,.]+/)
    .filter((word) => word !== '');
}

/** Keeps the calculators where each word of `query` starts a word of the name, family or keywords. */
export function searchCalculators(calculators: CalculatorDef[], query: string): CalculatorDef[] {
  const queryWords = splitWords(query);
  return calculators.filter(({ name, family, keywords }) => {
    const words = splitWords([name, family, ...keywords].join(' '));
    return queryWords.every((queryWord) =>
      words.some((word) => word.startsWith(queryWord) || `${word}s` === queryWord),
    );
  });
}
