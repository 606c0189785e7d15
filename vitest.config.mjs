import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const toolingProject = {
  test: {
    name: 'tooling',
    include: ['app.config.test.ts', '{dev/backend,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
};

const webViewProject = {
  test: {
    ...toolingProject.test,
    name: 'webview',
    include: ['webview/**/*.test.ts'],
    maxConcurrency: 3,
  },
};

// The app's tests run under jest-expo (jest.config.js); these projects need no React Native.
export default defineConfig({
  test: {
    projects: ['domain', 'backend', 'content-compiler', toolingProject, webViewProject],
    // The default is one worker on two cores.
    maxWorkers: Math.max(availableParallelism() - 1, 2),
  },
});
