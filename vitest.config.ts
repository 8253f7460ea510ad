import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/{core,coach,store,tools}/**/*.test.ts'],
          setupFiles: ['test/support/seedPropertyTests.ts'],
          testTimeout: 60_000,
        },
      },
      'test/server/vitest.config.ts',
      'test/browser/vitest.config.ts',
    ],
  },
});
