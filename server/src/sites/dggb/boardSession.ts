import { elementsIn } from '../../html/dom';
import { asSourceError } from '../errors';
import type { Answer } from '../http/types';
import { fieldsOf } from '../pages/page';
import { whyMissing } from '../pages/refusal';
import type { BoardForm, Visit } from '../session';

interface BoardCall {
  path: string;
  fields: Record<string, string>;
  maxBytes?: number;
  /** Whether the answer is one that only a live session gets. */
  provesSession(answer: Answer): boolean;
}

/** Gives the session its cookies, and makes this the board that the site remembers for it. */
async function openMenu(visit: Visit, menu: string): Promise<BoardForm> {
  const page = await visit.open({ url: menu });
  const forms = elementsIn(page.root, 'form').filter(
    form => fieldsOf(form).bbsId,
  );
  const form =
    forms.find(({ attribs }) =>
      [attribs.id, attribs.name].includes('boardFrm'),
    ) ?? (forms.length === 1 ? forms[0] : undefined);
  // A removed menu may lead to the home page, which has forms for other boards.
  if (!form || !page.url.pathname.endsWith('/subMenu.do')) {
    throw whyMissing(page, 'board');
  }
  // A POST would not survive the redirect to https or to a new host, so it goes where the menu led.
  return { url: page.url.origin + page.url.pathname, inputs: fieldsOf(form) };
}

async function send(
  visit: Visit,
  { url: menu, inputs }: BoardForm,
  { path, fields, maxBytes }: BoardCall,
): Promise<Answer> {
  const answer = await visit.fetch(
    {
      url: new URL(path, menu).href,
      form: { ...inputs, ...fields },
      headers: { 'x-requested-with': 'XMLHttpRequest', referer: menu },
    },
    maxBytes,
  );
  // A browser shows the answer inside the menu's page. The query tells the parsers what was asked for.
  const asked = new URLSearchParams({ bbsId: inputs.bbsId ?? '', ...fields });
  return answer.url.includes(path)
    ? { ...answer, url: `${menu}?${asked}` }
    : answer;
}

/** Without a session a board looks empty and a post deleted, so only a new session is believed on that. */
export async function callBoard(
  visit: Visit,
  menu: string,
  call: BoardCall,
): Promise<Answer> {
  const { session } = visit;
  if (session.boardForm) {
    const answer = await send(visit, session.boardForm, call).catch(error =>
      asSourceError(error).tooLarge ? Promise.reject(error) : undefined,
    );
    if (answer && call.provesSession(answer)) {
      return answer;
    }
    session.boardForm = undefined;
  }
  const boardForm = await openMenu(visit, menu);
  const answer = await send(visit, boardForm, call);
  session.boardForm = call.provesSession(answer) ? boardForm : undefined;
  return answer;
}
