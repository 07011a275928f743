import type { Part } from '../../layout/parts';
import { checkBox, equationText, overprinted, withRuby } from '../inlineText';
import type { Manuscript } from '../manuscript';
import { ParagraphWriter } from '../paragraphWriter';
import { inReadingOrder, type SetParagraph } from '../readingOrder';
import { points } from '../styles';
import { anchorOf, readObject } from './readObjects';
import {
  bits,
  colourOf,
  dataOf,
  entriesOf,
  nameAt,
  stringAt,
  TAG,
  tagged,
  textOf,
  type HwpRecord,
} from './records';

const [FIELD_END, LINE_BREAK, SPACE] = [4, 10, 32];
/** The codes under a space that take one character. The others take eight. */
const SHORT_CODES = new Set([0, 10, 13, 24, 25, 26, 27, 28, 29, 30, 31]);
/** Each of these stands for the paragraph's next control record. */
const CONTROL_CODES = new Set([
  1, 2, 3, 11, 12, 14, 15, 16, 17, 18, 21, 22, 23,
]);
const TEXT_OF_CODE = new Map([
  [9, '\t'],
  [24, '-'],
  [30, ' '],
  [31, ' '],
]);
// The kinds of range. The published format lacks the second, which open-source readers found in real files.
const [HIGHLIGHTER, TRACKED_DELETION] = [2, 0x11];
// Automatic numbers of lower kinds count pages and notes.
const CAPTION_NUMBERS = [3, 4, 5];

function formText(data: Buffer): string {
  const settings = data.toString('utf16le');
  const caption = /Caption:wstring:(\d+):(.*)/s.exec(settings);
  return caption
    ? checkBox(
        caption[2]?.slice(0, Number(caption[1])) ?? '',
        /\bValue:int:1/.test(settings),
      )
    : '';
}

/** The words of a control that is only a special way to write. */
function controlText(name: string, control: HwpRecord): string {
  const { data } = control;
  const equation = dataOf(control, TAG.equation);
  const form = dataOf(control, TAG.formObject);
  switch (name) {
    case 'tdut': {
      const main = stringAt(data, 4);
      return withRuby(main, stringAt(data, 6 + 2 * main.length));
    }
    case 'tcps':
      return overprinted(stringAt(data, 4));
    case 'atno':
      return CAPTION_NUMBERS.includes(bits(data.readUInt32LE(4), 0, 4))
        ? String(data.readUInt16LE(8))
        : '';
    default:
      return equation
        ? equationText(stringAt(equation, 4))
        : form
          ? formText(form)
          : '';
  }
}

function readControl(
  control: HwpRecord,
  writer: ParagraphWriter,
  manuscript: Manuscript,
): void {
  const { data, children } = control;
  const name = nameAt(data, 0);
  const readParts = (records: HwpRecord[]): Part[] =>
    inReadingOrder(readSection(records, manuscript)).parts;
  if (name === 'tbl ' || name === 'gso ') {
    writer.addObject(
      readObject(control, { manuscript, readParts }),
      anchorOf(data),
    );
  } else if (name.startsWith('%')) {
    writer.beginField(name === '%hlk' ? stringAt(data, 9) : undefined);
  } else if (name === 'fn  ' || name === 'en  ') {
    writer.addNote(readParts(children));
  } else if (name === 'head' || name === 'foot') {
    manuscript.margins.push(readParts(children));
  } else if (name === 'secd') {
    const page = dataOf(control, TAG.page);
    manuscript.outlineId = data.readUInt16LE(18);
    manuscript.topMargin = page
      ? points(page.readInt32LE(16) + page.readInt32LE(24))
      : 0;
  } else {
    writer.addText(controlText(name, control));
  }
}

interface Change {
  at: number;
  apply(): void;
}

/** Where highlighter pens and tracked deletions begin and end. */
function rangeChanges(
  paragraph: HwpRecord,
  writer: ParagraphWriter,
  manuscript: Manuscript,
): Change[] {
  const ranges = entriesOf(paragraph, TAG.ranges, 12, (stream, at) => ({
    from: stream.readInt32LE(at),
    to: stream.readInt32LE(at + 4),
    value: stream.readInt32LE(at + 8),
  })).filter(({ from, to }) => to > from);
  if (ranges.length === 0) {
    return [];
  }
  const marks = ranges.filter(({ value }) => value >>> 24 === HIGHLIGHTER);
  // A deleted table's paragraphs start inside its deletion.
  let deletions = Number(manuscript.isDeleted);
  const countDeletion = (step: number) => (): void => {
    manuscript.isDeleted = (deletions += step) > 0;
  };
  return [
    ...marks.map(({ to }) => ({ at: to, apply: () => writer.highlight() })),
    ...marks.map(({ from, value }) => ({
      at: from,
      apply: () => writer.highlight(colourOf(bits(value, 0, 24))),
    })),
    ...ranges
      .filter(({ value }) => value >>> 24 === TRACKED_DELETION)
      .flatMap(({ from, to }) => [
        { at: from, apply: countDeletion(1) },
        { at: to, apply: countDeletion(-1) },
      ]),
  ];
}

/** What changes in the look of a paragraph's text, by the character at which it does. */
function changesOf(
  paragraph: HwpRecord,
  writer: ParagraphWriter,
  manuscript: Manuscript,
): Change[] {
  const changes = entriesOf(paragraph, TAG.characterRuns, 8, (stream, at) => ({
    at: stream.readInt32LE(at),
    apply: () => writer.useStyle(stream.readInt32LE(at + 4)),
  }));
  rangeChanges(paragraph, writer, manuscript).forEach(change =>
    changes.push(change),
  );
  return changes.sort((one, other) => one.at - other.at);
}

function readParagraph(
  paragraph: HwpRecord,
  manuscript: Manuscript,
): SetParagraph {
  const lines = entriesOf(paragraph, TAG.lines, 36, (stream, at) => ({
    firstCharacter: stream.readInt32LE(at),
    top: points(stream.readInt32LE(at + 4)),
    width: points(stream.readInt32LE(at + 28)),
  }));
  const writer = new ParagraphWriter(
    manuscript,
    paragraph.data.readUInt16LE(8),
    lines,
  );
  const text = textOf(paragraph);
  const controls = tagged(paragraph.children, TAG.control).reverse();
  const changes = changesOf(paragraph, writer, manuscript).reverse();
  const nextChange = (): number => changes.at(-1)?.at ?? Infinity;
  for (let at = 0; at < text.length;) {
    while (nextChange() <= at) {
      changes.pop()?.apply();
    }
    const start = at;
    const end = Math.min(nextChange(), text.length);
    while (at < end && text.charCodeAt(at) >= SPACE) {
      at++;
    }
    if (at > start) {
      writer.addText(text.slice(start, at));
      continue;
    }
    const code = text.charCodeAt(at);
    const control = CONTROL_CODES.has(code) && controls.pop();
    at += SHORT_CODES.has(code) ? 1 : 8;
    if (control) {
      readControl(control, writer, manuscript);
    } else if (code === FIELD_END) {
      writer.endField();
    } else if (code === LINE_BREAK) {
      writer.breakLine();
    } else {
      writer.addText(TEXT_OF_CODE.get(code) ?? '');
    }
  }
  changes.reverse().forEach(change => change.apply());
  return writer.finish();
}

export function readSection(
  records: HwpRecord[],
  manuscript: Manuscript,
): SetParagraph[] {
  return tagged(records, TAG.paragraph).map(paragraph =>
    readParagraph(paragraph, manuscript),
  );
}
