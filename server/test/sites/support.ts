import { startProvince } from '@notice-board/stand-in';
import { onTestFinished } from 'vitest';
import { readSettings } from '../../src/settings';
import { createSchoolSites } from '../../src/sites/schoolSites';
import { createSiteReader } from '../../src/sites/siteReader';
import { SourceError } from '../../src/sites/errors';
import { createTestClock } from '../support/clock';

export async function sitesForTest(environment = {}) {
  const clock = createTestClock();
  const province = await startProvince({ clock });
  const settings = readSettings({
    ALLOW_PRIVATE_SOURCES: '1',
    SOURCE_REQUESTS_PER_SECOND: '100000',
    ...environment,
  });
  const sites = createSchoolSites({ settings, clock });
  onTestFinished(() => Promise.all([sites.close(), province.close()]));
  return { sites, province, clock };
}

export const ORIGIN = 'https://school.test';

/** A reader of pages that are given by their path. */
export function readerOf(pages) {
  return createSiteReader(async ({ url }) => {
    const html = pages[url.replace(ORIGIN, '')];
    if (html === undefined) {
      throw new SourceError('removed', url);
    }
    return { url, bytes: Buffer.from(html) };
  }, createTestClock());
}
