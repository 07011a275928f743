import type { AnyNode, Element } from 'domhandler';
import { ancestorsOf, elementsIn } from '../../html/dom';
import { webUrl } from '../../html/urls';
import type { Page } from './page';

/** Anything that a visitor can click. */
export interface Link {
  element: Element;
  /** Missing when only a script knows where the link leads. */
  url: URL | undefined;
  script: string;
}

/** Without spaces and zero-width characters, whether plain or escaped. */
export function squeeze(text: string): string {
  return text.replace(
    /[\s\p{Cf}]|%20|%C2%A0|%E2%80%8[B-F]|%E2%81%A0|%EF%BB%BF/giu,
    '',
  );
}

export function isClickable({ name, attribs }: Element): boolean {
  return Boolean(
    name === 'a' ||
    name === 'area' ||
    attribs.onclick ||
    attribs['data-id'] ||
    (name === 'option' && attribs.value?.includes('/')),
  );
}

export function linkAt(
  element: Element,
  base: URL,
  clean: (attribute: string) => string = String,
): Link {
  const { attribs } = element;
  const href = clean(attribs.href ?? attribs.value ?? '');
  const isScript = /^\s*javascript:/i.test(href);
  const script = `${isScript ? href : ''};${clean(attribs.onclick ?? '')}`;
  const address =
    isScript || /^\s*(#|$)/.test(href)
      ? /['"]((?:https?:)?\/[^'"]+)['"]/.exec(script)?.[1]
      : href;
  return { element, script, url: webUrl(address, base) };
}

export function linksOf({ root, url }: Page): Link[] {
  return elementsIn(root)
    .filter(isClickable)
    .map(element => linkAt(element, url));
}

/** The links that have an id or the sign of a post, squeezed. The rest, a menu's hundreds, are not even parsed. */
export function postLikeLinks({ root, url }: Page, sign: RegExp): Link[] {
  return elementsIn(root)
    .filter(isClickable)
    .filter(
      ({ attribs }) =>
        attribs['data-id'] ||
        sign.test(squeeze(`${attribs.href}${attribs.onclick}`)),
    )
    .map(element => linkAt(element, url, squeeze));
}

/** For each box around the links, the posts or classes that the links inside it lead to. */
export function targetsBelow<Found extends Pick<Link, 'element'>>(
  links: Found[],
  targetOf: (link: Found) => string,
): Map<AnyNode, Set<string>> {
  const targets = new Map<AnyNode, Set<string>>();
  for (const link of links) {
    for (const box of [link.element, ...ancestorsOf(link.element)]) {
      targets.set(
        box,
        (targets.get(box) ?? new Set<string>()).add(targetOf(link)),
      );
    }
  }
  return targets;
}
