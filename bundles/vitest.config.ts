import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['bundles/*.test.ts'],
    globalSetup: 'server/test/support/buildCommand.ts',
    env: { TZ: 'Asia/Seoul' },
    // The files then share the loaded server and the compiled bundles.
    isolate: false,
    maxWorkers: 1,
    testTimeout: 240_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 10 } },
  },
});
