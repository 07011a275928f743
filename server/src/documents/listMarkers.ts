import type { Element } from 'domhandler';
import { styleOf, wholeNumber } from './textFormat';

type Numerals = (count: number) => string;

/** a to z, then aa. */
function alphabet(letters: string): Numerals {
  const spell: Numerals = count =>
    count > 0
      ? spell(Math.floor((count - 1) / letters.length)) +
        letters.charAt((count - 1) % letters.length)
      : '';
  return spell;
}

const ROMAN_DIGITS = [
  '',
  '0',
  '00',
  '000',
  '01',
  '1',
  '10',
  '100',
  '1000',
  '02',
];

const roman: Numerals = count =>
  count >= 4000
    ? ''
    : [...String(count)]
        .map((digit, index, digits) =>
          (ROMAN_DIGITS[Number(digit)] ?? '').replace(/\d/g, sign =>
            'ivxlcdm'.charAt(2 * (digits.length - 1 - index) + Number(sign)),
          ),
        )
        .join('');

const latin = alphabet('abcdefghijklmnopqrstuvwxyz');

/** By their names in CSS. Each gives nothing for a number that it cannot write. */
export const NUMERALS = {
  decimal: String,
  'decimal-leading-zero': count => String(count).padStart(2, '0'),
  'lower-alpha': latin,
  'upper-alpha': count => latin(count).toUpperCase(),
  'lower-roman': roman,
  'upper-roman': count => roman(count).toUpperCase(),
  hangul: alphabet('가나다라마바사아자차카타파하'),
  'hangul-consonant': alphabet('ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ'),
} satisfies Record<string, Numerals>;

const NUMERALS_BY_STYLE = new Map<string | undefined, Numerals>([
  ...Object.entries(NUMERALS),
  ['lower-latin', latin],
  ['upper-latin', NUMERALS['upper-alpha']],
  ['1', String],
  ['a', latin],
  ['A', NUMERALS['upper-alpha']],
  ['i', roman],
  ['I', NUMERALS['upper-roman']],
]);

function numeralsOf(element: Element): Numerals | undefined {
  return [
    ...(styleOf(element)['list-style']?.split(' ') ?? []),
    element.attribs.type,
  ]
    .map(name => NUMERALS_BY_STYLE.get(name))
    .find(Boolean);
}

/** The markers that a browser gives a list's items. Nothing for a list with bullets. */
export function numberItems(
  list: Element,
  items: Element[],
): { start: number; markers: string[] } | undefined {
  const ofList = numeralsOf(list) ?? (list.name === 'ol' ? String : undefined);
  const ofItems = items.map(item => numeralsOf(item) ?? ofList);
  if (!ofItems.some(Boolean)) {
    return undefined;
  }
  const step = 'reversed' in list.attribs ? -1 : 1;
  const start =
    wholeNumber(list.attribs.start) ?? (step < 0 ? items.length : 1);
  let count = start - step;
  const markers = items.map((item, index) => {
    count = wholeNumber(item.attribs.value) ?? count + step;
    const numerals = ofItems[index];
    return numerals ? `${numerals(count) || count}.` : '•';
  });
  return { start, markers };
}
