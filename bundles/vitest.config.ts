import { defineConfig } from 'vitest/config';
import shared from '../vitest.config.ts';

export default defineConfig({
  test: {
    ...shared.test,
    include: ['bundles/*.test.ts'],
    env: { TZ: 'Asia/Seoul' },
    // The files then share the loaded server and the compiled bundles.
    isolate: false,
    maxWorkers: 1,
    expect: { poll: { timeout: 60_000, interval: 10 } },
  },
});
