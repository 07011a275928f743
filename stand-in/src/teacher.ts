import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Board, Post } from './board';
import { typedBody } from './samples/posts';
import type { School } from './school';
import { editingPage, postingPage } from './teacherPage';

export const TEACHER_PATH = '/teacher';

function namedIn(
  schools: School[],
  fields: { get(name: string): unknown },
): { board?: Board; post?: Post } {
  const board = schools
    .map(school => school.boardWithId(Number(fields.get('board')))?.board)
    .find(Boolean);
  return {
    board,
    post: board?.posts.find(({ id }) => id === Number(fields.get('post'))),
  };
}

/** Does what the form asks, and gives the word for it. Gives nothing when it has no title, or names a post that is gone. */
async function submit(
  board: Board,
  post: Post | undefined,
  form: FormData,
): Promise<string | undefined> {
  if (post && form.has('delete')) {
    board.remove(post);
    return 'deleted';
  }
  const title = String(form.get('title') ?? '').trim();
  if (!title || (form.has('post') && !post)) {
    return undefined;
  }
  const text = String(form.get('body') ?? '');
  const body = form.has('html') ? text : typedBody(text);
  const files =
    post?.files.filter((_file, index) =>
      form.getAll('keep').includes(String(index)),
    ) ?? [];
  for (const file of form.getAll('file')) {
    if (typeof file !== 'string' && file.size > 0) {
      files.push({
        name: file.name,
        bytes: Buffer.from(await file.arrayBuffer()),
      });
    }
  }
  if (post) {
    Object.assign(post, { title, body, files });
    return 'edited';
  }
  board.post({ title, body, files });
  return 'posted';
}

/** Lets a person post, edit and delete as a teacher would. */
export async function answerTeacher(
  schools: School[],
  firstBoard: Board,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<unknown> {
  if (request.method === 'POST') {
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const form = await new Response(new Uint8Array(await buffer(request)), {
      headers,
    }).formData();
    const { board, post } = namedIn(schools, form);
    const done = board && (await submit(board, post, form));
    return done
      ? response
          .writeHead(303, {
            location: `${TEACHER_PATH}?board=${board.id}&done=${done}`,
          })
          .end()
      : response
          .writeHead(400)
          .end(
            'Choose a board, or a post that is still there, and type a title.',
          );
  }
  const query = new URLSearchParams(request.url?.split('?')[1]);
  const { board = firstBoard, post } = namedIn(schools, query);
  return response
    .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
    .end(
      post
        ? editingPage(board, post)
        : postingPage(schools, board, query.get('done')),
    );
}
