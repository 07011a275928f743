import { memoize } from 'es-toolkit';
import { vivid } from '../../documents/colours';
import type { Span } from '../layout/parts';
import type { Area } from '../types';
import { between } from './geometry';
import type { Page } from './page';
import { colourOf, doubles, floats, pdfium, utf8 } from './pdfium';
import type { SpareFont } from './spareFont';

const [FILL_AND_STROKE, INVISIBLE] = [2, 3];
const BOLD_WEIGHT = 700;
// Fonts state their own heights too loosely to tell lines by.
const [ASCENT, DESCENT] = [0.85, 0.15];

export interface Glyph extends Span, Area {}

export interface PageText {
  /** In the order in which they are drawn. */
  glyphs: Glyph[];
  /** How many are turned, unseen, or of a font that does not say which letters it draws. */
  oddCount: number;
}

function styleAt(
  page: Page,
  text: number,
  index: number,
  object: number,
  colour: typeof vivid,
): Omit<Span, 'text'> & { isOdd: boolean; lacksFont: boolean } {
  const [a, b, c, d] = floats(to =>
    pdfium._FPDFText_GetMatrix(text, index, to),
  );
  const [[x0, y0], [x1, y1]] = [page.place(0, 0), page.place(a, b)];
  const font = utf8((to, room) =>
    pdfium._FPDFText_GetFontInfo(text, index, to, room, 0),
  );
  const mode = pdfium._FPDFTextObj_GetTextRenderMode(object);
  return {
    size: Math.abs(
      pdfium._FPDFText_GetFontSize(text, index) * Math.hypot(c, d),
    ),
    format: {
      // A font without a bold face is thickened with an outline.
      bold:
        mode === FILL_AND_STROKE ||
        /bold|black|heavy/i.test(font) ||
        pdfium._FPDFText_GetFontWeight(text, index) >= BOLD_WEIGHT,
      italic: /italic|oblique/i.test(font),
      color: colour(colourOf(object, 'Fill')),
    },
    isOdd: mode === INVISIBLE || Math.abs(Math.atan2(y1 - y0, x1 - x0)) > 0.1,
    lacksFont:
      mode !== INVISIBLE &&
      pdfium._FPDFFont_GetIsEmbedded(pdfium._FPDFTextObj_GetFont(object)) === 0,
  };
}

export function readGlyphs(page: Page, spareFont: SpareFont): PageText {
  const text = pdfium._FPDFText_LoadPage(page.handle);
  const count = pdfium._FPDFText_CountChars(text);
  const colour = memoize(vivid);
  const styles = new Map<number, ReturnType<typeof styleAt>>();
  const glyphs: Glyph[] = [];
  let oddCount = 0;
  for (let index = 0; index < count; index++) {
    if (pdfium._FPDFText_IsGenerated(text, index)) {
      continue;
    }
    const object = pdfium._FPDFText_GetTextObject(text, index);
    const style =
      styles.get(object) ?? styleAt(page, text, index, object, colour);
    styles.set(object, style);
    const isKnown = !pdfium._FPDFText_HasUnicodeMapError(text, index);
    const letter = pdfium._FPDFText_IsHyphen(text, index)
      ? '-'
      : String.fromCodePoint(pdfium._FPDFText_GetUnicode(text, index));
    const [x1, y1, x2, y2] = floats(to =>
      pdfium._FPDFText_GetLooseCharBox(text, index, to),
    );
    const [x, y] = doubles((toX, toY) =>
      pdfium._FPDFText_GetCharOrigin(text, index, toX, toY),
    );
    const { left, right } = between(page.place(x1, y1), page.place(x2, y2));
    const [, baseline] = page.place(x, y);
    const { size, format } = style;
    oddCount += Number(style.isOdd || !isKnown);
    if (isKnown) {
      glyphs.push({
        text: letter,
        format,
        size,
        left,
        right,
        top: baseline - ASCENT * size,
        bottom: baseline + DESCENT * size,
      });
    }
    if (isKnown && style.lacksFont) {
      spareFont.redraw(page, { text, index, object, letter, origin: [x, y] });
    }
  }
  pdfium._FPDFText_ClosePage(text);
  return { glyphs, oddCount };
}
