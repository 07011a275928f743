import { toHtml } from '../documents/toHtml';
import { preparePicture } from './pictures/prepare';
import type { Letter } from './types';

export async function readLetter(
  bytes: Uint8Array,
  picturePrefix: string,
): Promise<Letter> {
  const { strips, links } = await preparePicture(bytes);
  return {
    kind: 'image',
    html: toHtml(
      strips.map(({ width, height }, index) => ({
        type: 'picture',
        address: picturePrefix + index,
        alt: '',
        width,
        height,
      })),
    ),
    text: '',
    pageCount: 1,
    links,
    pictures: strips,
    pages: [],
    pagesLead: false,
  };
}
