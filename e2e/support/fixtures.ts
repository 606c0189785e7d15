import { test as baseTest, expect } from '@playwright/test';

import { startApiProcess } from './apiProcess';
import { startPreviewServer } from '../../dev/preview/previewServer';
import { SETTINGS_STORE } from '../../src/storage/definitions/settingsStore';

const DEV_API_PORT = '4000';
/** For flows that depend on the date: the feed's order, random seeds and positions in the sky. */
export const FIXED_TIME = new Date('2027-01-08T19:00Z');

export function isApiUrl(url) {
  return url.port === DEV_API_PORT;
}

/** Sends the API requests of `context` to `api`. Without this call the API is unreachable. */
export async function connectApi(context, api) {
  await context.route(isApiUrl, (route) => {
    const url = new URL(route.request().url());
    url.port = api.port;
    return route.continue({ url: url.href });
  });
}

/** Presets stored state by store name. A reload keeps what the app has written since. */
async function presetStores(context, statesByName) {
  await context.addInitScript((entries) => {
    if (window === window.top && localStorage.length === 0) {
      for (const [name, state] of entries) {
        localStorage.setItem(`tawny.${name}`, JSON.stringify({ version: 1, state }));
      }
    }
  }, Object.entries(statesByName));
}

/** Opens `path` as a learner who has finished onboarding. */
export async function openApp(page, path, statesByName = {}) {
  const settings = { ...SETTINGS_STORE.initialState, isOnboarded: true, ...statesByName.settings };
  await presetStores(page.context(), { ...statesByName, settings });
  await page.goto(path);
}

/** Waits until the app has written a state that contains `expectedText` to the named store. */
export async function waitForStoredText(page, storeName, expectedText) {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', `tawny.${storeName}`))
    .toContain(expectedText);
}

export const test = baseTest.extend({
  /** PREVIEW_URL runs the flows against a running `npm run dev` instead of the exported build. */
  previewUrl: [
    async ({}, provideFixture) => {
      const server = process.env.PREVIEW_URL ? undefined : await startPreviewServer();
      await provideFixture(server?.url ?? process.env.PREVIEW_URL);
      server?.close();
    },
    { scope: 'worker' },
  ],

  api: [
    async ({}, provideFixture) => {
      const api = await startApiProcess();
      await provideFixture(api);
      await api.stopProcess();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provideFixture) => provideFixture(previewUrl),

  /** Fails the test on an uncaught exception, or on a request to any host but the preview's. */
  context: async ({ context, previewUrl }, provideFixture) => {
    const errorMessages = [];
    const { hostname } = new URL(previewUrl);
    context.on('weberror', (webError) => errorMessages.push(webError.error().message));
    // Metro's socket would reload the page whenever a source file changes.
    await context.routeWebSocket(/./, () => {});
    await context.route(isApiUrl, (route) => route.abort('connectionrefused'));
    await context.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== hostname,
      (route) => {
        errorMessages.push(`unexpected request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provideFixture(context);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
