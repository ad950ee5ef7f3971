// A pitch such as 8/12 is one word, and so is a word with an apostrophe. The ranges are the
// accented Latin letters, without × and ÷, and the combining accents.
const WORD_PATTERN = /\d+\/\d+|[a-z\dÀ-ÖØ-öø-ž\u0300-\u036f]+(?:['’][a-z]+)?/gi;
const PLAIN_WORD_PATTERN = /^[a-z\d/]+$/;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’]/g;
const PLURAL_SUFFIX_PATTERN = /(ch|sh|ss|x)es$|([^sui])s$/;

const STOP_WORDS = new Set(
  'a an and are as at by can do does for from how i in is it its my of on or the to what with'.split(
    ' ',
  ),
);

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** Each word of `text` with the index of its first character. */
export function locateWords(text: string): { word: string; start: number }[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({ word: match[0], start: match.index }));
}

/** The indexed form of a word: lowercase, unaccented and singular. A stop word has none. */
export function toToken(word: string): string | null {
  const lowercaseWord = word.toLowerCase();
  const plainWord = PLAIN_WORD_PATTERN.test(lowercaseWord)
    ? lowercaseWord
    : lowercaseWord.normalize('NFD').replace(ACCENT_OR_APOSTROPHE_PATTERN, '');
  if (plainWord === '' || STOP_WORDS.has(plainWord)) return null;
  return plainWord.length > 3 ? plainWord.replace(PLURAL_SUFFIX_PATTERN, '$1$2') : plainWord;
}

export function tokenizeText(text: string): string[] {
  return splitWords(text).flatMap((word) => toToken(word) ?? []);
}
