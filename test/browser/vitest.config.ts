import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'browser',
    env: { TZ: 'Asia/Kolkata' },
    globalSetup: ['./support/globalSetup.ts'],
    setupFiles: ['../support/seedPropertyTests.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
