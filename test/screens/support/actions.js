import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';

export async function pressButton(name, scope = screen) {
  await fireEventAsync.press(await scope.findByRole('button', { name }));
}

/** Finds the tab by its label, because its role differs between the platforms. */
export async function openTab(name) {
  await fireEventAsync.press(await screen.findByLabelText(name));
}

export async function fillFields(valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) {
    await fireEventAsync.changeText(await screen.findByLabelText(name), value);
  }
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function findSheet() {
  return waitFor(() => screen.UNSAFE_getByType(Modal));
}

export function waitForSheetToClose() {
  return waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}

export async function confirmSheet(buttonName) {
  await pressButton(buttonName, within(await findSheet()));
  await waitForSheetToClose();
}

export async function addThread(valuesByName) {
  await pressButton('Add thread');
  await fillFields(valuesByName);
  await pressButton('Save');
  await findHeading('Stock');
}

/** Adds an active project with one requirement, and stays on its detail screen. */
export async function addProject(name, requirementValuesByName) {
  await openTab('Projects');
  await pressButton('Add project');
  await fillFields({ Name: name });
  await pressButton('Save');
  await pressButton('Add requirement');
  await fillFields(requirementValuesByName);
  await pressButton('Save');
  await findHeading(name);
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Calls the listeners that are still subscribed to the preset's mock of `AppState`. */
export function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  return act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const isSubscribed = results[index].value.remove.mock.calls.length === 0;
      if (eventName === 'change' && isSubscribed) listener(state);
    });
  });
}
