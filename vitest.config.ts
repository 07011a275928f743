import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,stand-in}/test/**/*.test.ts'],
    globalSetup: 'server/test/support/buildCommand.ts',
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
