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
import { FAULTS, type Fault } from './faults';
import { downloadHeaders, fileAt, sendFile } from './files';
import { drawPicture } from './samples/picture';
import { fillSchool, SCHOOL_PLANS } from './samples/schools';
import { School, type SchoolPlan } from './school';
import { boardCnts, boardCntsIncheon } from './sites/boardCnts';
import { dggb, dggbSchoolNumber } from './sites/dggb';
import { ENTRANCES } from './sites/entrances';
import { ntt } from './sites/ntt';
import { wholePage, type Reply, type SiteRequest } from './sites/pages';
import { usm } from './sites/usm';
import { answerTeacher, TEACHER_PATH } from './teacher';

const PLATFORMS = { usm, ntt, boardCnts, boardCntsIncheon, dggb };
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

function replyOf(school: School, request: SiteRequest): Reply {
  const platform = PLATFORMS[school.platform];
  if (school.fault) {
    return { fault: school.fault };
  }
  return /^\/school\d+(\/sso\/.*)?$/.test(request.url.pathname)
    ? ENTRANCES[school.entrance](
        school,
        platform.menuAddresses(school).home,
        request,
      )
    : platform.answer(school, request);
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
  /** By path, under /files/. Any other path there gives one drawing. */
  readonly pictures = new Map<string, Uint8Array | Fault>();
  private readonly all: School[] = [];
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
      this.all.length + 1,
      this.url,
      this.calendar,
    );
    this.all.push(school);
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
    return directoryFiles(this.all);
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
    if (url.pathname === TEACHER_PATH) {
      return answerTeacher(
        this.all,
        this.schools.elementary.board('3학년 2반'),
        request,
        response,
      );
    }
    const form = new URLSearchParams(
      request.method === 'POST' ? await text(request) : '',
    );
    if (url.pathname === '/robots.txt') {
      return send(response, 'text/plain', this.robots);
    }
    if (url.pathname.startsWith('/files/')) {
      const bytes =
        this.pictures.get(url.pathname.replace(/;.*/, '')) ?? picture();
      return typeof bytes === 'string'
        ? FAULTS[bytes](response)
        : sendFile(response, bytes, { 'content-type': 'image/png' });
    }
    const file = fileAt(url, this.all);
    if (file !== undefined) {
      return file && !file.fault
        ? sendFile(response, file.bytes, downloadHeaders(file.name))
        : FAULTS[file?.fault ?? 'gone'](response);
    }
    const asked = { url, form, cookie: request.headers.cookie ?? '' };
    const number = /school(\d+)/.exec(url.href)?.[1] ?? dggbSchoolNumber(asked);
    const school = this.all[Number(number) - 1];
    return school
      ? this.answerSchool(school, asked, response)
      : FAULTS.gone(response);
  }

  private answerSchool(
    school: School,
    request: SiteRequest,
    response: ServerResponse,
  ): unknown {
    const reply = replyOf(school, request);
    if ('fault' in reply) {
      return FAULTS[reply.fault](response, reply.listAddress);
    }
    if (reply.setCookie) {
      response.setHeader('set-cookie', reply.setCookie);
    }
    const html =
      'whole' in reply
        ? reply.whole
        : wholePage(PLATFORMS[school.platform], school, reply, this.ballast);
    return send(
      response,
      `text/html; charset=${school.encoding}`,
      iconv.encode(html, school.encoding),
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
