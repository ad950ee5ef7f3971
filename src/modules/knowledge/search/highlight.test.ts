import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { findMatchContext, splitMatches } from './highlight';

const ENTRY: KnowledgeEntry = {
  id: 'entry',
  title: 'Cutting a hip',
  summary: 'Mark the backing first.',
  topic: 'geometry',
  kind: 'technique',
  calculatorIds: [],
  url: 'https://example.com/',
  keywords: ['cheek cut', 'drop'],
  source: 'Example',
};

function listMatches(text: string, tokens: string[]): string[] {
  return splitMatches(text, tokens).flatMap((segment) => (segment.isMatch ? [segment.text] : []));
}

test('marks whole words as they are written', () => {
  expect(listMatches('Hips and a hipped tréteau', ['hip', 'treteau'])).toEqual(['Hips', 'tréteau']);
});

test('keeps every character of the text', () => {
  const text = 'Backing an 8/12 hip: backing, again';
  const segments = splitMatches(text, ['backing', '8/12']);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

test('gives no context for a match in the title', () => {
  expect(findMatchContext(ENTRY, ['hip'])).toBeUndefined();
});

test('gives the summary as context for a match in it', () => {
  expect(findMatchContext(ENTRY, ['backing'])).toBe('Mark the backing first.');
});

test('gives the matching keywords as context otherwise', () => {
  expect(findMatchContext(ENTRY, ['cheek'])).toBe('Tagged cheek cut');
});
