import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { locateWords, tokenizeText, toToken } from './tokens';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` so that each word whose token is in `tokens` is a segment of its own. */
export function splitMatches(text: string, tokens: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { word, start } of locateWords(text)) {
    const token = toToken(word);
    if (token === null || !tokens.includes(token)) continue;
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: word, isMatch: true });
    offset = start + word.length;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** The keywords or summary that explain a match, when the title shows none of `tokens`. */
export function findMatchContext(
  entry: KnowledgeEntry,
  tokens: readonly string[],
): string | undefined {
  const hasMatch = (text: string) => tokenizeText(text).some((token) => tokens.includes(token));
  if (tokens.length === 0 || hasMatch(entry.title)) return undefined;
  if (entry.summary !== undefined && hasMatch(entry.summary)) return entry.summary;
  return `Tagged ${entry.keywords.filter(hasMatch).join(', ')}`;
}
