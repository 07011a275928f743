import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Exit } from '../src/components/animations/Exit';
import { ConfirmDialog } from '../src/components/modals/ConfirmDialog';
import { ToastHost } from '../src/components/shared/ToastHost';
import { postToast } from '../src/services/toasts';
import { store } from '../src/store';
import { cache } from '../src/store/cache';
import { openApp, PUSH, tap } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

async function openNotice(changes, set = {}) {
  const { api, gateway } = await openApp(set);
  api.pages['GET /notices/n1'] = () => ({ ...NOTICE, ...changes });
  act(() => gateway.fireOpen(PUSH));
  return gateway;
}

test('what could not be read is said, with a reason that this release does not know too', async () => {
  await openNotice({
    bodyHtml: '',
    bodyTooLarge: true,
    hasUnlistedFiles: true,
    attachments: [
      { ...NOTICE.attachments[0], status: 'unreadable', reason: 'later' },
    ],
  });
  for (const text of [
    /too large to show/,
    /could not fetch/,
    /This app cannot read it\. Tap/,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('This notice has no text.')).toBeNull();
});

test.each([
  [1, 'This is a saved copy'],
  [2, 'This copy is from before an edit'],
])(
  'a stored notice that cannot be checked, while Home knows version %i, says “%s”',
  async (version, text) => {
    const [board] = STUDENT.subscriptions;
    const subscriptions = [
      { ...board, recentNotices: [{ ...NOTICE, version }] },
    ];
    await openNotice(
      {},
      {
        students: [{ ...STUDENT, subscriptions }],
        faults: { 'GET /notices/n1': 429 },
      },
    );
    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('only web addresses become QR buttons, named by their true host', async () => {
  await openNotice({
    links: ['intent://pay', 'https://school.kr@other.test/a@b'],
  });
  expect(await screen.findByText(/QR code/)).toHaveTextContent(
    'Open QR code · other.test',
  );
});

test('an enlarged picture stays open when the server learns its true size', async () => {
  const sized = height => ({
    bodyHtml: `<p>약도</p><img src="/pictures/a" alt="약도" width="600" height="${height}">`,
  });
  const changes = sized(400);
  await openNotice(changes, {
    pages: { 'GET /pictures/a': () => new Promise(() => {}) },
  });
  await tap('Enlarge: 약도');
  Object.assign(changes, sized(420));
  await act(async () =>
    store.dispatch(cache.actions.noticesFetched([{ ...NOTICE, ...changes }])),
  );
  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
});

test('with large text, Call, SMS and KakaoTalk keep their labels', async () => {
  Dimensions.set({
    window: { width: 360, height: 640, scale: 2, fontScale: 2 },
  });
  await openNotice({});
  for (const label of ['Call school', 'Send SMS', 'Send via KakaoTalk']) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

test('an alert over a sheet can be tapped, which closes the sheet', async () => {
  const gateway = await openNotice({});
  fireEvent.press(await screen.findByRole('checkbox', { name: 'To do' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remind me' }));
  act(() =>
    gateway.fireMessage({
      ...PUSH,
      preview: '우산을 챙겨 주세요',
      data: { ...PUSH.data, noticeId: 'n2' },
    }),
  );
  const banner = within(
    screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible),
  ).getByText('우산을 챙겨 주세요');
  await act(async () => fireEvent.press(banner));
  expect(
    screen.queryByText('Set reminder', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a dialog whose act is under way offers no way to cancel', () => {
  const onCancel = jest.fn();
  render(
    <NavigationContainer>
      <ConfirmDialog
        visible
        busy
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />
    </NavigationContainer>,
  );
  fireEvent(screen.getByText('Delete?'), 'requestClose');
  expect(screen.queryByText('Cancel')).toBeNull();
  expect(onCancel).not.toHaveBeenCalled();
});

test('a toast fades upwards for 300 ms before it is gone', () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => postToast({ title: 'Saved' }));
  fireEvent.press(screen.getByLabelText('Close'));
  act(() => jest.advanceTimersByTime(150));
  const { opacity, transform } = getAnimatedStyle(
    screen.UNSAFE_getByType(Exit).findByType('View'),
  );
  expect(opacity).toBeGreaterThan(0.2);
  expect(opacity).toBeLessThan(0.8);
  expect(transform[0].translateY).toBeLessThan(0);
  act(() => jest.advanceTimersByTime(150));
  expect(screen.UNSAFE_queryByType(Exit)).toBeNull();
  jest.useRealTimers();
});
