import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { press, renderApp } from '../../dev/testing/renderApp';
import { type ToastOptions, useToast } from '../hooks/useToast';
import { Button } from './Button';

function ToastButton(options: ToastOptions) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

test('shows a toast for its duration', async () => {
  await renderApp({ children: <ToastButton message="Copied" durationMs={5000} /> });
  fireEvent.press(screen.getByText('Show'));

  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
});

test('announces a length in a toast as words', async () => {
  await renderApp({ children: <ToastButton message={`Copied 13' 5"`} /> });

  await press('Show');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Copied 13 feet 5 inches',
  );
});

test('shows a repeated message once', async () => {
  await renderApp({ children: <ToastButton message="Copied" /> });

  await press('Show');
  await press('Show');

  expect(screen.getAllByText('Copied')).toHaveLength(1);
});

test('stacks toasts that have an action', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  await renderApp({ children: <ToastButton message="Deleted" action={action} /> });

  await press('Show');
  await press('Show');

  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(2);
});

test('runs the action and dismisses its toast', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  await renderApp({ children: <ToastButton message="Deleted" action={action} /> });
  await press('Show');

  await press('Undo');

  expect(action.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});
