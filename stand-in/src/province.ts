import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { seoulDate } from '@notice-board/contract';
import { mapValues, once as memoized } from 'es-toolkit';
import iconv from 'iconv-lite';
import type { Board, Calendar } from './board';
import { directoryFiles, REGION_CODE } from './directory';
import { FAULTS } from './faults';
import { drawPicture } from './samples/picture';
import { fillSchool, SCHOOL_PLANS } from './samples/schools';
import { School, type SchoolPlan } from './school';
import { ntt } from './sites/ntt';
import { wholePage } from './sites/pages';
import { usm } from './sites/usm';
import { postAsTeacher, TEACHER_PATH, teacherPage } from './teacherPage';

const PLATFORMS = { usm, ntt };
const picture = memoized(drawPicture);

interface Options {
  clock: Pick<Calendar, 'now'>;
  postsPerBoard?: number;
}

function send(
  response: ServerResponse,
  type: string,
  body: string | Uint8Array,
): void {
  response.writeHead(200, { 'content-type': type }).end(body);
}

/** Made-up schools on one loopback server, as an education office hosts its real ones. */
export class Province {
  readonly regionCode = REGION_CODE;
  readonly url: string;
  readonly teacherUrl: string;
  readonly schools: Record<keyof typeof SCHOOL_PLANS, School>;
  robots = '';
  /** Menu markup that every page carries, to give it a real page's weight. */
  ballast = '';
  onRequest?: (request: IncomingMessage) => void;
  private readonly bySite = new Map<string, School>();
  private readonly calendar: Calendar;

  constructor(
    private readonly server: Server,
    { clock, postsPerBoard = 5 }: Options,
  ) {
    let serial = 100_000;
    this.calendar = { now: () => clock.now(), nextSerial: () => ++serial };
    this.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    this.teacherUrl = this.url + TEACHER_PATH;
    this.schools = mapValues(SCHOOL_PLANS, plan =>
      this.addSchool(plan, postsPerBoard),
    );
    server.on('request', (request, response) =>
      this.answer(request, response).catch(() => FAULTS.error(response)),
    );
  }

  addSchool(plan: SchoolPlan, postsPerBoard = 0): School {
    const school = new School(
      plan,
      this.bySite.size + 1,
      this.url,
      this.calendar,
    );
    this.bySite.set(school.site, school);
    return fillSchool(school, seoulDate(this.calendar.now()), postsPerBoard);
  }

  listUrlOf(school: School, board: Board): string {
    return (
      this.url +
      PLATFORMS[school.platform].listAddress({
        school,
        board,
        ...school.boardWithId(board.id),
      })
    );
  }

  directoryFiles(): Buffer[] {
    return directoryFiles([...this.bySite.values()]);
  }

  async close(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private async answer(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<unknown> {
    this.onRequest?.(request);
    const url = new URL(request.url ?? '/', this.url);
    const form = new URLSearchParams(
      request.method === 'POST' ? await text(request) : '',
    );
    const school = this.bySite.get(/school\d+/.exec(url.pathname)?.[0] ?? '');
    if (url.pathname === '/robots.txt') {
      return send(response, 'text/plain', this.robots);
    }
    if (url.pathname === TEACHER_PATH) {
      return this.answerTeacher(url, form, response);
    }
    if (url.pathname.startsWith('/files/')) {
      return send(response, 'image/png', picture());
    }
    if (/fileDownload|^\/upload\//i.test(url.pathname)) {
      return send(
        response,
        'text/plain; charset=utf-8',
        '가상의 학교가 올린 첨부파일입니다.',
      );
    }
    return school
      ? this.answerSchool(school, url, form, response)
      : FAULTS.gone(response);
  }

  private answerSchool(
    school: School,
    url: URL,
    form: URLSearchParams,
    response: ServerResponse,
  ): unknown {
    const platform = PLATFORMS[school.platform];
    const content = school.fault
      ? { fault: school.fault }
      : platform.answer(school, url, form);
    if ('fault' in content) {
      return FAULTS[content.fault](response);
    }
    const isStub = url.pathname === `/${school.site}`;
    const html = isStub
      ? `<script>location.href="${platform.menuAddresses(school).home}";</script>`
      : wholePage(platform, school, content, this.ballast);
    return send(
      response,
      `text/html; charset=${school.encoding}`,
      iconv.encode(html, school.encoding),
    );
  }

  private answerTeacher(
    url: URL,
    form: URLSearchParams,
    response: ServerResponse,
  ): unknown {
    const schools = [...this.bySite.values()];
    if (form.size > 0) {
      const board = postAsTeacher(schools, form);
      return board
        ? response
            .writeHead(303, { location: `${TEACHER_PATH}?posted=${board.id}` })
            .end()
        : response.writeHead(400).end('Choose a board and type a title.');
    }
    const posted = url.searchParams.get('posted');
    return send(
      response,
      'text/html; charset=utf-8',
      teacherPage(
        schools,
        Number(posted ?? this.schools.elementary.board('3학년 2반').id),
        posted !== null,
      ),
    );
  }
}

export async function startProvince(options: Options): Promise<Province> {
  const server = createServer().listen({
    port: 0,
    host: '127.0.0.1',
    backlog: 4096,
  });
  await once(server, 'listening');
  return new Province(server, options);
}
