import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)),
  )
  .find(existsSync);

/** With no path, Playwright uses its own download. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  // Real notice bodies name real hosts, so nothing but loopback resolves.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Seoul',
};
