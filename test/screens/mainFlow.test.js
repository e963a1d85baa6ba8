import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  addProject,
  addThread,
  confirmSheet,
  fillFields,
  openTab,
  pressButton,
} from './support/actions';
import { renderApp } from './support/renderApp';

test('reserving, consuming and receiving leave the right counts after a relaunch', async () => {
  const { connection } = await renderApp();
  await addThread({ Code: '310', 'Owned skeins': '2' });
  await addProject('Fox', { Code: '310', 'Needed skeins': '5' });

  await pressButton('Reserve');
  await confirmSheet('Reserve');
  await pressButton('Mark consumed');
  await fillFields({ Skeins: '1' });
  await confirmSheet('Mark consumed');
  expect(await screen.findByText('5 needed · 1 reserved · 1 consumed')).toBeVisible();

  await pressButton('What to buy');
  await fireEventAsync.press(
    await screen.findByRole('checkbox', { name: 'DMC 310, Black, 3 skeins, for Fox' }),
  );
  await pressButton('Receive');
  expect(await screen.findByText('Nothing to buy for active projects.')).toBeVisible();

  await screen.unmountAsync();
  await renderApp({ connection });
  expect(
    await screen.findByLabelText('DMC 310, Black, owned 4, reserved 1, available 3'),
  ).toBeVisible();
});

test('Match lists an owned thread with its distance', async () => {
  await renderApp();
  await addThread({ Code: '310' });

  await openTab('Match');
  await fillFields({ 'Target hex': '#000000' });

  expect(
    await screen.findByLabelText('DMC 310, Black, ΔE00 0.00, indistinguishable, 1 available'),
  ).toBeVisible();
});

test('Add many saves a pasted list', async () => {
  await renderApp();

  await pressButton('Add many');
  await fillFields({ 'List of threads': '310, 321 x2' });
  await screen.findByText('New: 2');
  await pressButton('Add to stock');

  expect(
    await screen.findByLabelText('DMC 321, Red, owned 2, reserved 0, available 2'),
  ).toBeVisible();
});
