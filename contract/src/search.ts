import { cutToLength } from './text';

const IGNORED = /[\s\p{Default_Ignorable_Code_Point}]+/gu;
const WORDS_BEFORE_MATCH = 3;
const CHARACTERS_BEFORE_MATCH = 20;
const MATCHED_LINE_LENGTH = 120;

/** Korean spacing varies by writer, so text is compared without it, and without letter case. */
export function searchForm(text: string): string {
  return text.normalize('NFC').replace(IGNORED, '').toLowerCase();
}

/** Korean joins particles to its words, so each is looked for inside longer ones. All must be found. */
export function searchWords(query: string): string[] {
  return query.split(/\s+/).map(searchForm).filter(Boolean);
}

export function matchesQuery(text: string, query: string): boolean {
  const form = searchForm(text);
  return searchWords(query).every(word => form.includes(word));
}

export function isMuted(title: string, words: readonly string[]): boolean {
  return words.some(word => searchForm(title).includes(searchForm(word)));
}

/** Where a search word first stands in a composed line, however the line spaces it. */
export function findWord(
  line: string,
  word: string,
): { start: number; end: number } | undefined {
  const places: number[] = [];
  let form = '';
  for (let place = 0; place < line.length; place++) {
    form += searchForm(line.charAt(place));
    while (places.length < form.length) {
      places.push(place);
    }
  }
  const at = form.indexOf(word);
  const [start, last] = [places[at], places[at + word.length - 1]];
  return start === undefined || last === undefined
    ? undefined
    : { start, end: last + 1 };
}

/** The line with most of the query's words, starting near enough to the first that a row shows it. */
export function matchedLine(text: string, query: string): string | undefined {
  const words = searchWords(query);
  let best = { line: '', found: [] as string[] };
  for (const line of text.normalize('NFC').split('\n')) {
    const form = searchForm(line);
    const found = words.filter(word => form.includes(word));
    best = found.length > best.found.length ? { line, found } : best;
    if (found.length === words.length) {
      break;
    }
  }
  const match = best.found[0] && findWord(best.line, best.found[0]);
  if (!match) {
    return undefined;
  }
  const before = best.line.slice(0, match.start).trimStart();
  const lead = [...before.split(' ').slice(-WORDS_BEFORE_MATCH).join(' ')]
    .slice(-CHARACTERS_BEFORE_MATCH)
    .join('');
  return cutToLength(
    (lead === before ? '' : '…') + lead + best.line.slice(match.start).trim(),
    MATCHED_LINE_LENGTH,
  );
}
