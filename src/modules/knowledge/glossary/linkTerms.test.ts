import { linkTerms } from './linkTerms';
import { GLOSSARY_TERMS } from './terms';

function listLinks(sentence: string): [string, string][] {
  return linkTerms(sentence).flatMap(({ text, term }) => (term ? [[text, term.id]] : []));
}

test('links terms in any case and in the plural', () => {
  expect(listLinks('Jacks share the run.')).toEqual([
    ['Jacks', 'jack'],
    ['run', 'run'],
  ]);
});

test('prefers the longest term', () => {
  expect(listLinks('Subtract the common difference.')).toEqual([
    ['common difference', 'common-difference'],
  ]);
});

test('links only the first mention of a term', () => {
  expect(listLinks('One hip meets the other hips.')).toEqual([['hip', 'hip']]);
});

test('does not link part of a word', () => {
  expect(listLinks('A template runs through the ship.')).toEqual([]);
});

test('keeps every character of the sentence', () => {
  const sentence = 'The hip’s run is √2 × the common’s (16.97 for 12).';
  const segments = linkTerms(sentence);
  expect(segments.map(({ text }) => text).join('')).toBe(sentence);
});

test.each(GLOSSARY_TERMS)('every form of $name links to it', (term) => {
  const forms = [term.name, ...(term.aliases ?? []), ...(term.inflections ?? [])];
  expect(forms.map(listLinks)).toEqual(forms.map((form) => [[form, term.id]]));
});
