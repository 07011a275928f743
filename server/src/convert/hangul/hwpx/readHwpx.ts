import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import type { PrintedLetter } from '../../layout/parts';
import { MOST_PICTURE_BYTES, MOST_TEXT_BYTES } from '../../limits';
import { lockedFile, overBytes, unknownFormat } from '../../unreadable';
import { Manuscript, type StoredPicture } from '../manuscript';
import { readSection } from './readSection';
import { readStyles } from './readStyles';
import { childOf, childrenOf, parseXml, type XmlElement } from './xml';

const SECTION = /^Contents\/section\d+\.xml$/;
const OTHER_TEXTS = [
  'mimetype',
  'META-INF/manifest.xml',
  'Contents/content.hpf',
  'Contents/header.xml',
];

/** fflate writes no more than the size that an entry states, so the stated sizes are checked. */
function unzipTexts(bytes: Uint8Array): {
  texts: Map<string, Uint8Array>;
  entries: Map<string, UnzipFileInfo>;
} {
  const entries = new Map<string, UnzipFileInfo>();
  let textBytes = 0;
  const texts = unzipSync(bytes, {
    filter: entry => {
      entries.set(entry.name, entry);
      const isText =
        SECTION.test(entry.name) || OTHER_TEXTS.includes(entry.name);
      if (isText && (textBytes += entry.originalSize) > MOST_TEXT_BYTES) {
        throw overBytes("The letter's text", MOST_TEXT_BYTES);
      }
      return isText;
    },
  });
  return { texts: new Map(Object.entries(texts)), entries };
}

const storedPicture = (
  bytes: Uint8Array,
  { name, size, originalSize }: UnzipFileInfo,
): StoredPicture => ({
  storedBytes: size,
  inflate() {
    if (originalSize > MOST_PICTURE_BYTES) {
      throw overBytes('A picture', MOST_PICTURE_BYTES);
    }
    return (
      unzipSync(bytes, { filter: entry => entry.name === name })[name] ??
      new Uint8Array()
    );
  },
});

export function readHwpx(bytes: Uint8Array): PrintedLetter {
  const { texts, entries } = unzipTexts(bytes);
  const textAt = (path: string): string =>
    strFromU8(texts.get(path) ?? new Uint8Array());
  const xmlAt = (path: string): XmlElement => parseXml(textAt(path));
  if (!textAt('mimetype').startsWith('application/hwp+zip')) {
    throw unknownFormat();
  }
  if (textAt('META-INF/manifest.xml').includes('encryption-data')) {
    throw lockedFile();
  }
  const pictures = new Map<string, StoredPicture>();
  const sections = new Set([...texts.keys()]);
  for (const {
    attributes: { id = '', href = '' },
  } of childrenOf(childOf(xmlAt('Contents/content.hpf'), 'manifest'))) {
    const entry = entries.get(href);
    sections.add(href);
    if (entry) {
      pictures.set(id, storedPicture(bytes, entry));
    }
  }
  const manuscript = new Manuscript(
    readStyles(xmlAt('Contents/header.xml')),
    pictures,
  );
  return manuscript.finish(
    [...sections]
      .filter(path => SECTION.test(path))
      .sort((one, other) => one.length - other.length || (one < other ? -1 : 1))
      .map(path => readSection(xmlAt(path), manuscript)),
  );
}
