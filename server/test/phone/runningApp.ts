import { AxiosError } from 'axios';
import { vi } from 'vitest';

const APP = '../../../app/src';
const MODULES = [
  'services/http',
  'store',
  'store/family',
  'store/keptNotices',
  'store/persistence',
  'store/readMarks',
  'store/selectors',
  'store/settings',
  'store/unread',
  'sync/backend',
  'sync/eraseEverything',
  'sync/push/wakeUp',
  'sync/start',
  'sync/syncFamily',
];

const never = () => new Promise(() => undefined);

function storageOver(texts: Map<string, string>, run) {
  const whileAlive =
    operate =>
    async (...args) =>
      run.isAlive ? operate(...args) : never();
  return {
    getAllKeys: whileAlive(() => [...texts.keys()]),
    getItem: whileAlive(key => texts.get(key) ?? null),
    getMany: whileAlive(keys =>
      Object.fromEntries(keys.map(key => [key, texts.get(key) ?? null])),
    ),
    setMany: whileAlive(values =>
      Object.entries(values).forEach(entry => texts.set(...entry)),
    ),
    removeMany: whileAlive(keys => keys.forEach(key => texts.delete(key))),
    clear: whileAlive(() => texts.clear()),
  };
}

/**
 * The app's own store, storage and sync code, with only the phone's native parts replaced.
 * `fates` befall its next requests: 'requestLost', 'answerLost', 'killed' or a status.
 */
export class RunningApp {
  databases = new Map();
  fates = [];
  alerts = [];
  onAlert?: (push) => void;

  constructor(private readonly url: string) {}

  get state() {
    return this.code.store.getState();
  }

  get students() {
    return this.code.selectStudents(this.state);
  }

  database(name) {
    return (
      this.databases.get(name) ?? this.databases.set(name, new Map()).get(name)
    );
  }

  /** Kills the app wherever it is, and starts it again with nothing but its storage. */
  async restart() {
    this.run?.kill();
    const run = (this.run = { isAlive: true, requests: new Set() });
    run.killed = new Promise(
      resolve => (run.kill = () => resolve(void (run.isAlive = false))),
    );
    const storage = name => storageOver(this.database(name), run);
    const ignored = async () => [];
    vi.resetModules();
    Object.entries({
      'react-native': {
        Platform: { OS: 'ios' },
        AppState: { currentState: 'background' },
      },
      'react-native-localize': {
        getTimeZone: () => 'GMT+09:00',
        findBestLanguageTag: () => ({ languageTag: 'ko' }),
      },
      '@react-native-community/netinfo': { default: { configure: ignored } },
      '@react-native-async-storage/async-storage': {
        default: storage('durable'),
        createAsyncStorage: storage,
      },
      [`${APP}/services/push/wakeUps`]: {},
      [`${APP}/services/push/notifier`]: {
        notifier: {
          isAllowed: async () => true,
          show: async push => {
            this.onAlert?.(push);
            this.alerts.push(push.body);
          },
          listShown: ignored,
          listReminderIds: ignored,
          showGroup: ignored,
          remove: ignored,
        },
      },
    }).forEach(([name, fake]) => vi.doMock(name, () => fake));
    const code = {};
    for (const name of MODULES) {
      Object.assign(code, await import(/* @vite-ignore */ `${APP}/${name}`));
    }
    code.httpClient.defaults.adapter = config => {
      const request = this.request(config, run);
      const forget = () => run.requests.delete(request);
      run.requests.add(request);
      request.then(forget, forget);
      return request;
    };
    this.code = code;
    await code.startStore();
    return this;
  }

  /** Gives the work's result, or undefined when the app was killed first. */
  attempt(work) {
    return Promise.race([work(this.code), this.run.killed]);
  }

  choose(actionOf) {
    this.code.store.dispatch(actionOf(this.code));
    return this.attempt(code => code.writeDurableState());
  }

  call(endpoint, argument) {
    return this.attempt(({ store, backend, IN_BACKGROUND }) =>
      store.dispatch(
        backend.endpoints[endpoint].initiate(argument, IN_BACKGROUND),
      ),
    );
  }

  /** As the system's background fetch does. */
  async wakeUp() {
    await this.attempt(code =>
      code.runWakeUp(new AbortController().signal).catch(error => error),
    );
    await this.untilIdle();
  }

  async untilIdle() {
    const { run } = this;
    do {
      await this.attempt(() => Promise.allSettled(run.requests));
      await new Promise(setImmediate);
    } while (run.isAlive && run.requests.size > 0);
  }

  private async request(config, run) {
    if (!run.isAlive) {
      return never();
    }
    const fate = this.fates.shift();
    const fail = (response?) =>
      Promise.reject(new AxiosError('failed', '', config, undefined, response));
    if (fate === 'requestLost') {
      return fail();
    }
    if (typeof fate === 'number') {
      const code = fate === 429 ? 'rate_limited' : 'internal';
      return fail({ status: fate, headers: {}, data: { code, message: code } });
    }
    const answer = await fetch(
      this.code.httpClient.getUri({ ...config, baseURL: this.url }),
      {
        method: config.method.toUpperCase(),
        headers: { ...config.headers.toJSON(), connection: 'close' },
        body: config.data,
      },
    );
    const response = {
      status: answer.status,
      headers: Object.fromEntries(answer.headers),
      data: await answer.text(),
    };
    if (fate === 'killed') {
      run.kill();
    }
    if (!run.isAlive) {
      return never();
    }
    if (fate === 'answerLost') {
      return fail();
    }
    return answer.ok ? response : fail(response);
  }
}
