import {
  copyOfFormat,
  NO_FORMAT,
  type TextFormat,
} from '../../documents/blocks';
import { vivid } from '../../documents/colours';
import { withCommonGlyphs } from '../../documents/glyphs';
import { linkAddress } from '../../documents/links';
import { printedWidth } from '../layout/lines';
import {
  isBlank,
  paragraphOf,
  stampWords,
  wordsOf,
  type Paragraph,
  type Part,
  type Span,
} from '../layout/parts';
import type { Manuscript } from './manuscript';
import type { Float, SetLine, SetParagraph } from './readingOrder';
import type { CharacterStyle, ParagraphStyle } from './styles';

const PLAIN: CharacterStyle = { format: NO_FORMAT, size: 10 };
const LARGEST_ICON = 24;
const FULL_LINE = 0.8;

export interface Anchor {
  /** It stands in the line like a letter. */
  isInline: boolean;
  /** What it is placed against: PAPER, PAGE or PARA. */
  from: string | undefined;
  isFromTop: boolean;
  offset: number;
  height: number;
}

/** Gathers one paragraph of an HWP or HWPX file. */
export class ParagraphWriter {
  private readonly parts: Part[] = [];
  private readonly floats: Float[] = [];
  private readonly style: ParagraphStyle;
  private spans: Span[] = [];
  private character = PLAIN;
  private marker: string;
  private pen?: string;

  constructor(
    private readonly manuscript: Manuscript,
    styleId: number,
    private readonly lines: SetLine[],
  ) {
    manuscript.countParagraph();
    this.style = manuscript.styles.paragraph(styleId) ?? { indent: 0 };
    this.marker = this.style.head ? manuscript.nextMarker(this.style.head) : '';
  }

  useStyle(id: number): void {
    this.character = this.manuscript.styles.character(id) ?? PLAIN;
  }

  /** Takes up a highlighter pen, or without a colour puts it down. */
  highlight(colour?: string): void {
    this.pen = vivid(colour);
  }

  addText(words: string, script?: TextFormat['script']): void {
    const { format, size } = this.character;
    if (this.marker && words.trim()) {
      this.spans.unshift({
        text: `${withCommonGlyphs(this.marker)} `,
        format: { bold: format.bold },
        size,
      });
      this.marker = '';
    }
    if (words) {
      this.spans.push({
        text: withCommonGlyphs(words),
        format: this.formatNow(script),
        size,
      });
    }
  }

  /** A link's command is its address, escaped, and then options after a semicolon. */
  beginField(linkCommand = ''): void {
    const [address = ''] = linkCommand.split(/(?<!\\);/);
    this.manuscript.fields.push(linkAddress(address.replace(/\\(.)/g, '$1')));
  }

  endField(): void {
    this.manuscript.fields.pop();
  }

  addNote(parts: Part[]): void {
    // In plain text, a bare mark would join the number before it.
    this.addText(`(주${this.manuscript.addNote(parts)}`, 'sup');
  }

  breakLine(): void {
    this.parts.push(this.takeLine());
  }

  addObject(parts: Part[], anchor: Anchor): void {
    const words = parts.length === 1 && parts[0] && this.asWords(parts[0]);
    if (anchor.isInline && words) {
      this.spans.push(...words);
    } else if (anchor.isInline) {
      this.parts.push(
        ...[this.takeLine()].filter(line => !isBlank(line)),
        ...parts,
      );
    } else {
      this.floats.push({
        parts,
        offset: this.offsetOf(anchor),
        height: anchor.height,
        follows: this.parts.length > 0 || wordsOf(this.spans).trim() !== '',
      });
    }
  }

  finish(): SetParagraph {
    const fillsLine = this.fillsLastLine();
    const line = this.takeLine();
    line.fillsLine = fillsLine;
    return {
      parts:
        this.parts.length > 0 && isBlank(line)
          ? this.parts
          : [...this.parts, line],
      lines: this.lines,
      floats: this.floats,
    };
  }

  /** Most words share their style's own format, which spares comparing them later. */
  private formatNow(script: TextFormat['script']): TextFormat {
    const { isDeleted, fields } = this.manuscript;
    const href = fields.at(-1);
    if (!script && !isDeleted && !this.pen && !href) {
      return this.character.format;
    }
    const format = copyOfFormat(this.character.format);
    format.script = script ?? format.script;
    format.strike ||= isDeleted;
    format.highlight = this.pen ?? format.highlight;
    format.href = href;
    return format;
  }

  private offsetOf({ from, isFromTop, offset }: Anchor): number {
    if (from !== 'PAPER' && from !== 'PAGE') {
      return offset;
    }
    const top =
      (this.lines[0]?.top ?? 0) +
      (from === 'PAPER' ? this.manuscript.topMargin : 0);
    return isFromTop ? offset - top : Number.MAX_SAFE_INTEGER;
  }

  private asWords(part: Part): Span[] | undefined {
    return part.type === 'figure' &&
      Math.max(part.width, part.height) <= LARGEST_ICON
      ? [{ ...this.character, text: '', icon: part }]
      : stampWords(part);
  }

  private fillsLastLine(): boolean {
    const last = this.lines.at(-1);
    if (!last || this.lines.length === 1) {
      return printedWidth(this.spans) >= (last?.width || Infinity) * FULL_LINE;
    }
    const usualLength = last.firstCharacter / (this.lines.length - 1);
    return (
      wordsOf(this.spans).length - last.firstCharacter >=
      usualLength * FULL_LINE
    );
  }

  private takeLine(): Paragraph {
    const line = paragraphOf(this.spans, this.style);
    this.spans = [];
    return line;
  }
}
