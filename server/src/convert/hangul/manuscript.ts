import { memoize } from 'es-toolkit';
import { concatMap } from '../concatMap';
import type { Box, Figure, Part, PrintedLetter, Size } from '../layout/parts';
import { BLANK_LINE, isBlank } from '../layout/parts';
import { MOST_PARAGRAPHS } from '../limits';
import type { View } from '../pictures/decode';
import { UnreadableFile } from '../unreadable';
import { Numbering } from './numbering';
import { inReadingOrder, type SetParagraph } from './readingOrder';
import type { Fill, ParagraphStyle, Styles } from './styles';

export interface StoredPicture {
  storedBytes: number;
  inflate(): Uint8Array;
}

/** What the HWP and HWPX readers both keep track of on their way through a file. */
export class Manuscript {
  /** The numbering of the present section's outline. */
  outlineId = 0;
  /** How far under the paper's edge the present section's text begins. */
  topMargin = 0;
  /** The text lies in a deletion that the writer tracked and never accepted. */
  isDeleted = false;
  /** The open fields, each with its address if it is a link. */
  readonly fields: (string | undefined)[] = [];
  readonly margins: Part[][] = [];
  private readonly notes: Part[][] = [];
  private paragraphCount = 0;
  private readonly numbering = memoize(
    (id: number) => new Numbering(this.styles.numbering(id) ?? []),
  );

  constructor(
    readonly styles: Styles,
    private readonly pictures: Map<string, StoredPicture>,
  ) {}

  countParagraph(): void {
    if (++this.paragraphCount > MOST_PARAGRAPHS) {
      throw new UnreadableFile(
        'tooLarge',
        `The letter has over ${MOST_PARAGRAPHS} paragraphs.`,
      );
    }
  }

  nextMarker({ kind, id, level }: NonNullable<ParagraphStyle['head']>): string {
    return kind === 'BULLET'
      ? (this.styles.bullet(id) ?? '•')
      : this.numbering(kind === 'OUTLINE' ? this.outlineId : id).next(level);
  }

  /** Keeps a footnote for the end, and gives its mark. */
  addNote([first, ...rest]: Part[]): string {
    const mark = `${this.notes.length + 1})`;
    this.notes.push(
      first?.type === 'paragraph'
        ? [
            {
              ...first,
              spans: [
                { text: `${mark} `, format: {}, size: 0 },
                ...first.spans,
              ],
            },
            ...rest,
          ]
        : [first ?? BLANK_LINE, ...rest],
    );
    return mark;
  }

  /** Without an id it is a chart or another program's object, which only the original shows. */
  figure(size: Size, id = '', view?: View): Figure {
    const stored = this.pictures.get(id);
    return {
      type: 'figure',
      width: size.width,
      height: size.height,
      key: JSON.stringify([id, view]),
      storedBytes: stored?.storedBytes ?? 0,
      prepare: async () =>
        (await import('../pictures/prepare')).preparePicture(
          stored?.inflate() ?? new Uint8Array(),
          view,
        ),
    };
  }

  /** A cell or a shape with its fill. Photos are often the background of an empty one. */
  filled(parts: Part[], size: Size, fill: Fill | undefined): Box {
    return {
      width: size.width,
      height: size.height,
      ruled: fill?.ruled ?? false,
      shade: fill?.shade,
      parts:
        fill?.pictureId && parts.every(isBlank)
          ? [this.figure(size, fill.pictureId)]
          : parts,
    };
  }

  finish(sections: SetParagraph[][]): PrintedLetter {
    const read = sections.map(inReadingOrder);
    return {
      parts: concatMap(
        [...read.map(({ parts }) => parts), [BLANK_LINE], ...this.notes],
        parts => parts,
      ),
      margins: this.margins.flat(),
      pageCount: read.reduce((sum, { pageCount }) => sum + pageCount, 0),
    };
  }
}
