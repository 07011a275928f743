import type { School, SchoolQuery } from '@notice-board/contract';
import { disassemble } from 'es-hangul';
import { sortBy, uniq } from 'es-toolkit';

const MOST_RESULTS = 50;

const SHORT_FORMS: [RegExp, string][] = [
  [/(초)등학교|(중)학교|(고)등학교/g, '$1$2$3'],
  [
    /(여)자|(?:(공|상|농)업|(외)국어|(과)학|(예)술|(체)육)(?=[중고])/g,
    '$1$2$3$4$5$6',
  ],
  [/(사)범대학교?부[설속]|(교)육대학교.*부[설속]/g, '$1$2대부'],
  [/초(등학교)?(?=병설)/g, ''],
  [/병설/g, ''],
];

// A phone's 천지인 keypad shows these dots while a vowel is half typed.
const VOWEL_STROKES = /[\u318d\u119e\u11a2]/g;

export interface IndexedSchool {
  school: School;
  /** Its name and short names, letter by letter, with a bar before each syllable: `|ㄱㅛ|ㄷㅗㅇ`. */
  spellings: string[];
  /** Among equal matches, the shorter name comes first. */
  order: string;
}

/** Lower-case letters and digits. A keyboard joins ㄱ and ㅅ into ㄳ, so those are parted again. */
function charactersOf(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(VOWEL_STROKES, '')
      .replace(/[ㄱ-ㅎ]/g, disassemble)
      .match(/[\p{L}\p{N}]/gu) ?? []
  );
}

function spell(text: string): string {
  return charactersOf(text)
    .map(character => `|${disassemble(character)}`)
    .join('');
}

export function indexSchool(school: School): IndexedSchool {
  const names = SHORT_FORMS.reduce(
    (known, [long, short]) =>
      uniq([...known, ...known.map(name => name.replace(long, short))]),
    [school.name],
  );
  const { name, district } = school;
  return {
    school,
    spellings: names.map(spell),
    order: String(name.length).padStart(3, '0') + name + district,
  };
}

/** A lone consonant stands for any syllable that it opens, and the last syllable may be half typed. */
function patternOf(text: string, between = ''): RegExp {
  const parts = charactersOf(text).map((character, index, all) => {
    const letters = disassemble(character);
    if (/[ㄱ-ㅎ]/.test(character)) {
      return `\\|${letters}[^|]*(?![^|])`;
    }
    return index < all.length - 1
      ? `\\|${letters}(?=\\|)`
      : `\\|${[...letters].join('\\|?')}`;
  });
  return new RegExp(parts.join(between));
}

/** Best match first: the whole name, its start, its inside, then words found in the name or the address. */
export function searchSchools(
  index: IndexedSchool[],
  { q, type }: SchoolQuery,
): School[] {
  const typed = spell(q);
  if (!typed) {
    return [];
  }
  const pattern = patternOf(q);
  const words = q.split(/\s+/).map(word => ({ word, inName: patternOf(word) }));
  const tiers: ((spelling: string) => boolean)[] = [
    spelling => spelling === typed,
    spelling => `${spelling}|`.startsWith(`${typed}|`),
    spelling => `${spelling}|`.includes(`${typed}|`),
    spelling => spelling.search(pattern) === 0,
    () => true,
  ];
  function tierOf({ school: { district }, spellings }: IndexedSchool): number {
    if (spellings.some(spelling => pattern.test(spelling))) {
      return tiers.findIndex(matches => spellings.some(matches));
    }
    const hasWords = (spelling: string): boolean =>
      words.every(
        ({ word, inName }) => district.includes(word) || inName.test(spelling),
      );
    return spellings.some(hasWords) ? tiers.length : -1;
  }

  const candidates = index.filter(
    ({ school }) => !type || school.type === type,
  );
  const ranked = candidates
    .map(entry => ({ entry, tier: tierOf(entry) }))
    .filter(({ tier }) => tier >= 0);
  const found = ranked.length > 0 ? ranked : abbreviatedAs(q, candidates);
  return sortBy(found, ['tier', ({ entry }) => entry.order])
    .slice(0, MOST_RESULTS)
    .map(({ entry }) => entry.school);
}

/** Short forms that no rule gives, such as 전북사대부고, keep some of the name's syllables in order. */
function abbreviatedAs(
  query: string,
  candidates: IndexedSchool[],
): { entry: IndexedSchool; tier: number }[] {
  const scattered = patternOf(query, '.*?');
  return candidates
    .filter(({ spellings }) => spellings[0]?.search(scattered) === 0)
    .map(entry => ({ entry, tier: 0 }));
}
