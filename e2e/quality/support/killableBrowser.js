const { chromium } = require('@playwright/test');

const { openApp } = require('../../support/actions');

const SUSPENSION_MESSAGE = 'SQLite worker suspended';

/** Counts file writes, and blocks the thread after write number `limit`. Runs in the SQLite worker. */
function instrumentWrites({ limit, message }) {
  const { prototype } = globalThis.FileSystemSyncAccessHandle;
  const { write } = prototype;
  globalThis.writeCount = 0;
  prototype.write = function countWrite(...parameters) {
    const byteCount = write.apply(this, parameters);
    globalThis.writeCount += 1;
    if (globalThis.writeCount !== limit) return byteCount;
    console.log(message);
    while (true);
  };
}

/** Opens the app, on Pro, in a browser of its own that stores its profile in `profileDirectory`. */
async function launchKillableBrowser(profileDirectory, options) {
  const context = await chromium.launchPersistentContext(profileDirectory, options);
  context.setDefaultTimeout(60_000);
  const [page] = context.pages();
  await openApp(page, { pro: 1 });
  const [sqliteWorker] = page.workers();
  const browserSession = await context.browser().newBrowserCDPSession();

  async function killProcesses() {
    const { processInfo } = await browserSession.send('SystemInfo.getProcessInfo');
    const browserProcessId = processInfo.find(({ type }) => type === 'browser').id;
    const closeEvent = context.waitForEvent('close');
    // Playwright starts each browser as the leader of a new process group.
    process.kill(-browserProcessId, 'SIGKILL');
    await closeEvent;
  }

  return {
    page,
    killProcesses,
    close: () => context.close(),

    /** Returns the number of file writes that SQLite makes during `action`. */
    async countWrites(action) {
      await sqliteWorker.evaluate(instrumentWrites, { limit: Infinity });
      await action();
      return sqliteWorker.evaluate(() => globalThis.writeCount);
    },

    /** Sends SIGKILL to this browser's processes after write number `writeNumber` of `action`. */
    async killAfterWrite(writeNumber, action) {
      await sqliteWorker.evaluate(instrumentWrites, {
        limit: writeNumber,
        message: SUSPENSION_MESSAGE,
      });
      await Promise.all([
        page.waitForEvent('console', (message) => message.text() === SUSPENSION_MESSAGE),
        action(),
      ]);
      await killProcesses();
    },
  };
}

module.exports = { launchKillableBrowser };
