import { defineConfig } from 'vitest/config';

// The app's tests run under jest-expo (jest.config.js); these projects need no React Native.
export default defineConfig({
  test: { projects: ['domain', 'backend', 'content-compiler'] },
});
