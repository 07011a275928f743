import { MOST_DEPTH, MOST_ELEMENTS } from '../../limits';
import { tooIntricate } from '../../unreadable';

/**
 * The tags that we read, from Hancom's published format (한글 문서 파일 형식 5.0), whose licence asks for this line:
 * 본 제품은 한컴의 HWP 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.
 */
export const TAG = {
  binaryData: 18,
  borderFill: 20,
  characterShape: 21,
  numbering: 23,
  bullet: 24,
  paragraphShape: 25,
  paragraph: 66,
  text: 67,
  characterRuns: 68,
  lines: 69,
  ranges: 70,
  control: 71,
  list: 72,
  page: 73,
  shape: 76,
  table: 77,
  embedded: 84,
  picture: 85,
  equation: 88,
  wordArt: 90,
  formObject: 91,
} as const;

export interface HwpRecord {
  tag: number;
  data: Buffer;
  children: HwpRecord[];
}

const LONG_SIZE = 0xfff;

/** A stream is a flat run of records, each with its depth. */
export function readRecords(stream: Buffer): HwpRecord[] {
  const top: HwpRecord[] = [];
  const open = [top];
  for (let at = 0, count = 0; at < stream.length; count++) {
    const header = stream.readUInt32LE(at);
    const depth = Math.min((header >>> 10) & 0x3ff, open.length - 1);
    const isLong = header >>> 20 === LONG_SIZE;
    const start = at + (isLong ? 8 : 4);
    at = start + (isLong ? stream.readUInt32LE(at + 4) : header >>> 20);
    if (at > stream.length) {
      throw new Error('A record runs past its stream');
    }
    if (depth > MOST_DEPTH || count > MOST_ELEMENTS) {
      throw tooIntricate();
    }
    const children: HwpRecord[] = [];
    open[depth]?.push({
      tag: header & 0x3ff,
      data: stream.subarray(start, at),
      children,
    });
    open.length = depth + 1;
    open.push(children);
  }
  return top;
}

export const tagged = (records: HwpRecord[], tag: number): HwpRecord[] =>
  records.filter(record => record.tag === tag);

export const dataOf = (
  { children }: HwpRecord,
  tag: number,
): Buffer | undefined => children.find(child => child.tag === tag)?.data;

/** The entries of a child record that is an array. */
export function entriesOf<Entry>(
  parent: HwpRecord,
  tag: number,
  entryBytes: number,
  read: (word: (index: number) => number) => Entry,
): Entry[] {
  const data = dataOf(parent, tag);
  const entries: Entry[] = [];
  for (let at = 0; data && at + entryBytes <= data.length; at += entryBytes) {
    entries.push(read(index => data.readInt32LE(at + 4 * index)));
  }
  return entries;
}

/** A string follows its length. */
export const stringAt = (data: Buffer, at: number): string =>
  data.toString('utf16le', at + 2, at + 2 + 2 * data.readUInt16LE(at));

/** Controls and shapes are named by four letters, stored backwards. */
export const nameAt = (data: Buffer, at: number): string =>
  [...data.toString('latin1', at, at + 4)].reverse().join('');

/** Stored as red, green, blue and a byte that is set for "none". */
export function colourOf(value: number): string | undefined {
  const rgb =
    ((value & 0xff) << 16) | (value & 0xff00) | ((value >> 16) & 0xff);
  return value >>> 24 ? undefined : `#${rgb.toString(16).padStart(6, '0')}`;
}

export const bits = (value: number, from: number, count: number): number =>
  (value >>> from) & ((1 << count) - 1);
