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

export class HwpRecord {
  readonly children: HwpRecord[] = [];

  constructor(
    readonly tag: number,
    readonly stream: Buffer,
    readonly start: number,
    readonly end: number,
  ) {}

  /** Made on demand, since a buffer for each record would cost more than reading it. */
  get data(): Buffer {
    return this.stream.subarray(this.start, this.end);
  }
}

const LONG_SIZE = 0xfff;

/** A stream is a flat run of records, each with its depth. */
export function readRecords(stream: Buffer): HwpRecord[] {
  const top: HwpRecord[] = [];
  const open = [top];
  let deepest = 0;
  for (let at = 0, count = 0; at < stream.length; count++) {
    const header = stream.readUInt32LE(at);
    const depth = Math.min((header >>> 10) & 0x3ff, deepest);
    const isLong = header >>> 20 === LONG_SIZE;
    const start = at + (isLong ? 8 : 4);
    at = start + (isLong ? stream.readUInt32LE(at + 4) : header >>> 20);
    if (at > stream.length) {
      throw new Error('A record runs past its stream');
    }
    if (depth > MOST_DEPTH || count > MOST_ELEMENTS) {
      throw tooIntricate();
    }
    const record = new HwpRecord(header & 0x3ff, stream, start, at);
    open[depth]?.push(record);
    deepest = depth + 1;
    open[deepest] = record.children;
  }
  return top;
}

export const tagged = (records: HwpRecord[], tag: number): HwpRecord[] =>
  records.filter(record => record.tag === tag);

const childOf = ({ children }: HwpRecord, tag: number): HwpRecord | undefined =>
  children.find(child => child.tag === tag);

export const dataOf = (parent: HwpRecord, tag: number): Buffer | undefined =>
  childOf(parent, tag)?.data;

export function textOf(paragraph: HwpRecord): string {
  const text = childOf(paragraph, TAG.text);
  return text?.stream.toString('utf16le', text.start, text.end) ?? '';
}

/** The entries of a child record that is an array. */
export function entriesOf<Entry>(
  parent: HwpRecord,
  tag: number,
  entryBytes: number,
  read: (stream: Buffer, at: number) => Entry,
): Entry[] {
  const array = childOf(parent, tag);
  const entries: Entry[] = [];
  if (array) {
    for (let at = array.start; at + entryBytes <= array.end; at += entryBytes) {
      entries.push(read(array.stream, at));
    }
  }
  return entries;
}

/** A string follows its length. */
export const stringAt = (data: Buffer, at: number): string =>
  data.toString('utf16le', at + 2, at + 2 + 2 * data.readUInt16LE(at));

/** Controls and shapes are named by four letters, stored backwards. */
export const nameAt = (data: Buffer, at: number): string =>
  data
    .subarray(at, at + 4)
    .reduce((name, code) => String.fromCharCode(code) + name, '');

/** Stored as red, green, blue and a byte that is set for "none". */
export function colourOf(value: number): string | undefined {
  const rgb =
    ((value & 0xff) << 16) | (value & 0xff00) | ((value >> 16) & 0xff);
  return value >>> 24 ? undefined : `#${rgb.toString(16).padStart(6, '0')}`;
}

export const bits = (value: number, from: number, count: number): number =>
  (value >>> from) & ((1 << count) - 1);
