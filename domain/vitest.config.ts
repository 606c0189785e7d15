import { defineProject } from 'vitest/config';

// The rules are pure functions, so test files can share one module graph.
export default defineProject({ test: { name: 'domain', isolate: false } });
