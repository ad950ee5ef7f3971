import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { FigureText } from './FigureText';

const LENGTH = `23' 10-29/32"`;

function getFontSize(): number {
  return StyleSheet.flatten(screen.getByText(LENGTH).props['style']).fontSize;
}

function layOutAtWidth(width: number): void {
  fireEvent(screen.getByText(LENGTH), 'layout', { nativeEvent: { layout: { width } } });
}

test('is spoken as words', async () => {
  await renderApp({ children: <FigureText>{`13' 5"`}</FigureText> });

  expect(screen.getByLabelText('13 feet 5 inches')).toBeOnTheScreen();
});

test('grows with the system text size', async () => {
  await renderApp({ fontScale: 1.5, children: <FigureText>{LENGTH}</FigureText> });

  expect(getFontSize()).toBe(36);
});

test('shrinks in proportion to a narrow width', async () => {
  await renderApp({ children: <FigureText variant="figureHero">{LENGTH}</FigureText> });
  layOutAtWidth(280);
  const fontSizeAt280 = getFontSize();

  layOutAtWidth(140);

  expect(fontSizeAt280).toBeLessThan(56);
  expect(getFontSize()).toBeCloseTo(fontSizeAt280 / 2);
});
