import { hasClass } from '../../html/dom';
import { SourceError } from '../errors';
import { fieldOf } from '../pages/page';
import { boardSource, type ClassPages } from '../platform';
import { LIST, siteOf } from './addresses';

export const classes: ClassPages = {
  classAt({ pathname, searchParams }) {
    const id = searchParams.get('clasHmpgId');
    const year =
      /^\d{4}$/.exec(searchParams.get('srchClasYear') ?? '')?.[0] ?? '';
    return id && pathname.endsWith('selectCvHmpgInfo.do')
      ? { sourceId: `${year}/${id}`, schoolYear: Number(year) || undefined }
      : undefined;
  },

  boardAmong(links, home) {
    if (fieldOf(home, 'clasAccesAt') === 'N') {
      throw new SourceError(
        'loginNeeded',
        'The class page is for members only.',
      );
    }
    const clasHmpgId = fieldOf(home, 'clasHmpgId');
    const bbsId = links
      .filter(({ element }) => !hasClass(element, ['nttInfoBtn']))
      .map(
        ({ element, url }) =>
          (url?.searchParams.get('clasHmpgId') === clasHmpgId &&
            url.searchParams.get('bbsId')) ||
          element.attribs['data-id'],
      )
      .find(Boolean);
    if (!bbsId || !clasHmpgId) {
      return undefined;
    }
    const query = new URLSearchParams({
      clasHmpgId,
      clasTmplatId: fieldOf(home, 'clasTmplatId'),
      bbsId,
    });
    return boardSource(
      'ntt',
      bbsId,
      `${home.url.origin}/${siteOf(home.url)}/na/ntt/${LIST}?${query}`,
    );
  },
};
