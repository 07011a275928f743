import type { AttachmentContent } from '@notice-board/contract';

type Letter = Pick<AttachmentContent, 'html' | 'pages' | 'pagesLead'>;

const PICTURE = /<img[^>]* src="([^"]+)"/g;
const OPENING_PICTURE = new RegExp(`^(?:<[^>]*>)*?${PICTURE.source}`);

export const picturesIn = (html: string): string[] =>
  [...html.matchAll(PICTURE)].map(([, url = '']) => url);

/** Where the text alone could mislead, or there is none. */
export const pagesComeFirst = ({ html, pagesLead }: Letter): boolean =>
  pagesLead || !html;

/** The picture that stands before any words of a notice, as a poster or a scan does. */
export function openingPicture(
  bodyHtml: string,
  firstLetter?: Letter,
): string | undefined {
  return !bodyHtml && firstLetter && pagesComeFirst(firstLetter)
    ? firstLetter.pages[0]?.url
    : OPENING_PICTURE.exec(bodyHtml || (firstLetter?.html ?? ''))?.[1];
}
