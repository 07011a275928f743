import { followsClass } from '@notice-board/contract';
import { decodeHTML, escapeUTF8 } from 'entities';
import type { Board, Post } from './board';
import { typedBody } from './samples/posts';
import type { School } from './school';
import { each, link } from './sites/skins';

const POSTS_SHOWN = 30;

const STYLE = `body{font:16px/1.5 system-ui,sans-serif;max-width:560px;margin:40px auto;padding:0 20px;color:#111827}
  label{display:block;margin:16px 0;font-weight:600}
  select,textarea,input:not([type=checkbox]){display:block;box-sizing:border-box;width:100%;margin-top:6px;padding:10px;font:inherit;font-weight:400}
  button{margin-right:8px;padding:12px 28px;border:0;border-radius:10px;background:#4f46e5;color:#fff;font:inherit;font-weight:700}
  button[name=delete]{background:#b91c1c}
  [role=status]{padding:12px;border-radius:10px;background:#ecfdf5;color:#047857}
  h2{margin-top:40px;font-size:20px}
  ul{padding:0}
  li{display:flex;gap:16px;justify-content:space-between;padding:10px 0;border-top:1px solid #e5e7eb}
  time{flex:none;color:#4b5563}
  a{color:#4338ca}`;

const DONE = new Map([
  ['posted', 'Posted. Followers are alerted at the next poll.'],
  [
    'edited',
    'Saved. Parents see the correction when they open the notice, or when it is next read.',
  ],
  [
    'deleted',
    'Deleted. The notice is withdrawn once two reads have missed it.',
  ],
]);

function boardsOf(school: School): [name: string, board: Board | undefined][] {
  const classes = followsClass(school.type) ? school.classes : [];
  return [
    ...classes.map(
      ({ heading, label, boards }): [string, Board | undefined] => [
        label.includes(heading) ? label : `${heading} ${label}`,
        boards[0],
      ],
    ),
    ...['공지사항', '가정통신문'].map((label): [string, Board] => [
      label,
      school.board(label),
    ]),
  ];
}

function page(heading: string, content: string): string {
  return `<!DOCTYPE html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${heading}</title><style>${STYLE}</style>
    <h1>${heading}</h1>${content}</html>`;
}

/** A body that was typed is offered as it was typed. */
function fields({ title, body }: Pick<Post, 'title' | 'body'>): string {
  const typed = decodeHTML(
    body.replaceAll('</p><p>', '\n').replace(/<\/?p>|<br>/g, ''),
  );
  const isHtml = body !== '' && typedBody(typed) !== body;
  return `<label>Title · 제목<input type="text" name="title" required pattern=".*\\S.*" value="${escapeUTF8(title)}"></label>
    <label>Body · 내용<textarea name="body" rows="9">\n${escapeUTF8(isHtml ? body : typed)}</textarea></label>
    <label><input type="checkbox" name="html"${isHtml ? ' checked' : ''}> It is pasted HTML</label>
    <label>Attach files · 첨부파일<input type="file" name="file" multiple></label>`;
}

export function postingPage(
  schools: School[],
  chosen: Board,
  done: string | null,
): string {
  const options = each(schools, school =>
    each(
      boardsOf(school),
      ([name, board]) =>
        `<option value="${board?.id}"${board === chosen ? ' selected' : ''}>${school.name} ${name}</option>`,
    ),
  );
  const posts = each(
    chosen.posts.slice(0, POSTS_SHOWN),
    ({ id, title, date }) =>
      `<li>${link(`?board=${chosen.id}&post=${id}`, title)}<time>${date}</time></li>`,
  );
  const message = DONE.get(done ?? '');
  // Only the list is fetched for another board, so that nothing typed is lost.
  const showPosts = `fetch('?board='+value).then(r=>r.text()).then(t=>document.querySelector('ul').replaceWith(new DOMParser().parseFromString(t,'text/html').querySelector('ul')))`;
  return page(
    'Post as a teacher · 글쓰기',
    `${message ? `<p role="status">${message}</p>` : ''}
    <form method="post" enctype="multipart/form-data">
      <label>Board · 게시판<select name="board" onchange="${showPosts}">${options}</select></label>
      ${fields({ title: '', body: '' })}
      <button>Post · 등록</button>
    </form>
    <h2>Edit or delete a post · 수정, 삭제</h2><ul>${posts}</ul>`,
  );
}

export function editingPage(board: Board, post: Post): string {
  const files = each(
    post.files,
    (file, index) =>
      `<label><input type="checkbox" name="keep" value="${index}" checked> Keep ${escapeUTF8(typeof file === 'string' ? file : file.name)}</label>`,
  );
  return page(
    'Edit a post · 글 수정',
    `<form method="post" enctype="multipart/form-data">
      <input type="hidden" name="board" value="${board.id}"><input type="hidden" name="post" value="${post.id}">
      ${fields(post)}${files}
      <button>Save · 저장</button><button name="delete" formnovalidate>Delete · 삭제</button>${link(`?board=${board.id}`, 'Back · 목록')}
    </form>`,
  );
}
