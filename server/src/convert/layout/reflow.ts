import { writeBlocks, type WrittenDocument } from '../../documents/write';
import type { SortedLetter } from './letterhead';
import {
  isBlank,
  paragraphsOf,
  lettersOf,
  usualSize,
  wordsOf,
  type Figure,
  type ShownPicture,
} from './parts';
import { toBlocks } from './toBlocks';
import { unwrap } from './unwrap';

/** Sets a printed letter anew, for a phone. */
export function reflow(
  { body, imprint }: SortedLetter,
  pictures: Map<Figure, ShownPicture>,
): WrittenDocument {
  const parts = unwrap(body);
  const textSize = Math.max(
    usualSize(parts),
    usualSize(
      parts.filter(
        part =>
          part.type === 'paragraph' && /니\s*[다까]/.test(wordsOf(part.spans)),
      ),
    ),
  );
  const first = paragraphsOf(parts).find(line => !isBlank(line));
  const title = first?.align === 'center' ? lettersOf([first]) : undefined;
  const closing = toBlocks(unwrap(imprint), { pictures });
  return writeBlocks([
    ...toBlocks(parts, { pictures, textSize, title }),
    ...(closing.length > 0 ? [{ type: 'rule' } as const, ...closing] : []),
  ]);
}
