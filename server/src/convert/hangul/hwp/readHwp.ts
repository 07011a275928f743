import { constants, inflateRawSync } from 'node:zlib';
import CFB from 'cfb';
import { clamp } from 'es-toolkit';
import { concatMap } from '../../concatMap';
import type { PrintedLetter } from '../../layout/parts';
import { MOST_PICTURE_BYTES, MOST_TEXT_BYTES } from '../../limits';
import { lockedFile, overBytes, unknownFormat } from '../../unreadable';
import { Manuscript, type StoredPicture } from '../manuscript';
import { readSection } from './readSection';
import { readStyles } from './readStyles';
import {
  bits,
  readRecords,
  stringAt,
  TAG,
  tagged,
  type HwpRecord,
} from './records';

const [COMPRESSED, DISTRIBUTED] = [0x1, 0x4];
// A password, DRM, or either by certificate.
const LOCKS = 0x2 | 0x10 | 0x100 | 0x400;
const EMBEDDED_FILE = 1;
const [TEXT_GROWTH, BITMAP_GROWTH] = [10, 64];

type StreamAt = (path: string) => Buffer | undefined;

/** Gives a function that inflates streams until they come to `limit` bytes in all. */
function inflater(
  part: string,
  limit: number,
  usualGrowth: number,
): (stream: Uint8Array) => Buffer {
  let left = limit;
  return stream => {
    try {
      const bytes = inflateRawSync(stream, {
        maxOutputLength: Math.max(1, left),
        // What fits one chunk is not copied again, and the unused rest is never touched.
        chunkSize: clamp(
          stream.length * usualGrowth,
          constants.Z_DEFAULT_CHUNK,
          limit,
        ),
      });
      left -= bytes.length;
      return bytes;
    } catch (error) {
      throw error instanceof RangeError ? overBytes(part, limit) : error;
    }
  };
}

function storedPictures(
  info: HwpRecord[],
  streamAt: StreamAt,
  isCompressed: boolean,
): Map<string, StoredPicture> {
  const pictures = new Map<string, StoredPicture>();
  tagged(info, TAG.binaryData).forEach(({ data }, index) => {
    const flags = data.readUInt16LE(0);
    const stream =
      bits(flags, 0, 4) === EMBEDDED_FILE &&
      streamAt(
        `BinData/BIN${data.readUInt16LE(2).toString(16).padStart(4, '0')}.${stringAt(data, 4)}`,
      );
    if (stream) {
      pictures.set(String(index + 1), {
        storedBytes: stream.length,
        inflate: () =>
          [isCompressed, true, false][bits(flags, 4, 2)]
            ? inflater('A picture', MOST_PICTURE_BYTES, BITMAP_GROWTH)(stream)
            : stream,
      });
    }
  });
  return pictures;
}

function openStreams(bytes: Buffer): StreamAt {
  const { FullPaths, FileIndex } = CFB.read(bytes, { type: 'buffer' });
  const entries = new Map(
    FullPaths.map((path, index) => [
      path.slice(path.indexOf('/') + 1).toLowerCase(),
      FileIndex[index],
    ]),
  );
  if (FileIndex.some(({ content, size }) => content && content.length < size)) {
    throw new Error('A stream ends early');
  }
  return path => {
    const content = entries.get(path.toLowerCase())?.content;
    return (
      content && (Buffer.isBuffer(content) ? content : Buffer.from(content))
    );
  };
}

/** Reads HWP 5. It gives nothing for a distribution copy, whose text is scrambled. */
export function readHwp(bytes: Buffer): PrintedLetter | undefined {
  const streamAt = openStreams(bytes);
  const header = streamAt('FileHeader');
  if (!header?.toString('latin1').startsWith('HWP Document File')) {
    throw unknownFormat();
  }
  const flags = header.readUInt32LE(36);
  if (flags & LOCKS) {
    throw lockedFile();
  }
  if (flags & DISTRIBUTED) {
    return undefined;
  }
  const isCompressed = Boolean(flags & COMPRESSED);
  const inflate = inflater("The letter's text", MOST_TEXT_BYTES, TEXT_GROWTH);
  const recordsAt = (path: string): HwpRecord[] => {
    const stream = streamAt(path);
    if (!stream) {
      throw new Error(`${path} is missing`);
    }
    return readRecords(isCompressed ? inflate(stream) : stream);
  };
  const info = recordsAt('DocInfo');
  const declared = concatMap(info, record => [record, ...record.children]);
  const manuscript = new Manuscript(
    readStyles(declared),
    storedPictures(declared, streamAt, isCompressed),
  );
  const sectionCount = info[0]?.data.readUInt16LE(0) ?? 1;
  const sections = [];
  for (
    let index = 0;
    index < sectionCount || streamAt(`BodyText/Section${index}`);
    index++
  ) {
    sections.push(
      readSection(recordsAt(`BodyText/Section${index}`), manuscript),
    );
  }
  return manuscript.finish(sections);
}
