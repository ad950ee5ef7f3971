import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import { GLOSSARY_TERMS } from './terms';

export interface SentenceSegment {
  text: string;
  term?: GlossaryTerm;
}

const TERMS_BY_FORM = new Map(
  GLOSSARY_TERMS.flatMap((term) =>
    [term.name, ...(term.aliases ?? []), ...(term.inflections ?? [])].map(
      (form) => [form.toLowerCase(), term] as const,
    ),
  ),
);

// Longest first, so that "common difference" is not read as "common".
const FORMS = [...TERMS_BY_FORM.keys()].sort((first, second) => second.length - first.length);
const FORM_PATTERN = new RegExp(`\\b(${FORMS.join('|')})\\b`, 'i');

/** Splits `sentence` so that the first mention of each glossary term is a segment of its own. */
export function linkTerms(sentence: string): SentenceSegment[] {
  const linkedTerms = new Set<GlossaryTerm>();
  return sentence
    .split(FORM_PATTERN)
    .filter((text) => text !== '')
    .map((text) => {
      const term = TERMS_BY_FORM.get(text.toLowerCase());
      if (!term || linkedTerms.has(term)) return { text };
      linkedTerms.add(term);
      return { text, term };
    });
}
