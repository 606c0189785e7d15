import { chromium } from '@playwright/test';
import { afterAll, it } from 'vitest';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../dev/preview/chromiumLaunchOptions';
import { openRunner } from '../../dev/preview/openRunner';

/**
 * Makes the page reuse one worker per runtime, because Python takes seconds to boot. Every program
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

export async function setUpBrowser() {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  afterAll(() => browser.close());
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
