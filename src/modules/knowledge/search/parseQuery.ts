import { SYNONYM_GROUPS } from './synonyms';
import { tokenizeText } from './tokens';

type Phrase = string[];

/** One idea in a query: the tokens as typed, and the other names for it. */
export interface QueryClause {
  phrase: Phrase;
  synonyms: Phrase[];
}

// These limits bound the search time for pasted text.
const MAX_QUERY_LENGTH = 140;
const MAX_TOKEN_COUNT = 6;
const MAX_TOKEN_LENGTH = 24;

const SINGLE_LETTER_PATTERN = /^[a-z]$/;

const SYNONYM_CLAUSES: QueryClause[] = SYNONYM_GROUPS.flatMap((group) => {
  const phrases = group.map(tokenizeText);
  return phrases.map((phrase) => ({
    phrase,
    synonyms: phrases.filter((other) => other !== phrase),
  }));
}).sort((first, second) => second.phrase.length - first.phrase.length);

/** Returns no clauses for a query with nothing to search for, such as punctuation or one letter. */
export function parseQuery(query: string): QueryClause[] {
  // A single letter is the start of a word, and a prefix of most of the index.
  const tokens = [...new Set(tokenizeText(query.slice(0, MAX_QUERY_LENGTH)))]
    .filter((token) => !SINGLE_LETTER_PATTERN.test(token))
    .slice(0, MAX_TOKEN_COUNT)
    .map((token) => token.slice(0, MAX_TOKEN_LENGTH));
  return groupTokens(tokens);
}

function groupTokens(tokens: string[]): QueryClause[] {
  if (tokens.length === 0) return [];
  const clause = SYNONYM_CLAUSES.find(({ phrase }) =>
    phrase.every((token, index) => token === tokens[index]),
  ) ?? { phrase: tokens.slice(0, 1), synonyms: [] };
  return [clause, ...groupTokens(tokens.slice(clause.phrase.length))];
}
