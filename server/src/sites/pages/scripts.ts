import type { AnyNode } from 'domhandler';
import { textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { elementsIn } from '../../html/dom';

/** A string literal in any of the three kinds of quotes. */
export const LITERAL = String.raw`(?:"(?:[^"\\\n]|\\.){0,1000}"|'(?:[^'\\\n]|\\.){0,1000}'|\x60(?:(?!\$\{)[^\x60\\]|\\.){0,1000}\x60)`;
const LITERALS = new RegExp(LITERAL, 'g');
const JOINED_LITERALS = new RegExp(`^${LITERAL}(?:\\s*\\+\\s*${LITERAL})*$`);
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
    .replace(/^[ \t]*(\/\/.*|\/\*[^]*?(\*\/|$(?![^])))/gm, '');
}

export function unquote(literal: string): string {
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

export function stringsIn(script: string): string[] {
  return script.match(LITERALS)?.map(unquote) ?? [];
}

function valueOf(argument: string): string | undefined {
  if (JOINED_LITERALS.test(argument)) {
    return stringsIn(argument).join('');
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
