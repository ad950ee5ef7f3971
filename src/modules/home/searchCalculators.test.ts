import { listCalculators } from '../calculators';
import { searchCalculators } from './searchCalculators';

function searchIds(query: string): string[] {
  return searchCalculators(listCalculators(), query).map(({ id }) => id);
}

test('keeps every calculator for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(listCalculators().length);
});

test.each(listCalculators())('finds $name by its whole name', ({ id, name }) => {
  expect(searchIds(name)).toContain(id);
});

test.each([
  ['bastard', 'irregular-hip'],
  ['gazebo', 'octagon'],
])('finds the trade word "%s"', (query, id) => {
  expect(searchIds(query)).toContain(id);
});

test('matches the start of a word in any case', () => {
  expect(searchIds('EYEB')).toEqual(['eyebrow-dormer']);
});

test('requires every word, in any order', () => {
  expect(searchIds('dormer barrel')).toEqual(['barrel-dormer']);
});

test('matches a plural', () => {
  expect(searchIds('gazebos')).toContain('octagon');
});

test.each(["carpenter's", 'carpenter’s', 'carpenters'])('ignores the apostrophe in %s', (query) => {
  expect(searchIds(query)).toContain('carpenter');
});

test('treats pattern characters as plain text', () => {
  expect(searchIds('(*')).toEqual([]);
});
