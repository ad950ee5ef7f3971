import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { press, renderApp } from '../../dev/testing/renderApp';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NoteForm() {
  const [note, setNote] = useState('');
  useDiscardGuard(note !== '');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function NoteSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Add a note" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <NoteForm />
    </Sheet>
  );
}

async function closeWithTypedText(): Promise<void> {
  await renderApp({ children: <NoteSheet /> });
  fireEvent.changeText(screen.getByLabelText('Note'), 'Crown up');
  await press('Close');
}

afterEach(() => jest.restoreAllMocks());

test('closes at once when nothing was typed', async () => {
  await renderApp({ children: <NoteSheet /> });

  await press('Close');

  expect(screen.queryByText('Add a note')).not.toBeOnTheScreen();
});

test('keeps typed text when the user goes on editing', async () => {
  await closeWithTypedText();

  await press('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Crown up');
});

test('closes when the user discards typed text', async () => {
  await closeWithTypedText();

  await press('Discard');

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test("closes on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ children: <NoteSheet /> });

  // Android calls the newest listener first, and stops at the one that handles the press.
  const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
  await act(async () => listeners.some((listener) => listener()));

  expect(screen.queryByText('Add a note')).not.toBeOnTheScreen();
});
