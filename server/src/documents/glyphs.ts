const run = (from: number, glyphs: string): [number, string][] =>
  [...glyphs].map((glyph, index) => [from + index, glyph]);

/** Wingdings, Symbol and Hancom put these in the private use area, where a phone's fonts show only boxes. */
const PRIVATE_GLYPHS = new Map([
  ...run(0xf0df, '←→↑↓'),
  ...run(0xf0e7, '←→↑↓'),
  ...run(0xf0ef, '⇦⇨'),
  ...run(0xf0fb, '✗✓☒☑'),
  ...run(0xf06c, '●○■□'),
  ...run(0xf075, '◆❖'),
  ...run(0xf028, '☎'),
  ...run(0xf046, '☞'),
  ...run(0xf0ab, '★'),
  ...run(0xf0d8, '➢'),
  ...run(0xf081, '①②③④⑤⑥⑦⑧⑨⑩'),
  ...run(0xf02b1, '①②③④⑤⑥⑦⑧⑨'),
  ...run(0xf0854, '『』'),
  ...run(0xf020, ' ✎✂✂'),
  ...run(0xf070, '□❑❒'),
  ...run(0xf08c, '❶❷❸❹❺❻❼❽❾❿'),
  ...run(0xf0a1, '○'),
  ...run(0xf0a7, '▪□'),
  ...run(0xf003b, '↓'),
  ...run(0xf0095, '〒'),
  ...run(0xf0288, '⓪①②③④⑤⑥⑦⑧⑨'),
  ...run(0xf02fb, '▸►'),
  ...run(0xf03c5, '□'),
  ...run(0xf03da, '□'),
  ...run(0xf080f, '━'),
  ...run(0xf081a, '─'),
  ...run(0xf081c, '┈'),
  [0xf00e1, '(인)'],
  [0xf012b, '(인)'],
]);

// Latin, punctuation, signs and Hangul that are in their normal form wherever they stand.
const UNCOMMON =
  /[^\t-\r -~\u00a0-\u02ff\u2010-\u206f\u2190-\u22ff\u2460-\u27bf\u3000-\u3029ㄱ-ㆎ가-힣]/;

export function withCommonGlyphs(text: string): string {
  if (!UNCOMMON.test(text)) {
    return text;
  }
  return text
    .replace(
      /\p{Co}/gu,
      glyph => PRIVATE_GLYPHS.get(glyph.codePointAt(0) ?? 0) ?? '•',
    )
    .replace(/(?!\s)\p{Cc}|[\u200b\ufeff\ufffe\uffff]/gu, '')
    .normalize('NFC');
}
