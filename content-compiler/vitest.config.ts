import { defineProject } from 'vitest/config';

// The first test of a file also loads MathJax, fonts or WebAssembly modules.
export default defineProject({ test: { name: 'content-compiler', testTimeout: 60_000 } });
