import { writeBlocks } from '../documents/write';
import { formatOf, type Format } from './formatOf';
import { Gallery } from './gallery';
import { readHangul } from './hangul/readHangul';
import { setLetterheadAside } from './layout/letterhead';
import { lettersOf } from './layout/parts';
import { reflow } from './layout/reflow';
import type { Content, Letter } from './types';
import { UnreadableFile } from './unreadable';

async function pictureContent(
  bytes: Buffer,
  gallery: Gallery,
): Promise<Content> {
  const prepared = await (
    await import('./pictures/prepare')
  ).preparePicture(bytes);
  const { html, text } = writeBlocks([
    { type: 'picture', ...gallery.add(prepared) },
  ]);
  return {
    kind: 'image',
    html,
    text,
    pageCount: 1,
    pages: [],
    pagesLead: false,
  };
}

async function hangulContent(
  bytes: Buffer,
  format: Format,
  gallery: Gallery,
): Promise<Content> {
  const printed = await readHangul(bytes, format);
  const letter = setLetterheadAside(printed);
  const { html, text, isCut } = reflow(
    letter,
    await gallery.addFigures(letter),
  );
  if (isCut) {
    throw new UnreadableFile('tooLarge', 'The letter is too long for a phone.');
  }
  if (gallery.strips.length === 0 && !lettersOf(letter.body)) {
    throw new UnreadableFile(
      'empty',
      'The letter has no text, and no picture that can be shown.',
    );
  }
  return {
    kind: format === 'hwpx' ? 'hwpx' : 'hwp',
    html,
    text,
    pageCount: printed.pageCount,
    pages: [],
    pagesLead: false,
  };
}

async function pdfContent(bytes: Buffer, gallery: Gallery): Promise<Content> {
  const pages = await (await import('./pdf/readPdf')).readPdf(bytes);
  const letter = setLetterheadAside({
    parts: pages.flatMap(page => page.parts),
    margins: [],
  });
  const { html, text, isCut } = reflow(
    letter,
    await gallery.addFigures(letter),
  );
  pages.forEach(({ picture }) => gallery.addLinks(picture.links));
  return {
    kind: 'pdf',
    html,
    text,
    pageCount: pages.length,
    pages: pages.flatMap(({ picture }) => picture.strips),
    pagesLead: isCut || !text || pages.some(page => page.isBetterSeen),
  };
}

export async function readLetter(
  file: Uint8Array,
  picturePrefix: string,
): Promise<Letter> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const format = await formatOf(bytes);
  const gallery = new Gallery(picturePrefix);
  const content =
    format === 'image'
      ? await pictureContent(bytes, gallery)
      : format === 'pdf'
        ? await pdfContent(bytes, gallery)
        : await hangulContent(bytes, format, gallery);
  return { ...content, links: [...gallery.links], pictures: gallery.strips };
}
