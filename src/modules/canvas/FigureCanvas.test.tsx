import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { buildGuideFigure } from '../calculators';
import { FigureCanvas } from './FigureCanvas';

test('renders before its size is measured', async () => {
  const figure = buildGuideFigure(
    { calculatorId: 'equal-hip', inputs: {}, unitSystem: 'imperialFraction' },
    undefined,
  );

  await renderApp({ children: <FigureCanvas figure={figure} /> });

  expect(screen.getByRole('img')).toBeOnTheScreen();
});
