import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../dev/testing/renderApp';
import { GlossaryText } from './GlossaryText';

const SENTENCE = 'The hip climbs over a longer run.';

test('shows the whole sentence', async () => {
  await renderApp({ children: <GlossaryText>{SENTENCE}</GlossaryText> });

  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test("a tap on a term opens the term's definition and drawing", async () => {
  await renderApp({ children: <GlossaryText>{SENTENCE}</GlossaryText> });

  fireEvent.press(screen.getByText('run'));

  expect(
    screen.getByText(/outside of the wall plate to the center of the ridge/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Drawing that marks the run')).toBeOnTheScreen();
});

test('a tap beside the terms opens the first one', async () => {
  await renderApp({ children: <GlossaryText>{SENTENCE}</GlossaryText> });
  await press(SENTENCE);
  expect(screen.getByLabelText(/^Drawing that marks the hip/)).toBeOnTheScreen();
});

test('the sheet switches to another term of the sentence', async () => {
  await renderApp({ children: <GlossaryText>{SENTENCE}</GlossaryText> });
  await press(SENTENCE);
  await press('Run');
  expect(screen.getByLabelText('Drawing that marks the run')).toBeOnTheScreen();
});

test('a sentence without terms is not a button', async () => {
  await renderApp({ children: <GlossaryText>Measure twice.</GlossaryText> });
  expect(screen.queryByRole('button')).toBeNull();
});
