import LinkifyIt from 'linkify-it';
import { sortBy } from 'es-toolkit';
import type { Run } from './blocks';
import { linkAddress } from './links';

interface TypedLink {
  start: number;
  end: number;
  href: string | undefined;
}

const linkify = new LinkifyIt().tlds(
  ['app', 'gle', 'link', 'page', 'site'],
  true,
);
const WORD = /[!-~가-힣]{6,2000}/g;
const MAYBE_ADDRESS = /:\/\/|\.[a-z]{2}/i;
const MAYBE_PHONE = /\d{3}[-.– ]{0,3}\d{4}/;
const HANGUL = /[가-힣]+/g;
const ADDRESS_BEGUN = /:\/\/|www\.|\.[a-z]{2,4}\//;
const ADDRESS_GOES_ON =
  /^[\w가-힣%+~().[\]-]{0,200}?(\/|[?&]\w+=|\.[a-z][a-z\d]{1,4}(?![a-z\d]))/i;
const PARTICLE =
  /^(에서|으로|를|입니|또는|참[고조]하|접속하)|^(에|로|을|은|는|이|가|와|과|의|도|및|이?나|이며|이고|참고|참조|접속|클릭|바로가기)$/;
const CLOSING_PARTICLE = /(에서|으로|입니다|를)$/;
// As in `1.forms.gle/a` and `설문:forms.gle/a`.
const LEAD_IN = /(?<=^| )(\d\d?\.|[:.-])(?=[a-z])/g;
// Without a path, `plan.ai` or `Mr.Li` is more likely a file or a name.
const SURE_HOST = /^www\.|^[\w.-]+\.[a-z]+\/|\.(kr|com|net|org)$/;

const AREA = '0(?:2|1[016-9]|[3-6][1-5]|50\\d|[78]0)';
const NATIONWIDE =
  '1(?:5(?:22|33|44|66|77|88|99)|6(?:00|44|61|66|70|88)|8(?:00|11|33|55|77|99))';
// A digit or a dash on either side makes it part of an account number.
const PHONE = new RegExp(
  `(?<![\\w/=]|\\d[-.])(?:(?:\\(${AREA}\\) ?|${AREA}(?:\\) ?| ?[-.–] ?| ))\\d{3,4}(?: ?[-.–] ?| )\\d{4}|010\\d{8}|${NATIONWIDE}-\\d{4})(?!\\w|-\\d)`,
  'g',
);

/** How much of a run of Hangul belongs to the address that it stands in, as 겨울방학 does in `/겨울방학.pdf`. */
function lengthInAddress(
  hangul: string,
  before: string,
  after: string,
): number {
  if (PARTICLE.test(hangul) && !/^[_.][a-z가-힣]/i.test(after)) {
    return 0;
  }
  if (ADDRESS_GOES_ON.test(after)) {
    return hangul.length;
  }
  return /[/=_+#@-]/.test(before)
    ? hangul.replace(CLOSING_PARTICLE, '').length
    : 0;
}

/** The word with its addresses spelled in Latin letters, and all other Hangul blanked out. */
function masked(word: string): string {
  const begun = word.search(ADDRESS_BEGUN);
  let hasEnded = false;
  let previousEnd = 0;
  return word
    .replace(HANGUL, (hangul, at: number) => {
      hasEnded &&= !ADDRESS_BEGUN.test(word.slice(previousEnd, at));
      previousEnd = at + hangul.length;
      const length =
        begun < 0 || at < begun || hasEnded
          ? 0
          : lengthInAddress(
              hangul,
              word.charAt(at - 1),
              word.slice(previousEnd),
            );
      hasEnded = length < hangul.length;
      return 'x'.repeat(length).padEnd(hangul.length);
    })
    .replace(LEAD_IN, lead => ' '.repeat(lead.length));
}

function addressesIn(text: string): TypedLink[] {
  return [...text.matchAll(WORD)]
    .filter(([word]) => MAYBE_ADDRESS.test(word))
    .flatMap(({ 0: word, index }) =>
      (linkify.match(masked(word)) ?? [])
        .filter(({ schema, raw }) => schema || SURE_HOST.test(raw))
        .map(match => ({
          start: index + match.index,
          end: index + match.lastIndex,
          href: linkAddress(
            match.url.slice(0, -match.raw.length) +
              word.slice(match.index, match.lastIndex),
          ),
        })),
    );
}

function phonesIn(text: string): TypedLink[] {
  return [...text.matchAll(PHONE)].map(({ 0: phone, index }) => ({
    start: index,
    end: index + phone.length,
    href: `tel:${phone.replace(/\D/g, '')}`,
  }));
}

/** Makes links of the addresses and phone numbers that were typed as plain text. */
export function withLinks(typed: Run): Run[] {
  const { text, format } = typed;
  if (format.href || !(MAYBE_ADDRESS.test(text) || MAYBE_PHONE.test(text))) {
    return text ? [typed] : [];
  }
  const links = [...addressesIn(text), ...phonesIn(text)];
  const runs: Run[] = [];
  let done = 0;
  for (const { start, end, href } of sortBy(links, ['start'])) {
    if (start >= done) {
      runs.push(
        { text: text.slice(done, start), format },
        { text: text.slice(start, end), format: { ...format, href } },
      );
      done = end;
    }
  }
  return [...runs, { text: text.slice(done), format }].filter(run => run.text);
}
