import { onTestFinished, vi } from 'vitest';
import { Downloader } from '../../src/sites/http/download';

/** The addresses that the school's server is asked for by the work, and by whatever it starts behind itself. */
export async function requestsDuring({ province, context }, work) {
  const addresses = [];
  province.onRequest = ({ url }) =>
    url === '/robots.txt' || addresses.push(url);
  await work();
  await context.sites.settled();
  return addresses;
}

/** No request reaches a school until the function that this gives is called. */
export function holdRequests() {
  const { download } = Downloader.prototype;
  let release;
  const released = new Promise(resolve => (release = resolve));
  const held = vi
    .spyOn(Downloader.prototype, 'download')
    .mockImplementation(function (exchange) {
      return released.then(() => download.call(this, exchange));
    });
  onTestFinished(() => {
    release();
    held.mockRestore();
  });
  return release;
}
