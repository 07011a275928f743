import { DEFAULT_QUIET_HOURS } from '@notice-board/contract';
import { AxiosError } from 'axios';
import { httpClient } from '../../src/services/http';

export const NOTICE = {
  id: 'n1',
  boardId: 'b1',
  sourcePostId: '1',
  sourceUrl: 'https://school.test/1',
  title: '내일 준비물',
  bodyHtml: '<p><b>준비물</b> 줄자 &lt;9회&gt;</p>',
  bodyText: '준비물 줄자 <9회>',
  bodyPending: false,
  bodyTooLarge: false,
  preview: '준비물 줄자 <9회>',
  links: [],
  order: '2026-05-13-0001',
  version: 1,
  contentKey: 'k1',
  earlier: [],
  hasUnlistedFiles: false,
  author: '김**',
  postedAt: '2026-05-13',
  attachments: [
    {
      id: 'a1',
      name: '안내.hwp',
      url: 'https://school.test/file',
      status: 'unreadable',
      reason: 'locked',
    },
  ],
  pinned: false,
  edited: false,
  withdrawn: false,
};

export const STUDENT = {
  id: 's1',
  label: '민준',
  schoolId: 'e1',
  schoolType: 'elementary',
  classId: 'c1',
  className: '3학년 2반',
  grade: 3,
  classNo: 2,
  schoolYear: null,
  createdAt: '2026-05-13T00:00:00Z',
  lunch: null,
  school: {
    id: 'e1',
    name: '가람초등학교',
    type: 'elementary',
    phone: '063-999-1001',
    homepageUrl: '',
    regionCode: 'P10',
    address: '',
    district: '',
  },
  subscriptions: [
    {
      id: 'u1',
      boardId: 'b1',
      kind: 'classNotice',
      pushEnabled: true,
      status: 'ok',
      reason: null,
      revision: 1,
      newestNotice: NOTICE,
      recentNoticeIds: ['n1'],
      recentNotices: [NOTICE],
      mutedWords: [],
      extra: false,
      onlyGrade: null,
      followedAt: '2026-05-13T00:00:00Z',
    },
  ],
};

const FAULTS = {
  401: { status: 401, data: { code: 'unknown_device', message: 'Unknown.' } },
  404: { status: 404, data: { code: 'not_found', message: 'Not found.' } },
  429: { status: 429, data: { code: 'rate_limited', message: 'Slow down.' } },
  queued: {
    status: 429,
    headers: { 'retry-after': '0.01' },
    data: { code: 'queued', message: 'In line.' },
  },
  409: {
    status: 409,
    data: {
      code: 'class_board_limit',
      message: 'Up to 10 class notice boards.',
    },
  },
  500: {
    status: 500,
    data: { code: 'internal', message: 'Something went wrong.' },
  },
};

const lastPart = url => url.split('/').at(-1);

/** Answers the app's calls with fixed pages. `faults` injects a timeout, a status or a whole response by call, or for `all`. `pages` replaces answers. */
export function installStandInApi() {
  const api = {
    students: [STUDENT],
    device: { pushToken: null, locale: 'en', quietHours: DEFAULT_QUIET_HOURS },
    pushes: [],
    faults: {},
    pages: {},
    calls: [],
  };
  const save = ({ alerts: _alerts, followedAt: _followedAt, ...form }) => {
    const student = {
      ...STUDENT,
      ...api.students.find(({ id }) => id === form.id),
      ...form,
    };
    api.students = [
      ...api.students.filter(({ id }) => id !== form.id),
      student,
    ];
    return student;
  };
  const pages = {
    'POST /devices': body => (api.device = { ...api.device, ...body }),
    'PUT /devices/me/quiet-hours': quietHours =>
      (api.device = { ...api.device, quietHours }),
    'DELETE /devices/me': () => (api.students = []),
    'GET /students': () => ({ items: api.students, device: api.device }),
    'POST /students': save,
    'PUT /students/*': save,
    'DELETE /students/*': (_body, { url }) =>
      (api.students = api.students.filter(({ id }) => id !== lastPart(url))),
    'PATCH /subscriptions/*': (body, { url }) =>
      (api.students = api.students.map(student => ({
        ...student,
        subscriptions: student.subscriptions.map(board =>
          board.id === lastPart(url) ? { ...board, ...body } : board,
        ),
      }))),
    'GET /notices/*': (_body, { url }) => ({ ...NOTICE, id: lastPart(url) }),
    'GET /boards/b1/notices': () => ({ items: [NOTICE] }),
    'GET /schools/e1/meals': () => ({
      items: [],
      fetchedAt: '2026-05-13T00:00:00Z',
      expiresAt: '2099-01-01T00:00:00Z',
    }),
    'POST /push/sync': ({ ack }) => {
      api.pushes = api.pushes.filter(push => !ack.includes(push.id));
      return { items: api.pushes };
    },
    'POST /push/stream': (body, { signal }) => {
      const answer = pages['POST /push/sync'](body);
      return answer.items.length === 0
        ? new Promise(resolve => signal.addEventListener('abort', resolve))
        : answer;
    },
  };
  const usualPage = call => pages[call] ?? pages[call.replace(/[^/]*$/, '*')];
  /** Holds back the call's next answer. Once it is asked for, gives the way to let it through. */
  api.holdAnswer = call =>
    new Promise(onAsked => {
      api.pages[call] = (...request) => {
        delete api.pages[call];
        const answer = usualPage(call)(...request);
        return new Promise(resolve => onAsked(() => resolve(answer)));
      };
    });
  httpClient.defaults.adapter = async config => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    api.calls.push({
      call,
      body,
      params: config.params,
      deviceId: config.headers['x-device-id'],
    });
    const planned = api.faults[call] ?? api.faults.all;
    const fault = Array.isArray(planned) ? planned.shift() : planned;
    if (fault) {
      throw new AxiosError(
        String(fault),
        undefined,
        config,
        undefined,
        fault === 'timeout'
          ? undefined
          : { headers: {}, ...(FAULTS[fault] ?? fault) },
      );
    }
    const page = api.pages[call] ?? usualPage(call);
    const json = JSON.stringify((await page?.(body, config)) ?? { items: [] });
    return {
      status: 200,
      headers: {},
      config,
      data: call === 'POST /push/stream' ? `data: ${json}\n\n` : json,
    };
  };
  return api;
}
