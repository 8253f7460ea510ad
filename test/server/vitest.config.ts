import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: ['../support/checkDatabase.ts'],
    setupFiles: ['../support/seedPropertyTests.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
