import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, runInContext, Script } from 'node:vm';
import { mapValues, memoize, noop } from 'es-toolkit';
import { nativeModules } from './modules';
import { Screen } from './screen';

const WARNING_LEVEL = 2;
const ANSWERS_NOTHING = new Proxy({}, { get: () => noop });
const NOT_IN_HERMES = [
  'Array.prototype.toSorted',
  'Atomics',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'SharedArrayBuffer',
  'WebAssembly',
];

const bundleOf = memoize(os => {
  const filename = join(import.meta.dirname, `../../app/dist/${os}.js`);
  return new Script(readFileSync(filename, 'utf8'), { filename });
});

/** One run of the release bundle, from its launch to its kill. */
export class AppProcess {
  isAlive = true;
  hasActivity = false;
  appState = 'background';
  screen = new Screen();
  private callables = {};
  private timers = new Map();
  private frozen = [];
  private tasks = [];

  constructor(readonly phone) {}

  load() {
    const modules = mapValues(nativeModules(this), module =>
      this.bridged(module),
    );
    const context = (this.context = createContext({
      ...this.timerGlobals(),
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, get) => (this.callables[name] = get),
      HermesInternal: { hasPromise: () => true },
      nativeModuleProxy: {
        ...modules,
        NativeDOMCxx: this.screen.dom,
        NativeReactNativeFeatureFlagsCxx: ANSWERS_NOTHING,
        NativeAnimatedModule: ANSWERS_NOTHING,
        NativeAnimatedTurboModule: ANSWERS_NOTHING,
      },
      atob,
      nativeFabricUIManager: this.screen.fabric,
      nativePerformanceNow: () => performance.now(),
      nativeLoggingHook: (text, level) =>
        level >= WARNING_LEVEL && this.phone.complaints.push(text),
      __nativeComponentRegistry__hasComponent: () => true,
    }));
    this.parse = runInContext('JSON.parse', context);
    runInContext(
      `now => {
        ${NOT_IN_HERMES.map(name => `delete globalThis.${name};`).join('')}
        globalThis.Date = class extends Date {
          static now = now;
          constructor(...parts) { super(...(parts.length ? parts : [now()])); }
        };
      }`,
      context,
    )(this.phone.now);
    bundleOf(this.phone.os).runInContext(context);
  }

  mount() {
    this.hasActivity = true;
    this.context.RN$AppRegistry.runApplication('SchoolNoticeBoard', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  setAppState(state) {
    this.appState = state;
    this.emit('appStateDidChange', { app_state: state });
    this.frozen.splice(0).forEach(fire => this.later(fire));
  }

  emit(name, event) {
    this.later(() =>
      this.callables.RCTDeviceEventEmitter().emit(name, this.copy(event)),
    );
  }

  startHeadlessTask(name, data, onFinished = noop) {
    const id = this.tasks.push(onFinished) - 1;
    this.later(() =>
      this.context.RN$AppRegistry.startHeadlessTask(id, name, this.copy(data)),
    );
  }

  finishHeadlessTask(id) {
    this.tasks[id]();
  }

  kill() {
    this.isAlive = false;
    this.timers.forEach(clearTimeout);
  }

  later(work) {
    setImmediate(() => this.isAlive && work());
  }

  private copy(value) {
    return value && typeof value === 'object'
      ? this.parse(JSON.stringify(value))
      : value;
  }

  /** Only plain data crosses the bridge, and a killed app neither calls nor hears. */
  private bridged(module) {
    return mapValues(module, member =>
      typeof member !== 'function'
        ? member
        : (...args) => {
            const result = this.isAlive
              ? member(...args.map(value => this.copy(value)))
              : new Promise(noop);
            return result instanceof Promise
              ? new Promise((resolve, reject) =>
                  result.then(
                    value => this.later(() => resolve(this.copy(value))),
                    error => this.later(() => reject(error)),
                  ),
                )
              : this.copy(result);
          },
    );
  }

  /** No timer fires in the background, as on a Samsung phone. */
  private timerGlobals() {
    let serial = 0;
    const start = (callback, milliseconds, repeats, id = ++serial) => {
      const fire = () => {
        if (this.appState === 'background') {
          this.frozen.push(fire);
        } else if (this.isAlive && this.timers.delete(id)) {
          if (repeats) {
            start(callback, milliseconds, repeats, id);
          }
          callback();
        }
      };
      this.timers.set(id, setTimeout(fire, milliseconds));
      return id;
    };
    const clear = id => {
      clearTimeout(this.timers.get(id));
      this.timers.delete(id);
    };
    return {
      setTimeout: (callback, milliseconds, ...args) =>
        start(() => callback(...args), milliseconds, false),
      setInterval: (callback, milliseconds) =>
        start(callback, milliseconds, true),
      requestAnimationFrame: callback =>
        start(() => callback(performance.now()), 16, false),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    };
  }
}
