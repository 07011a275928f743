import { defineConfig } from 'vitest/config';

const TESTS = ['{contract,server,stand-in}/test/**/*.test.ts'];
// These swap modules or timers. The rest share their workers, which load the server once.
const ISOLATED = ['server/test/{budget,phone}/*.test.ts'];
const timeouts = {
  testTimeout: 120_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 60_000 } },
};

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/buildCommand.ts',
    projects: [
      { test: { ...timeouts, name: 'isolated', include: ISOLATED } },
      {
        test: {
          ...timeouts,
          name: 'shared',
          include: TESTS,
          exclude: ISOLATED,
          isolate: false,
        },
      },
    ],
  },
});
