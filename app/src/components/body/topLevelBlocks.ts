const TAG = /<(\/?)(\w+)[^>]*>/g;
const VOID_TAGS = new Set(['br', 'hr', 'img']);

/** Splits the server's HTML, which closes every element and escapes every other bracket, without parsing it. */
export function topLevelBlocks(html: string): string[] {
  const blocks: string[] = [];
  let [start, depth] = [0, 0];
  for (const { 0: tag, 1: closes, 2: name = '', index } of html.matchAll(TAG)) {
    if (!VOID_TAGS.has(name)) {
      depth += closes ? -1 : 1;
    }
    if (depth === 0) {
      blocks.push(html.slice(start, (start = index + tag.length)));
    }
  }
  return start < html.length ? [...blocks, html.slice(start)] : blocks;
}

export const withoutTags = (html: string): string => html.replace(TAG, '');
