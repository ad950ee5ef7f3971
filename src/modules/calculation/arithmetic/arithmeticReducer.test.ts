import { MAX_TAPE_LINE_COUNT } from '../../../constants/arithmetic';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { formatTokens } from '../../calculators';
import { reduceArithmetic, INITIAL_STATE, listTokens } from './arithmeticReducer';
import { describeReadout } from './describeReadout';

function toAction(key) {
  if ('+−×÷'.includes(key)) return { type: 'operator', operator: key };
  if (`'"`.includes(key)) return { type: 'unit', text: key };
  if (key === '=') return { type: 'equals', unitSystem: 'imperialFraction' };
  if (key === '<') return { type: 'backspace' };
  if (key === 'C') return { type: 'clear' };
  return { type: 'insert', text: key };
}

/** One key for each character. `<` is backspace and `C` is Clear. */
function pressKeys(keys, state = INITIAL_STATE) {
  return [...keys].map(toAction).reduce(reduceArithmetic, state);
}

function reuseLine(state, index) {
  return reduceArithmetic(state, { type: 'reuse', operand: state.tape[index].result });
}

function getExpression(state) {
  return formatTokens(listTokens(state), DEFAULT_SETTINGS).join(' ');
}

function getReadout(state) {
  return describeReadout(state, DEFAULT_SETTINGS);
}

test.each([
  ['keeps the second of two operators', '8+×2', '8 × 2'],
  ['ignores an operator with nothing before it', '×2', '2'],
  ['starts a negative number with minus', '−2', '− 2'],
  ['reopens a number when its operator is deleted', '12+<<', '1'],
  ['continues from a result with an operator', '2+3=×2', '5 × 2'],
  ['starts afresh with a digit after a result', '2+3=7', '7'],
  ['keeps a result when a unit key has no number', `2+3='`, '5'],
  ['deletes a result whole', '20+3=<', ''],
])('%s', (_name, keys, expected) => {
  expect(getExpression(pressKeys(keys))).toBe(expected);
});

test('shows the running result while an operator waits for its number', () => {
  expect(getReadout(pressKeys(`2'+3'×`)).text).toBe(`5' 0"`);
});

test('carries a result on at its exact value', () => {
  expect(getReadout(pressKeys(`10'÷7=×700`)).text).toBe(`1000' 0"`);
});

test('reuses a tape line at its exact value', () => {
  expect(getReadout(reuseLine(pressKeys(`10'÷7=C700×`), 0)).text).toBe(`1000' 0"`);
});

test('replaces the number being typed with a reused line', () => {
  expect(getExpression(reuseLine(pressKeys('2+3=C1+99'), 0))).toBe('1 + 5');
});

test('refuses to divide a length by a reused area', () => {
  expect(getReadout(reuseLine(pressKeys(`2'×3'=C8'÷`), 0)).message).toBe(
    'Only an area can be divided by an area.',
  );
});

test('refuses to divide by a result that is zero but for floating-point error', () => {
  expect(getReadout(reuseLine(pressKeys('.1+.2−.3=C8÷'), 0)).message).toBe(
    'You can’t divide by zero.',
  );
});

test('holds back an error while its number is being typed', () => {
  expect(getReadout(pressKeys('8÷0'))).toEqual({ status: 'blank' });
});

test('keeps a refused expression for correction', () => {
  expect(getReadout(pressKeys('8÷0=.5')).text).toBe('16');
});

test('prints a result once, however often equals is pressed', () => {
  expect(pressKeys('2+3===').tape).toHaveLength(1);
});

test('keeps the tape on Clear', () => {
  expect(pressKeys('2+3=C').tape).toHaveLength(1);
});

test('drops the oldest line from a full tape', () => {
  const { tape } = pressKeys('0' + '+1='.repeat(MAX_TAPE_LINE_COUNT + 1));
  expect([tape.length, tape[0].result.value]).toEqual([MAX_TAPE_LINE_COUNT, 2]);
});

test('continues from a result with an operator from a hardware keyboard', () => {
  const state = reduceArithmetic(pressKeys('2+3='), { type: 'setEntry', text: '*4' });
  expect(getReadout(state).text).toBe('20');
});
