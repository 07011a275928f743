import type { Picture } from '../../documents/blocks';
import { writeBlocks, type WrittenDocument } from '../../documents/write';
import type { SortedLetter } from './letterhead';
import { lettersOf, usualSize, type Figure } from './parts';
import { toBlocks } from './toBlocks';
import { unwrap } from './unwrap';

/** Sets a printed letter anew, for a phone. */
export function reflow(
  { body, imprint }: SortedLetter,
  pictures: Map<Figure, Picture>,
): WrittenDocument {
  const parts = unwrap(body);
  const textSize = Math.max(
    usualSize(parts),
    usualSize(
      parts.filter(
        part =>
          part.type === 'paragraph' && /니다|니까/.test(lettersOf([part])),
      ),
    ),
  );
  const closing = toBlocks(unwrap(imprint), { pictures });
  return writeBlocks([
    ...toBlocks(parts, { pictures, textSize }),
    ...(closing.length > 0 ? [{ type: 'rule' } as const, ...closing] : []),
  ]);
}
