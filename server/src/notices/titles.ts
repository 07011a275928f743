import { withoutEllipsis } from '../sites/pages/labels';

export const isCutShort = (listedTitle: string): boolean =>
  withoutEllipsis(listedTitle) !== listedTitle;

/** Lists shorten long titles, and the post's own page has the whole. */
export function fullTitle(listed: string, onPage: string): string {
  return isCutShort(listed) && onPage.startsWith(withoutEllipsis(listed))
    ? onPage
    : listed;
}
