import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from './renderApp';

const KEY_NAMES: Record<string, string> = { "'": 'Feet', '"': 'Inches', '/': 'Fraction slash' };

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Opens a calculator from Home. The blade is off unless `options` sets its speed. */
export async function openCalculator(calculatorName: string, options: RenderOptions = {}) {
  const app = await renderApp({ ...options, settings: { bladeSpeed: 0, ...options.settings } });
  await press(calculatorName);
  await screen.findByRole('button', { name: 'Reset' });
  return app;
}

/** Presses the app's own key for each character. */
export function pressKeys(text: string): void {
  for (const character of text) {
    fireEvent.press(screen.getByRole('button', { name: KEY_NAMES[character] ?? character }));
  }
}

/** Types into fields by label, as a paste would. */
export function fillFields(texts: Record<string, string>): void {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function calculate(
  calculatorName: string,
  texts: Record<string, string>,
  options?: RenderOptions,
) {
  const app = await openCalculator(calculatorName, options);
  fillFields(texts);
  await press('Calculate');
  return app;
}
