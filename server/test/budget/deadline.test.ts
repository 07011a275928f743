import { MINUTE, SECOND } from '@notice-board/contract';
import { delay, noop, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withApiDeadline } from '../../src/sites/apiDeadline';
import { QueuedError } from '../../src/sites/errors';
import { Downloader } from '../../src/sites/http/download';
import { clientForTest } from '../sites/loopbackSite';

/** A client at the default rate, whose every page takes the site so long on a simulated clock. */
async function siteThatTakes(milliseconds) {
  const { client } = clientForTest({
    SOURCE_REQUESTS_PER_SECOND: '',
    ROBOTS_EXEMPT_HOSTS: '127.0.0.1',
  });
  await client.addresses.serverOf('127.0.0.1');
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());
  const download = vi
    .spyOn(Downloader.prototype, 'download')
    .mockImplementation(() =>
      delay(milliseconds).then(() => ({ status: 200, headers: {} })),
    );
  return {
    download,
    fetch: demand => client.fetch(demand, { url: 'http://127.0.0.1/' }),
  };
}

test('time in our own line or our own work is never the site’s failure, and time at the site is', async () => {
  const { fetch } = await siteThatTakes(MINUTE);
  const outcomeOf = (key, work) =>
    withApiDeadline(key, work).catch(error => error);
  const slowSite = outcomeOf(1, fetch);
  range(2, 100).forEach(key => outcomeOf(key, fetch));
  const longLine = outcomeOf(100, fetch);
  const busyProcess = outcomeOf(101, demand =>
    delay(8 * SECOND).then(() => fetch(demand)),
  );
  await vi.advanceTimersByTimeAsync(10 * SECOND);
  expect(await slowSite).toMatchObject({ reason: 'siteDown' });
  expect(await longLine).toBeInstanceOf(QueuedError);
  expect(await busyProcess).toBeInstanceOf(QueuedError);
});

test('a site that takes 8 s a page is read to the end, so that trying again finds it done', async () => {
  const { fetch, download } = await siteThatTakes(8 * SECOND);
  withApiDeadline(1, async demand => {
    for (let page = 0; page < 5; page++) {
      await fetch(demand);
    }
  }).catch(noop);
  await vi.advanceTimersByTimeAsync(40 * SECOND);
  expect(download).toHaveBeenCalledTimes(5);
});
