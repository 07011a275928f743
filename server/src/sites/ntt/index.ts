import { elementsIn, enclosing, hasClass } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { linksOf, scriptOf, type Link, type Page } from '../pages/page';
import type { Platform } from '../platform';
import { SourceError } from '../errors';
import { filesInScripts } from './files';
import { readMeals } from './meals';

const MODULE = /^\/([\w.-]+)\/(?:na\/ntt|cv\/clashmpg|ad\/fm|cm\/cntnts)\//;
const LIST = 'selectNttList.do';
const POST = 'selectNttInfo.do';

function fieldOf({ root, url }: Page, name: string): string {
  const input = elementsIn(root, 'input').find(
    ({ attribs }) => attribs.id === name || attribs.name === name,
  );
  return input?.attribs.value || url.searchParams.get(name) || '';
}

function postIdOf(
  { element, url }: Link,
  boardId: string | null,
): string | undefined {
  if (url?.searchParams.has('nttSn')) {
    const isOwn =
      url.pathname.endsWith(POST) &&
      (!boardId || (url.searchParams.get('bbsId') ?? boardId) === boardId);
    return isOwn ? (url.searchParams.get('nttSn') ?? undefined) : undefined;
  }
  // A class's menu items have a data-id too, which is their board's id.
  const id =
    element.attribs['data-id'] ??
    /ntt\w*\(\s*['"]?(\d+)/i.exec(scriptOf(element))?.[1];
  return url?.pathname.endsWith(LIST) ||
    (id === boardId && !enclosing(element, 'td'))
    ? undefined
    : id;
}

/** Gyeonggi, Busan, Daegu, Sejong, Jeonnam, Gyeongbuk, Gyeongnam and Jeju. */
export const ntt: Platform = {
  name: 'ntt',
  hints: { title: [], body: ['bbsV_cont'], pinnedRow: [] },
  postIdPattern: /(?:data-id=["']?|nttSn=)\d+/g,
  filesInScripts,
  readMeals,
  siteOf: ({ pathname }) => MODULE.exec(pathname)?.[1],
  isPost: ({ pathname }) => pathname.endsWith(POST),
  fileAddress: /fileDown(load)?\.do/i,

  boardAt({ pathname, searchParams, href }) {
    const sourceId = searchParams.get('bbsId') || searchParams.get('mi');
    return sourceId &&
      pathname.endsWith(LIST) &&
      !searchParams.get('clasHmpgId')
      ? { sourceId, listUrl: href }
      : undefined;
  },

  classAt({ pathname, searchParams }) {
    const id = searchParams.get('clasHmpgId');
    const year =
      /^\d{4}$/.exec(searchParams.get('srchClasYear') ?? '')?.[0] ?? '';
    return id && pathname.endsWith('selectCvHmpgInfo.do')
      ? { sourceId: `${year}/${id}`, schoolYear: Number(year) || undefined }
      : undefined;
  },

  classBoardAmong(links, home) {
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
    return {
      sourceId: bbsId,
      listUrl: `${home.url.origin}/${ntt.siteOf(home.url)}/na/ntt/${LIST}?${query}`,
    };
  },

  postLinks(list) {
    return linksOf(list, /nttSn|ntt\w*\(/i).flatMap(link => {
      const sourcePostId = postIdOf(link, list.url.searchParams.get('bbsId'));
      if (!sourcePostId || !/^\d+$/.test(sourcePostId)) {
        return [];
      }
      const url = new URL(POST + list.url.search, list.url);
      url.searchParams.set('nttSn', sourcePostId);
      return [{ element: link.element, sourcePostId, url: url.href }];
    });
  },

  pageRequest({ root, url }, pageNo) {
    const forms = elementsIn(root, 'form').filter(form =>
      elementsIn(form, 'input').some(
        input => input.attribs.name === 'currPage',
      ),
    );
    const form =
      forms.find(({ attribs }) =>
        [attribs.id, attribs.name].includes('pagingForm'),
      ) ?? forms.at(-1);
    const fields = elementsIn(form ?? [], 'input').flatMap(
      ({ attribs: { name, value = '' } }) => (name ? [[name, value]] : []),
    );
    // The query stays in the address, since the links to posts are built from it.
    const action = webUrl(form?.attribs.action, url) ?? url;
    return {
      url: action.origin + action.pathname + url.search,
      form: {
        ...Object.fromEntries([...url.searchParams, ...fields]),
        currPage: String(pageNo),
      },
    };
  },
};
