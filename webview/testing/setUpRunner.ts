import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { afterAll, it } from 'vitest';

import { openRunner, RUNNER_LAUNCH_OPTIONS } from '../../dev/preview/openRunner';

/**
 * Makes the page reuse one worker per runtime, to save a boot of Python per test. Every program
 * still gets a new `__main__` module, but imported modules are shared.
 */
const SHARED_WORKER_SCRIPT = `
  const workers = new Map();
  window.Worker = class extends Worker {
    constructor(url) {
      if (workers.has(url)) return workers.get(url);
      workers.set(url, super(url));
    }
    postMessage(command, ports) {
      if (command.type === 'run' || !this.isBooted) super.postMessage(command, ports);
      this.isBooted = true;
    }
    terminate() {}
  }`;

export async function setUpBrowser(preferences = {}) {
  const profileDirectory = mkdtempSync(path.join(tmpdir(), 'tawny-chromium-'));
  mkdirSync(path.join(profileDirectory, 'Default'));
  writeFileSync(path.join(profileDirectory, 'Default/Preferences'), JSON.stringify(preferences));
  const browser = await chromium.launchPersistentContext(profileDirectory, RUNNER_LAUNCH_OPTIONS);
  afterAll(async () => {
    await browser.close();
    rmSync(profileDirectory, { recursive: true, maxRetries: 5 });
  });
  return browser;
}

/** Returns an `it` whose tests each get a `runner` on a page of their own. */
export function extendWithRunner(browser) {
  return it.extend({
    runner: async ({}, provideRunner) => {
      const runner = openRunner(browser, 'javascript');
      await provideRunner(runner);
      await runner.close();
    },
  });
}

/** Returns a function that runs a program on pages that the tests of one file share. */
export function setUpSharedRunner(browser) {
  const pythonRunner = openRunner(browser, 'python', SHARED_WORKER_SCRIPT);
  const otherRunner = openRunner(browser, 'javascript');
  afterAll(() => Promise.all([pythonRunner.close(), otherRunner.close()]));
  return (program) =>
    (program.language === 'python' ? pythonRunner : otherRunner).startRun(program);
}
