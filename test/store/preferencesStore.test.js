import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { openTestStores } from '../support/testStores';
import { injectWriteFault } from '../support/writeFaults';

test('two simultaneous updates both survive a relaunch', async () => {
  const { connection, preferencesStore } = await openTestStores();
  const { updatePreferences } = preferencesStore.getState();
  await Promise.all([
    updatePreferences({ paletteName: 'Fern' }),
    updatePreferences({ stockLayout: 'grid' }),
  ]);
  const relaunched = await openTestStores({ connection });
  expect(relaunched.preferencesStore.getState().preferences).toEqual({
    ...DEFAULT_PREFERENCES,
    paletteName: 'Fern',
    stockLayout: 'grid',
  });
});

test('a failed update is reported and changes nothing', async () => {
  const { connection, preferencesStore } = await openTestStores();
  injectWriteFault(connection);
  await expect(
    preferencesStore.getState().updatePreferences({ paletteName: 'Fern' }),
  ).rejects.toThrow('disk is full');
  expect(preferencesStore.getState().preferences).toEqual(DEFAULT_PREFERENCES);
});
