import type { Connection } from '../src/db/connection';
import { openConnection } from '../src/db/openConnection';
import type { Billing } from '../src/services/billing';
import { createDeviceSystem } from '../src/services/system';
import type { Services } from '../src/store/services';
import { createBrowserFiles } from './browserFiles';
import { createBrowserPhotos } from './browserPhotos';

/** A browser lets only one tab hold the database file's access handle. */
async function openBrowserConnection(): Promise<Connection> {
  try {
    return await openConnection();
  } catch (error) {
    if (!/Access ?Handle|Invalid VFS state/i.test(String(error))) throw error;
    throw new Error('Skeinery is open in another tab. Close that tab, then reload this one.', {
      cause: error,
    });
  }
}

/** Uses the browser's share sheet if it has one, and otherwise the clipboard. */
async function shareText(text: string): Promise<void> {
  if (typeof navigator.share === 'function') {
    // Dismissing the share sheet rejects.
    await navigator.share({ text }).catch(() => undefined);
    return;
  }
  const isCopied = await navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
  window.alert(isCopied ? `Copied to the clipboard:\n\n${text}` : text);
}

export function createBrowserServices(billing: Billing): Services {
  return {
    billing,
    openConnection: openBrowserConnection,
    files: createBrowserFiles(),
    photos: createBrowserPhotos(),
    system: {
      ...createDeviceSystem(),
      shareText,
      openAppSettings: async () =>
        window.alert('On a phone, this opens Skeinery’s page in the system settings.'),
    },
  };
}
