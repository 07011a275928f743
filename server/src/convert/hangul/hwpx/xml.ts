import { Parser } from 'htmlparser2';
import { MOST_DEPTH, MOST_ELEMENTS } from '../../limits';
import { tooIntricate } from '../../unreadable';

/** Named without its namespace prefix, which a writer may choose freely. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  content: (XmlElement | string)[];
}

/** Gives the root, and refuses a document that is cut short, too deep or too large. */
export function parseXml(xml: string): XmlElement {
  const top: XmlElement = { name: '', attributes: {}, content: [] };
  const open = [top];
  let count = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (open.length > MOST_DEPTH || ++count > MOST_ELEMENTS) {
          throw tooIntricate();
        }
        const element = {
          name: name.slice(name.indexOf(':') + 1),
          attributes,
          content: [],
        };
        open.at(-1)?.content.push(element);
        open.push(element);
      },
      ontext: text => open.at(-1)?.content.push(text),
      onclosetag: () => open.pop(),
    },
    { xmlMode: true },
  );
  parser.write(xml);
  const [root] = childrenOf(top);
  if (!root || open.length > 1) {
    throw new Error('The XML ends early');
  }
  return root;
}

export const childrenOf = (
  parent: XmlElement | undefined,
  name?: string,
): XmlElement[] =>
  parent?.content.filter(
    (child): child is XmlElement =>
      typeof child !== 'string' && (!name || child.name === name),
  ) ?? [];

export const childOf = (
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined =>
  path.reduce((element, name) => childrenOf(element, name)[0], parent);

export const textIn = (element: XmlElement | undefined): string =>
  element?.content.filter(child => typeof child === 'string').join('') ?? '';

/** Negative numbers are often written as their unsigned 32 bits. */
export const numberOf = (
  element: XmlElement | undefined,
  attribute: string,
): number => Number(element?.attributes[attribute]) | 0;
