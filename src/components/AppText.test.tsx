import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { AppText } from './AppText';

test('follows a change of the system text size while the app runs', async () => {
  const { fontScale } = await renderApp({ children: <AppText>Rafter</AppText> });

  act(() => fontScale.setValue(2));

  expect(screen.getByText('Rafter')).toHaveStyle({ fontSize: 34 });
});

test('grows no further than maxScale', async () => {
  await renderApp({ fontScale: 2, children: <AppText maxScale={1.5}>Rafter</AppText> });

  expect(screen.getByText('Rafter')).toHaveStyle({ fontSize: 25.5 });
});
