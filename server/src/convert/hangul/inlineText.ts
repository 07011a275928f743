import { circled } from './numbering';

/** Letters that are printed over each other: a ticked box, or a number in a ring. */
export function overprinted(letters: string): string {
  if (/[√✓✔∨V]/i.test(letters) && /[□☐]/.test(letters)) {
    return '☑';
  }
  const inside = letters.replace(/^[○◯□](?=.)/, '');
  return circled(Number(inside)) || inside;
}

export const withRuby = (main: string, ruby: string): string =>
  ruby.trim() ? `${main}(${ruby.trim()})` : main;

export const checkBox = (caption: string, isChecked: boolean): string =>
  `${isChecked ? '☑' : '□'} ${caption} `;

const SIGNS = new Map([
  ['over', '/'],
  ['times', '×'],
  ['div', '÷'],
  ['sqrt', '√'],
  ['leq', '≤'],
  ['geq', '≥'],
  ['sim', '~'],
  ['left', ''],
  ['right', ''],
  ['rm', ''],
  ['it', ''],
]);

/** An equation's script, such as `7 {1} over {2}`, as one would type it: 7 1/2. */
export function equationText(script: string): string {
  return script
    .replace(/[`~]/g, ' ')
    .replace(/[a-z]+/gi, word => SIGNS.get(word.toLowerCase()) ?? word)
    .replace(/\s+/g, ' ')
    .replace(/\{ ?([\p{L}\d.]*) ?\}/gu, ' $1')
    .replaceAll('{', '(')
    .replaceAll('}', ')')
    .replace(/ {0,2}([/^_]) {0,2}/g, '$1');
}
