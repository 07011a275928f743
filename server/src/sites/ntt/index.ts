import { elementsIn, enclosing } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { postLikeLinks, squeeze, type Link } from '../pages/links';
import { fieldsOf } from '../pages/page';
import { boardSource, MOST_POST_BYTES, type Platform } from '../platform';
import { LIST, POST, siteOf } from './addresses';
import { classes } from './classes';
import { files } from './files';
import { meals } from './meals';

function postIdOf(
  { element, url, script }: Link,
  boardId: string | null,
): string | undefined {
  if (url?.searchParams.has('nttSn')) {
    const isOwn =
      url.pathname.endsWith(POST) &&
      (!boardId || (url.searchParams.get('bbsId') ?? boardId) === boardId);
    return isOwn ? url.searchParams.get('nttSn')?.trim() : undefined;
  }
  // A class's menu items have a data-id too, which is their board's id.
  const id =
    squeeze(element.attribs['data-id'] ?? '') ||
    /ntt\w*\(\s*['"]?(\d+)/i.exec(script)?.[1];
  return url?.pathname.endsWith(LIST) ||
    (id === boardId && !enclosing(element, 'td'))
    ? undefined
    : id;
}

/** An operator may copy the address of a later page, or of a search. */
function firstPageOf(address: string): string {
  const url = new URL(address);
  [...url.searchParams.keys()]
    .filter(name => /^(currPage|search(Type|Value))$/.test(name))
    .forEach(name => url.searchParams.delete(name));
  return url.href;
}

/** Gyeonggi, Busan, Daegu, Sejong, Jeonnam, Gyeongbuk, Gyeongnam and Jeju. */
export const ntt: Platform = {
  name: 'ntt',
  hints: { title: [], body: ['bbsV_cont'], pinnedRow: [] },
  postIdPattern: /(?:data-id=["']?|nttSn=)[^"'>]{1,60}/g,
  files,
  classes,
  meals,
  siteOf,
  isPost: ({ pathname }) => pathname.endsWith(POST),
  postIdOn: ({ url }) => url.searchParams.get('nttSn') ?? '',

  boardAt({ pathname, searchParams, href }) {
    const sourceId = searchParams.get('bbsId') || searchParams.get('mi');
    return sourceId &&
      pathname.endsWith(LIST) &&
      !searchParams.get('clasHmpgId')
      ? boardSource('ntt', sourceId, firstPageOf(href))
      : undefined;
  },

  postLinks(list) {
    return postLikeLinks(list, /nttSn|ntt\w*\(/i).flatMap(link => {
      const sourcePostId = postIdOf(link, list.url.searchParams.get('bbsId'));
      if (!sourcePostId || !/^\d+$/.test(sourcePostId)) {
        return [];
      }
      const url = new URL(POST + list.url.search, list.url);
      url.searchParams.set('nttSn', sourcePostId);
      return [{ element: link.element, sourcePostId, url: url.href }];
    });
  },

  fetchList: (visit, url) => visit.fetch({ url }),
  fetchPost: (visit, { url }) => visit.fetch({ url }, MOST_POST_BYTES),

  fetchLaterPage(visit, { root, url }, pageNo) {
    const forms = elementsIn(root, 'form').filter(
      form => 'currPage' in fieldsOf(form),
    );
    const form =
      forms.find(({ attribs }) =>
        [attribs.id, attribs.name].includes('pagingForm'),
      ) ?? forms.at(-1);
    // The query stays in the address, since the links to posts are built from it.
    const action = webUrl(form?.attribs.action, url) ?? url;
    return visit.fetch({
      url: action.origin + action.pathname + url.search,
      form: {
        ...Object.fromEntries(url.searchParams),
        ...fieldsOf(form),
        currPage: String(pageNo),
      },
    });
  },
};
