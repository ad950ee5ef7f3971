import { editText } from './editText';

describe('a fraction key', () => {
  test.each([
    ['adds its own hyphen after whole inches', `12' 6`, `12' 6-3/8`],
    ['adds a gap after feet', `12'`, `12' 3/8`],
    ['stands alone in an empty field', '', '3/8'],
    ['goes inside the inch mark', '6"', '6-3/8"'],
    ['replaces the fraction before it', '6-1/4', '6-3/8'],
    ['takes the position of a typed space', '6 ', '6-3/8'],
  ])('%s', (_name, text, expectedText) => {
    expect(editText(text, { type: 'fraction', text: '3/8' })).toBe(expectedText);
  });
});

describe('a unit key', () => {
  test('does nothing in an empty field', () => {
    expect(editText('', { type: 'unit', text: "'" })).toBe('');
  });

  test('replaces a unit that was pressed by mistake', () => {
    expect(editText('12"', { type: 'unit', text: "'" })).toBe(`12'`);
  });

  test('separates a metric unit from its number', () => {
    expect(editText('3.6', { type: 'unit', text: 'm' })).toBe('3.6 m');
  });
});

test('leaves a gap between feet and the next digit', () => {
  expect(editText(`11'`, { type: 'insert', text: '1' })).toBe(`11' 1`);
});

test('ignores a second space', () => {
  expect(editText('6 ', { type: 'insert', text: ' ' })).toBe('6 ');
});

test('ignores digits past the length limit', () => {
  const text = '1'.repeat(20);
  expect(editText(text, { type: 'insert', text: '1' })).toBe(text);
});

test('deletes a metric unit whole, so that millimeters never become meters', () => {
  expect(editText('3600 mm', { type: 'backspace' })).toBe('3600');
});
