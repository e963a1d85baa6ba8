import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  addProject,
  addThread,
  fillFields,
  findHeading,
  findSheet,
  openTab,
  pressButton,
} from './support/actions';
import { renderApp } from './support/renderApp';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 336;

/** Opens the keyboard, and returns the host view of the topmost `KeyboardAvoidingView`. */
async function showKeyboard() {
  const view = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  await fireEventAsync(view, 'layout', { persist: jest.fn(), nativeEvent: { layout: WINDOW } });
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }),
      {
        endCoordinates: { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
      },
    ),
  );
  return view;
}

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await renderApp();
});

test('a screen ends at the keyboard, without its bottom inset between them', async () => {
  await pressButton('Add thread');
  expect(await showKeyboard()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom });
});

test('a sheet ends at the keyboard, without its bottom inset between them', async () => {
  await pressButton('Add thread');
  await pressButton('Pick a color');
  expect(await showKeyboard()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom });
});

test('no scroll view in or above a sheet captures a tap to dismiss the keyboard', async () => {
  await pressButton('Add many');
  await pressButton('DMC color card');
  const modes = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(modes)).toEqual(new Set(['handled']));
});

test('a follow-up prompt reuses the open modal', async () => {
  await addThread({ Code: '310', 'Owned skeins': '2' });
  await addProject('Fox', { Code: '310', 'Needed skeins': '2' });
  await pressButton('Reserve all available');
  await pressButton('Back');
  await openTab('Stock');
  await pressButton(/^DMC 310/);
  await pressButton('Edit thread');
  await fillFields({ Code: '311', 'Owned skeins': '1' });
  await pressButton('Save');
  const firstModal = (await findSheet()).instance;

  // The synchronous event commits before the command runs, as a press does on a phone.
  fireEvent.press(screen.getByRole('button', { name: 'Follow the thread' }));
  await act(() => Promise.resolve());

  await findHeading('Fewer than you have reserved');
  const isSameModal = (await findSheet()).instance === firstModal;
  expect(isSameModal).toBe(true);
});

test('a stepper announces its new value', async () => {
  await addProject('Fox', { Code: '310' });
  await pressButton('Add requirement');
  await pressButton('Estimate from stitches');

  await pressButton('Increase margin');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('25%');
});
