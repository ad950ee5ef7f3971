import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../dev/testing/renderApp';
import { GlossaryText } from './GlossaryText';

const SENTENCE = 'The hip climbs over a longer run.';

test('shows the whole sentence', async () => {
  await renderApp({ children: <GlossaryText>{SENTENCE}</GlossaryText> });

  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test("a tap on a term opens the term's definition and drawing", async () => {
  await renderApp({ children: <GlossaryText>{SENTENCE}</GlossaryText> });

  await press('run', 'link');

  expect(
    screen.getByText(/outside of the wall plate to the center of the ridge/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Drawing that marks the run')).toBeOnTheScreen();
});
