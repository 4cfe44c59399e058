import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { LANDSCAPE, launchOptions } from './browser.js';

/**
 * Opens `url` in Chromium with nothing watching its network, for measuring memory: under
 * Playwright, the browser keeps the body of every request for the debugger.
 */
export async function openBareBrowser(profile, url) {
  const flags = [
    ...launchOptions.args,
    ...['--headless', '--no-sandbox', '--no-first-run', '--remote-debugging-pipe'],
    ...['--password-store=basic', '--use-mock-keychain', '--disable-extensions'],
    `--window-size=${LANDSCAPE.width},${LANDSCAPE.height}`,
    '--js-flags=--expose-gc',
    `--user-data-dir=${profile}`,
  ];
  const child = spawn(launchOptions.executablePath ?? chromium.executablePath(), flags, {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const waiting = [];
  const workerSessionIds = [];
  let unread = '';
  child.stdio[4].setEncoding('utf8').on('data', (text) => {
    const messages = (unread + text).split('\0');
    unread = messages.pop();
    for (const { id, result, params } of messages.map((json) => JSON.parse(json))) {
      waiting[id]?.(result);
      if (params?.targetInfo?.type === 'worker') workerSessionIds.push(params.sessionId);
    }
  });
  const send = (method, params, sessionId) =>
    new Promise((resolve) => {
      const id = waiting.push(resolve) - 1;
      child.stdio[3].write(`${JSON.stringify({ id, method, params, sessionId })}\0`);
    });

  const { targetId } = await send('Target.createTarget', { url });
  const { sessionId } = await send('Target.attachToTarget', { targetId, flatten: true });
  const attachWorkers = { autoAttach: true, waitForDebuggerOnStart: false, flatten: true };
  await send('Target.setAutoAttach', attachWorkers, sessionId);

  return {
    async textOf(testId) {
      const expression = `document.querySelector('[data-testid="${testId}"]')?.textContent`;
      return (await send('Runtime.evaluate', { expression }, sessionId))?.result.value ?? '';
    },

    /** In the page and in its workers. */
    async collectGarbage() {
      for (const id of [sessionId, ...workerSessionIds]) {
        await send('Runtime.evaluate', { expression: 'gc()' }, id);
      }
    },

    /** Megabytes in all its processes, leaving out the files that they have mapped. Linux only. */
    async memory() {
      let kilobytes = 0;
      for (const { id } of (await send('SystemInfo.getProcessInfo')).processInfo) {
        // A process may end between the listing and the reading.
        const [status] = await Promise.allSettled([readFile(`/proc/${id}/status`, 'utf8')]);
        kilobytes += Number(/RssAnon:\s*(\d+)/.exec(status.value)?.[1] ?? 0);
      }
      return Math.round(kilobytes / 1024);
    },

    async close() {
      send('Browser.close');
      await closed;
    },
  };
}
