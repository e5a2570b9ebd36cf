import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { showToast } from '@/services/toast';
import { renderScreen } from '@/testing/render';
import { press } from '@/testing/user';

import { Button } from './Button';
import { Sheet } from './Sheet';

function Subject() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet dirty open={open} title="A form" onClose={() => setOpen(false)} />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('each sheet puts away the keyboard that would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderScreen(Subject);
  press('Open');
  expect(dismiss).toHaveBeenCalledTimes(1);
  press('Close');
  expect(dismiss).toHaveBeenCalledTimes(2);
});

test('the back button answers the sheet on top, and leaves the screen be', async () => {
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const goBack = () => act(async () => [...handlers].reverse().some((handle) => handle()));
  await renderScreen(Subject);
  press('Open');

  await goBack();
  expect(screen.queryByRole('heading', { name: 'A form' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  await goBack();
  expect(screen.getByRole('heading', { name: 'A form' })).toBeOnTheScreen();
});

test('a toast is not shown in the overlay that hides the app from VoiceOver', async () => {
  await renderScreen(Subject);
  await act(async () => showToast({ message: 'Saved' }));
  await screen.findByText('Saved');
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);
});
