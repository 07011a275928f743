import { withoutTags } from './topLevelBlocks';

// A number that another follows is a date, such as `5. 14.(목)`.
const COUNTER = String.raw`\(?(?:\d{1,2}|[가나다라마바사아자차카타파하a-zA-Z])[.)](?!\s*\d{1,2}\.|\d)`;
const BULLET = String.raw`[①-⓿❶-➓㉠-㉻■-◿※•‣·∙・★☆☞✔✓➔-➾]|[-*ㅇ](?=\s)`;
const MARKER = new RegExp(
  String.raw`^\s{0,6}(?:${COUNTER}|${BULLET})\s{0,2}(?=\S)`,
);
const LEFT_ALIGNED = /^<p>([^]*?)(?:<\/p>)?$/;
/** A shorter line fits the narrowest screen in large text. */
const SHORTEST_WRAPPING = 12;

function hung(line: string): string | undefined {
  const text = withoutTags(line);
  const marker = text.length >= SHORTEST_WRAPPING && MARKER.exec(text)?.[0];
  if (!marker) {
    return undefined;
  }
  const [start = ''] =
    new RegExp(`^(?:(?:<[^>]*>)*[^<]){${marker.length}}`).exec(line) ?? [];
  const words =
    (start.match(/<[^>]*>/g) ?? []).join('') + line.slice(start.length);
  // A phone gives a trailing space no width.
  return `<div class="hanging"><p>${start.replace(/ $/, '\u00a0')}</p><div class="words">${words}</div></div>`;
}

/** Sets the typed numbers and bullets of a paragraph apart, so that their lines wrap under their words. */
export function withHangingLines(block: string): string {
  const parts: (string | string[])[] = [];
  for (const line of LEFT_ALIGNED.exec(block)?.[1]?.split('\n') ?? []) {
    const [hanging, last] = [hung(line), parts.at(-1)];
    if (!hanging && Array.isArray(last)) {
      last.push(line);
    } else {
      parts.push(hanging ?? [line]);
    }
  }
  return parts.every(Array.isArray)
    ? block
    : `<div>${parts.map(part => (Array.isArray(part) ? `<p>${part.join('\n')}</p>` : part)).join('')}</div>`;
}
