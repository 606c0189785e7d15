import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, BrowserContext, LaunchOptions, Page } from '@playwright/test';
import { runnerMessageSchema } from '@tawny/domain/studio';
import type { DeviceLanguage } from '@tawny/domain/studio';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromiumLaunchOptions';
import { decodeMessage, encodeCommand, insertNonce } from '../../src/services/studio/pageProtocol';
import { createRunnerClient } from '../../src/services/studio/runnerClient';
import type { RunnerClient } from '../../src/services/studio/runnerClient';

const ASSET_DIRECTORY = path.join(__dirname, '../../webview/dist');

const BRIDGE_SCRIPT =
  'window.ReactNativeWebView = { postMessage: (text) => void postToHost(text) }';

export const RUNNER_LAUNCH_OPTIONS: LaunchOptions = {
  ...CHROMIUM_LAUNCH_OPTIONS,
  args: [
    // A WebView runs a page and its frames in one process.
    '--disable-site-isolation-trials',
    // Ends that process at a heap of 128 MB, so that no program can exhaust the machine's memory.
    '--js-flags=--max-old-space-size=128',
  ],
};

export interface ChromiumRunner extends Pick<RunnerClient, 'startRun' | 'stopRun'> {
  getPage(): Promise<Page>;
  close(): Promise<void>;
}

function readAssetText(fileName: string): Promise<string> {
  return readFile(path.join(ASSET_DIRECTORY, fileName), 'utf8');
}

async function dispatchMessage(page: Page, text: string): Promise<void> {
  const script = `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`;
  // Like a WebView, a page that has been closed or has crashed drops its messages.
  await page.evaluate(script).catch(() => {});
}

/**
 * Connects the app's runner client to the built runner page, for tests and benchmarks. A Chromium
 * page takes the place of the WebView, and runs `setupScript` first.
 */
export function openRunner(
  browser: Browser | BrowserContext,
  language: DeviceLanguage,
  setupScript = '',
): ChromiumRunner {
  const nonce = randomUUID();
  const client = createRunnerClient({
    language,
    readAssetText,
    sendCommand(command) {
      void currentPage.then((page) => dispatchMessage(page, encodeCommand(command, nonce)));
    },
    remountPage() {
      currentPage = currentPage.then((page) => page.close()).then(mountPage);
    },
    // As on iOS, the page has a process of its own.
    terminateRenderer: () => undefined,
  });
  let currentPage = mountPage();

  async function mountPage(): Promise<Page> {
    const page = await browser.newPage();
    page.on('crash', client.handleCrash);
    await page.exposeFunction('postToHost', (text: string) => {
      const message = decodeMessage(text, nonce, runnerMessageSchema);
      if (message) client.handleMessage(message);
    });
    await page.evaluate(`${BRIDGE_SCRIPT};${setupScript};undefined`);
    await page.setContent(insertNonce(await readAssetText('runner.html'), nonce));
    return page;
  }

  return {
    startRun: client.startRun,
    stopRun: client.stopRun,
    getPage: () => currentPage,
    async close() {
      client.stopRun();
      await (await currentPage).close();
    },
  };
}
