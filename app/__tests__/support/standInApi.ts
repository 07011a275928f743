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
  author: '김**',
  postedAt: '2026-05-13',
  attachments: [{ name: '안내.hwp', url: 'https://school.test/file' }],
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
    },
  ],
};

const FAULTS = {
  timeout: undefined,
  401: { status: 401, data: { code: 'unknown_device', message: 'Unknown.' } },
  404: { status: 404, data: { code: 'not_found', message: 'Not found.' } },
  429: { status: 429, data: { code: 'rate_limited', message: 'Slow down.' } },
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

/** Answers the app's calls with fixed pages. `faults` injects a timeout or a status by call, or for `all`. `pages` replaces answers. */
export function installStandInApi() {
  const api = {
    students: [STUDENT],
    pushes: [],
    faults: {},
    pages: {},
    calls: [],
  };
  const pages = {
    'GET /students': () => ({ items: api.students }),
    'POST /students': student => ({ ...STUDENT, ...student }),
    'GET /boards/b1/notices': () => ({ items: [NOTICE] }),
    'GET /schools/e1/meals': () => ({
      items: [],
      fetchedAt: '2026-05-13T00:00:00Z',
      expiresAt: '2099-01-01T00:00:00Z',
    }),
    'POST /push/sync': ({ ack, wait }, { signal }) => {
      api.pushes = api.pushes.filter(push => !ack.includes(push.id));
      const isHeld = wait > 0 && api.pushes.length === 0;
      return isHeld
        ? new Promise(resolve => signal.addEventListener('abort', resolve))
        : { items: api.pushes };
    },
  };
  httpClient.defaults.adapter = async config => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    api.calls.push({ call, body, deviceId: config.headers['x-device-id'] });
    const planned = api.faults[call] ?? api.faults.all;
    const fault = Array.isArray(planned) ? planned.shift() : planned;
    if (fault) {
      throw new AxiosError(
        String(fault),
        undefined,
        config,
        undefined,
        FAULTS[fault],
      );
    }
    const usual = call.startsWith('GET /notices/')
      ? { ...NOTICE, id: call.split('/').at(-1) }
      : {};
    return {
      status: 200,
      headers: {},
      config,
      data: (await (api.pages[call] ?? pages[call])?.(body, config)) ?? usual,
    };
  };
  return api;
}
