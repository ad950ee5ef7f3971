import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { press, renderApp } from '../../dev/testing/renderApp';
import { Button } from './Button';

function CrashButton() {
  const [isPressed, setIsPressed] = useState(false);
  if (isPressed) throw new Error('Injected render failure.');
  return <Button label="Crash" onPress={() => setIsPressed(true)} />;
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ children: <CrashButton /> });
  await press('Crash');
});

afterEach(() => jest.restoreAllMocks());

test('replaces a crashed screen with an explanation', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('offers a way back into the app', async () => {
  await press('Back to calculators');

  expect(screen.getByRole('button', { name: 'Crash' })).toBeOnTheScreen();
});
