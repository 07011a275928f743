import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { App } from '../../src/App';
import { createLocalGateway } from '../../src/services/push/localGateway';
import { stateReplaced, store } from '../../src/store';
import { backend } from '../../src/sync/backend';
import { startStore } from '../../src/sync/start';
import { installStandInApi } from './standInApi';

configure({ asyncUtilTimeout: 20_000 });

export const PUSH = {
  title: '민준 · Class notice',
  body: '새 글',
  data: { noticeId: 'n1', studentId: 's1' },
};

// RTK Query's timers would keep Jest running. One of them, of 500 ms, cannot be stopped.
afterAll(async () => {
  store.dispatch(backend.util.resetApiState());
  await setTimeout(500);
});

export async function freshInstall() {
  jest.clearAllMocks();
  await startStore();
  store.dispatch(
    stateReplaced({ device: { id: randomUUID(), erasedIds: [] } }),
  );
  store.dispatch(backend.util.resetApiState());
  return installStandInApi();
}

/** Opens the app on whatever the store holds. */
export function showApp(until, gateway = createLocalGateway()) {
  render(<App gateway={gateway} />);
  return screen.findByText(until);
}

export async function openApp({
  gateway = createLocalGateway(),
  until = 'No meal posted.',
  ...pages
} = {}) {
  const api = Object.assign(await freshInstall(), pages);
  await showApp(until, gateway);
  return { api, gateway };
}

export const tap = async name => {
  const target = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(target));
};
