import { followsClass } from '@notice-board/contract';
import type { Board } from './board';
import { typedBody } from './samples/posts';
import type { School } from './school';
import { each } from './sites/skins';

export const TEACHER_PATH = '/teacher';

const STYLE = `body{font:16px/1.5 system-ui,sans-serif;max-width:560px;margin:40px auto;padding:0 20px;color:#111827}
  label{display:block;margin:16px 0;font-weight:600}
  select,textarea,input[type=text]{display:block;box-sizing:border-box;width:100%;margin-top:6px;padding:10px;font:inherit;font-weight:400}
  button{padding:12px 28px;border:0;border-radius:10px;background:#4f46e5;color:#fff;font:inherit;font-weight:700}
  [role=status]{padding:12px;border-radius:10px;background:#ecfdf5;color:#047857}`;

function boardsOf(school: School): [name: string, board: Board | undefined][] {
  return followsClass(school.type)
    ? school.classes.map(({ heading, label, boards }) => [
        label.includes(heading) ? label : `${heading} ${label}`,
        boards[0],
      ])
    : ['공지사항', '가정통신문'].map(label => [label, school.board(label)]);
}

export function teacherPage(
  schools: School[],
  chosenBoardId: number,
  justPosted: boolean,
): string {
  const options = each(schools, school =>
    each(
      boardsOf(school),
      ([name, board]) =>
        `<option value="${board?.id}"${board?.id === chosenBoardId ? ' selected' : ''}>${school.name} ${name}</option>`,
    ),
  );
  return `<!DOCTYPE html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Post as a teacher</title><style>${STYLE}</style>
    <h1>Post as a teacher · 글쓰기</h1>
    ${justPosted ? '<p role="status">Posted. Followers are alerted at the next poll.</p>' : ''}
    <form method="post">
      <label>Board · 게시판<select name="board">${options}</select></label>
      <label>Title · 제목<input type="text" name="title" required pattern=".*\\S.*"></label>
      <label>Body · 내용<textarea name="body" rows="9"></textarea></label>
      <label><input type="checkbox" name="html"> It is pasted HTML</label>
      <button>Post · 등록</button>
    </form></html>`;
}

/** Gives the board that was posted to, or nothing when the form names no board or no title. */
export function postAsTeacher(
  schools: School[],
  form: URLSearchParams,
): Board | undefined {
  const title = form.get('title')?.trim();
  const body = form.get('body') ?? '';
  const board = schools
    .map(school => school.boardWithId(Number(form.get('board')))?.board)
    .find(Boolean);
  return title &&
    board?.post({ title, body: form.has('html') ? body : typedBody(body) })
    ? board
    : undefined;
}
