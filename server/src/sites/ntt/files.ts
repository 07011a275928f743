import { decodeHTML } from 'entities';
import { tidy } from '../../html/dom';
import { webUrl } from '../../html/urls';
import type { Page } from '../pages/page';
import { scriptsOf } from '../pages/refusal';
import type { SiteFile } from '../types';

const QUOTED = String.raw`"(?:[^"\\\n]|\\.){0,1000}"|'(?:[^'\\\n]|\\.){0,1000}'`;
const NAME_AND_PATH = String.raw`\s*(${QUOTED})\s*,\s*(${QUOTED})`;
const UPLOADER_CALL = new RegExp(
  String.raw`(?:fileAttachAddTxt\(|AddUploadedFile\(\s*(?:${QUOTED}|\w+)\s*,)${NAME_AND_PATH}`,
  'g',
);

const unquote = (literal: string): string =>
  decodeHTML(literal.slice(1, -1).replace(/\\(.)/g, '$1'));

/** The upload widgets write a post's files by script. */
export function filesInScripts(page: Page): SiteFile[] {
  return [...scriptsOf(page).matchAll(UPLOADER_CALL)].flatMap(
    ([, name = '', path = '']) => {
      const url = webUrl(unquote(path), page.url);
      return url ? [{ name: tidy(unquote(name)), url: url.href }] : [];
    },
  );
}
