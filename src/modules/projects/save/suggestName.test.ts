import { suggestName } from './suggestName';

test('suggests the base name while it is free', () => {
  expect(suggestName('Octagon', ['Porch'])).toBe('Octagon');
});

test('numbers a name that is taken', () => {
  expect(suggestName('Octagon', ['Octagon', 'Octagon 2'])).toBe('Octagon 3');
});

test('keeps a numbered name within 60 characters', () => {
  const longest = 'x'.repeat(60);
  expect(suggestName(longest, [longest])).toBe(`${'x'.repeat(58)} 2`);
});
