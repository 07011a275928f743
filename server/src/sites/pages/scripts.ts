import type { AnyNode } from 'domhandler';
import { textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { elementsIn } from '../../html/dom';

/** A string literal in any of the three kinds of quotes. */
const LITERAL = String.raw`(?:"(?:[^"\\\n]|\\.){0,1000}"|'(?:[^'\\\n]|\\.){0,1000}'|\x60(?:(?!\$\{)[^\x60\\]|\\.){0,1000}\x60)`;
/** A literal, or several that are joined by `+`. */
export const STRING = String.raw`${LITERAL}(?:\s*\+\s*${LITERAL}){0,20}`;
const ONLY_STRING = new RegExp(`^${STRING}$`);
const ARGUMENT = new RegExp(
  String.raw`((?:${LITERAL}|\([^()]{0,500}\)|[^,()'"\x60]){0,200})([,)])`,
  'y',
);
const MOST_ARGUMENTS = 12;

/** The scripts in the nodes, less the lines that are commented out. They are read, and never run. */
export function scriptsIn(nodes: AnyNode | readonly AnyNode[]): string {
  return elementsIn(nodes, 'script')
    .map(textContent)
    .join('\n')
    .replace(/(?:^|(?<=\);))[ \t]*(\/\/.*|\/\*[^]*?(\*\/|$(?![^])))/gm, '');
}

function unquote(literal: string): string {
  return decodeHTMLStrict(
    literal
      .slice(1, -1)
      .replace(
        /\\(?:u([\da-f]{4})|x([\da-f]{2})|(.))/gi,
        (_all, unit, byte, other) =>
          other ?? String.fromCharCode(parseInt(unit ?? byte, 16)),
      ),
  );
}

function valueOfString(source: string): string {
  return source.match(new RegExp(LITERAL, 'g'))?.map(unquote).join('') ?? '';
}

/** The strings in a script, or only those that follow a pattern. */
export function stringsIn(script: string, before = /(?:)/): string[] {
  const form = new RegExp(`(?:${before.source})(${STRING})(\\s*\\+)?`, 'g');
  return [...script.matchAll(form)].flatMap(([, source = '', goesOn]) =>
    goesOn ? [] : valueOfString(source),
  );
}

/** A string's or a number's value. Undefined for what a script computes. */
export function valueOf(argument: string): string | undefined {
  if (ONLY_STRING.test(argument)) {
    return valueOfString(argument);
  }
  return /^\d+$/.test(argument) ? argument : undefined;
}

/** The arguments of each call to a function. One that the script computes, or garbles, is undefined. */
export function callsTo(
  name: string,
  script: string,
): (string | undefined)[][] {
  const opening = new RegExp(String.raw`(?<!function )\b${name}\s*\(`, 'g');
  return [...script.matchAll(opening)].map(({ 0: head, index }) => {
    const values: (string | undefined)[] = [];
    ARGUMENT.lastIndex = index + head.length;
    for (;;) {
      const [, argument = '', ending] = ARGUMENT.exec(script) ?? [];
      values.push(valueOf(argument.trim()));
      if (ending !== ',' || values.length === MOST_ARGUMENTS) {
        return values;
      }
    }
  });
}
