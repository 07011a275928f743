import { cutToLength, visibleLength } from '@notice-board/contract';
import { dropWhile } from 'es-toolkit';

const PREVIEW_LENGTH = 200;
const CHARACTERS_LOOKED_AT = 3000;

// What a heading adds to a title, or a title to a heading, without saying more.
const FILLER =
  /20\d\d ?(학년도|년도?|[./-])|[월화수목금토일]요일|\([월화수목금토일]\)|(?<=\d) ?[월일]|가정 ?통신문|알림장|안내문?|알림|실시|관련/g;
const SENTENCE_END = /(?<=[다까요][.!?~]{1,3})(?![.!?~])/;
const SENTENCE = /니다|니까|[세어아해]요/;
const HEADING = /^(?!\d\d?[.)])(?!.*(니다|니까|[세어아해]요|:)).{1,60}$/;

// The rest match text without spaces.
const LETTERHEAD =
  /(^|\||학교|유치원)(가정통신문?|교육통신)($|\|)|교훈[:|]|校訓|제[\d–-]+호($|\|)|발행[처일인]|^[가-힣]{2,12}(학교|유치원)$|^\P{L}*(교무실|행정실|FAX|팩스|TEL)\P{L}+$/iu;
const SALUTATION =
  /^(존경하는|사랑하는)?(학부모|보호자)님?(들|여러분)?(께|귀하)?\P{L}*$/u;
const GREETING =
  /(안녕하(십니까|세요|신지요|셨습니까)|기원(합|드립)니다|(건강|행복|평안|행운|화목|건승).*(시|하|들)(길|기를)(바랍|빕)니다|(관심|성원|협조|사랑|학부모님).*감사(의(말씀|인사|마음)[을를]?|를)?(드립|전합|합)니다)\P{L}*$/u;
const NO_WORDS = /^[^\p{L}\p{N}]*$/u;
const SEASON = /봄|여름|가을|겨울|계절|날씨|신록|새해|새학[기년]/;
const POINTER_TO_FILE =
  /^\P{L}*(자세한(내용|사항)은)?(아래)?(첨부|붙임)(된|한)?(파일|문서|자료|가정통신문)?[을를]?(참고|참조|확인)[가-힣]{0,12}\P{L}*$/u;
const FACT = /\d(일|시|원|교시)|\d[.:/]\d|오늘|내일|까지|휴업|취소|변경|연기/;

const squeezed = (text: string): string => text.replaceAll(' ', '');

function wordsOf(heading: string): string[] {
  return (
    heading
      .toLowerCase()
      .replace(FILLER, ' ')
      .match(/[1-9]\d*|\p{L}+/gu) ?? []
  );
}

function repeats(line: string, title: string): boolean {
  const inTitle = wordsOf(title);
  const spelled = inTitle.join('');
  return wordsOf(line).every(word =>
    (/\d/.test(word) ? inTitle : spelled).includes(word),
  );
}

function isLetterhead(line: string): boolean {
  return !SENTENCE.test(line) && LETTERHEAD.test(squeezed(line));
}

function isStock(sentence: string, next = ''): boolean {
  const words = squeezed(sentence);
  return (
    !FACT.test(words) &&
    ([NO_WORDS, SALUTATION, GREETING, POINTER_TO_FILE].some(stock =>
      stock.test(words),
    ) ||
      // A remark on the season is small talk only where good wishes follow it.
      (SEASON.test(words) && GREETING.test(squeezed(next))))
  );
}

function linesOf(text: string): string[] {
  return text
    .slice(0, CHARACTERS_LOOKED_AT)
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** The lines from the first sentence that tells a parent something. */
function withoutOpening(lines: string[], title: string): string[] {
  for (const [index, line] of lines.entries()) {
    const sentences =
      repeats(line, title) || isLetterhead(line)
        ? []
        : line.split(SENTENCE_END);
    const telling = dropWhile(sentences, (sentence, at) =>
      isStock(sentence, sentences[at + 1]),
    );
    if (telling.length > 0) {
      return [telling.join('').trim(), ...lines.slice(index + 1)];
    }
  }
  return [];
}

/** A heading that says more than the title stays, and the greeting below it goes. */
function substanceOf(text: string, title: string): string {
  const [first = '', ...rest] = withoutOpening(linesOf(text), title);
  return [
    first,
    ...(HEADING.test(first) ? withoutOpening(rest, '') : rest),
  ].join('\n');
}

interface NoticeWords {
  title: string;
  bodyText: string;
  letters: string[];
  fileNames: string[];
}

/** The start of the teacher's words: the body's, or else a letter's, or else a file's name. */
export function previewOf({
  title,
  bodyText,
  letters,
  fileNames,
}: NoticeWords): string {
  const choices = [
    ...[bodyText, ...letters].map(text => substanceOf(text, title)),
    dropWhile(linesOf(bodyText), line => repeats(line, title)).join('\n'),
    ...fileNames,
  ];
  const words = choices.find(Boolean) ?? '';
  // A fee that is cut short must not look whole.
  return visibleLength(words) > PREVIEW_LENGTH
    ? `${cutToLength(words, PREVIEW_LENGTH - 1)}…`
    : words;
}
