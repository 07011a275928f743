import { isTag } from 'domhandler';
import { sumBy } from 'es-toolkit';
import { parseHtml } from '../html/parse';
import type { Image } from './blocks';
import { isIconSized } from './icons';
import { iconHtml, toHtml } from './toHtml';

// Stands between an icon and the words that it rejoins. Cleaned text holds no control characters.
const JOINT = '\0';
const JOINED_PARAGRAPHS = new RegExp(`</p>${JOINT}+<p[^>]*>`, 'g');

function placed(
  tag: string,
  stripsAt: (address: string) => Required<Image>[] | undefined,
): string {
  const attributes = parseHtml(tag).root.children.find(isTag)?.attribs ?? {};
  const { src = '', alt = '', 'data-words': words = '' } = attributes;
  const strips = stripsAt(src);
  const [first] = strips ?? [];
  if (attributes.class === 'icon') {
    return tag;
  }
  const statedWidth = Number(attributes.width) || undefined;
  if (!strips || !first) {
    // A stated height is often untrue, so the phone measures the picture.
    return toHtml([{ type: 'picture', address: src, alt, width: statedWidth }]);
  }
  const statedScale =
    Number(attributes.height) / sumBy(strips, strip => strip.height);
  const width = statedWidth ?? Math.ceil(first.width * (statedScale || 1));
  const scaled = (strip: Required<Image>): Image => ({
    address: strip.address,
    width,
    height: Math.max(1, Math.round((strip.height * width) / strip.width)),
  });
  const picture = { ...scaled(first), alt };
  if (isIconSized(picture)) {
    const joint = (side: string): string => (words.includes(side) ? JOINT : '');
    return `${joint('before')}<p>${iconHtml(picture)}</p>${joint('after')}`;
  }
  return toHtml([
    {
      type: 'picture',
      ...picture,
      strips: strips.length > 1 ? strips.map(scaled) : undefined,
    },
  ]);
}

/** Gives a cleaned body's pictures the addresses, true shapes and strips that are known only once they are fetched. */
export function placePictures(
  bodyHtml: string,
  stripsAt: (address: string) => Required<Image>[] | undefined,
): string {
  return bodyHtml
    .replace(/<img [^>]*>/g, tag => placed(tag, stripsAt))
    .replace(JOINED_PARAGRAPHS, ' ')
    .replaceAll(JOINT, '');
}
