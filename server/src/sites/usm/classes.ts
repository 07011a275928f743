import { boardSource, type ClassPages } from '../platform';
import { CLASS_HOME } from './addresses';

export const classes: ClassPages = {
  classAt({ pathname }) {
    const [, , year, code] = CLASS_HOME.exec(pathname) ?? [];
    return code
      ? { sourceId: `${year}/${code}`, schoolYear: Number(year) }
      : undefined;
  },

  boardAmong(links, home) {
    const code =
      /G\d{6,}/.exec(home.url.href)?.[0] ??
      CLASS_HOME.exec(home.url.pathname)?.[3];
    const urls = links.flatMap(({ url }) =>
      code && url?.host === home.url.host ? url : [],
    );
    const url =
      urls.find(({ href }) => href.split(/\W/).includes(code ?? '')) ??
      urls.find(
        ({ href, pathname }) =>
          !/G\d{6,}/.test(href) && !/^\/[^/]+\/M[A-Z\d]+/.test(pathname),
      );
    return url && boardSource('usm', url.pathname + url.search, url.href);
  },
};
