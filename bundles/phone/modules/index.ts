import { randomBytes } from 'node:crypto';
import { noop } from 'es-toolkit';
import { FRAME } from '../screen';
import { asyncStorage } from './asyncStorage';

const EMITTER = { addListener: noop, removeListeners: noop };
const DISPLAY = { ...FRAME, scale: 3, fontScale: 1 };

const constants = values => ({ getConstants: () => values });
const inert = (...names) => Object.fromEntries(names.map(name => [name, noop]));

/** Stands for the animation libraries' second runtime, which runs nothing here. */
function installing(app, name) {
  const proxy = new Proxy({}, { get: () => () => ({}) });
  return {
    start: noop,
    installTurboModule: () => Boolean((app.context[name] = proxy)),
  };
}

function reactNativeModules(app) {
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(app.phone.os === 'ios' ? { osVersion: '27.0' } : { Version: 36 }),
    }),
    DeviceInfo: constants({ Dimensions: { window: DISPLAY, screen: DISPLAY } }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    AppState: {
      getConstants: () => ({ initialAppState: app.appState }),
      getCurrentAppState: answer =>
        app.later(() => answer({ app_state: app.appState })),
    },
    Appearance: { getColorScheme: () => 'light' },
    ExceptionsManager: {
      reportException: ({ message }) => app.phone.complaints.push(message),
    },
    HeadlessJsTaskSupport: {
      notifyTaskFinished: id => app.finishHeadlessTask(id),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    ImageLoader: {
      // ImageLoaderModule.kt asks Fresco for the encoded image, which it cannot give for a data address.
      getSize: async () => Promise.reject(new Error('Unsupported uri scheme')),
    },
    StatusBarManager: constants({ HEIGHT: 47 }),
    DeviceEventManager: inert('invokeDefaultBackPressHandler'),
    KeyboardObserver: {},
    LinkingManager: {},
    IntentAndroid: {},
  };
}

function libraryModules(app) {
  const { phone } = app;
  return {
    RNAsyncStorage: asyncStorage(phone),
    NotifeeApiModule: phone.notifications.moduleFor(app),
    RNBackgroundFetch: phone.scheduler.moduleFor(app),
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getTimeZone: () => 'Asia/Seoul',
      getLocales: () => [
        {
          languageCode: 'en',
          countryCode: 'KR',
          languageTag: 'en-KR',
          isRTL: false,
        },
      ],
    },
    // Null without a window, as at a launch in the background.
    RNCSafeAreaContext: constants({ initialWindowMetrics: null }),
    RNDeviceInfo: { isTablet: false },
    RNShare: constants({ SMS: 'sms' }),
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNGestureHandlerModule: inert(
      'getModuleId',
      'installUIRuntimeBindings',
      'flushOperations',
    ),
    WorkletsModule: installing(app, '__workletsModuleProxy'),
    ReanimatedModule: installing(app, '__reanimatedModuleProxy'),
  };
}

/** By the names under which native code registers them. A call to anything else fails. */
export const nativeModules = app =>
  Object.fromEntries(
    Object.entries({
      ...reactNativeModules(app),
      ...app.phone.network.modulesFor(app),
      ...libraryModules(app),
    }).map(([name, module]) => [name, { ...EMITTER, ...module }]),
  );
