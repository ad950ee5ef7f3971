import { preventLineBreaks } from './preventLineBreaks';

test.each([
  [`Enter at least 5' 0"`, `Enter at least 5'\u00A0\u00A00"`],
  [`a seat of 2-5/8" or less`, `a seat of 2-\u20605/8" or less`],
  [`11' 1-13/16" long`, `11'\u00A0\u00A01-\u206013/16" long`],
  ['as in 6 3/16', 'as in 6\u00A0\u00A03/16'],
  ['at 600 mm from 4.2 m stock', 'at 600\u00A0mm from 4.2\u00A0m stock'],
  [`tan(26° 34')`, `tan(26°\u00A034')`],
])('joins the measurement in %s', (text, expected) => {
  expect(preventLineBreaks(text)).toBe(expected);
});

test('keeps a lumber size with its member', () => {
  expect(preventLineBreaks('2×10 ridge')).toBe('2×10\u00A0ridge');
});

test('keeps a separator with the text before it', () => {
  expect(preventLineBreaks('Sleepers · No overhang')).toBe('Sleepers\u00A0· No overhang');
});

test('leaves the spaces between measurements and words breakable', () => {
  const text = `2 marks on 14' stock, 12' × 18"`;
  expect(preventLineBreaks(text)).toBe(text);
});
