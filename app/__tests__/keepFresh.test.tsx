import { SECOND } from '@notice-board/contract';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useKeepFresh } from '../src/hooks/useKeepFresh';
import { store } from '../src/store';
import { syncFamily } from '../src/sync/syncFamily';
import { freshInstall } from './support/openApp';

afterEach(() => {
  jest.useRealTimers();
});

test('an open app asks for Home every 30 seconds, and one in the background does not', async () => {
  const api = await freshInstall();
  jest.useFakeTimers();
  await syncFamily();
  const askedWithin = async milliseconds => {
    api.calls = [];
    await act(() => jest.advanceTimersByTimeAsync(milliseconds));
    return api.calls.filter(({ call }) => call === 'GET /students').length;
  };
  AppState.currentState = 'active';
  const { unmount } = renderHook(useKeepFresh, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await askedWithin(0);

  expect(await askedWithin(30 * SECOND - 1)).toBe(0);
  expect(await askedWithin(1)).toBe(1);
  expect(await askedWithin(600 * SECOND)).toBe(20);
  AppState.currentState = 'background';
  expect(await askedWithin(60 * SECOND)).toBe(0);
  AppState.currentState = 'active';
  expect(await askedWithin(30 * SECOND)).toBe(1);
  unmount();
  expect(await askedWithin(60 * SECOND)).toBe(0);
});
