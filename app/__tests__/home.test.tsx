import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AppState, Linking, RefreshControl } from 'react-native';
import { ToastCard } from '../src/components/shared/ToastCard';
import { ChildCard } from '../src/screens/home/ChildCard';
import { createLocalGateway } from '../src/services/push/localGateway';
import { isPosted } from '../src/services/toasts';
import { fetchNotice } from '../src/sync/fetchNotices';
import { formatUpdatedAt } from '../src/utils/formatDate';
import { openApp, PUSH, tap } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

const [BOARD] = STUDENT.subscriptions;

const pull = () =>
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

const resume = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );

test.each(['timeout', 500])(
  'after a %s Home shows its cache and disables Add, until a pull succeeds',
  async fault => {
    const { api } = await openApp();
    api.faults.all = fault;
    await pull();
    expect(screen.getByText(/^Last updated \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('내일 준비물')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add student')).toBeDisabled();
    api.faults = {};
    await pull();
    expect(screen.getByLabelText('Add student')).toBeEnabled();
  },
);

test('a failed meals call shows only at lunch', async () => {
  await openApp({
    faults: { 'GET /schools/e1/meals': 500 },
    until: 'Could not load meals',
  });
  expect(screen.getByLabelText('Add student')).toBeEnabled();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('Home says that all is read only once the server has answered', async () => {
  const { api } = await openApp({
    students: [
      { ...STUDENT, subscriptions: [{ ...BOARD, recentNotices: [] }] },
    ],
    until: /caught up/,
  });
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  api.pages['GET /students'] = () => answered;
  await resume();
  expect(screen.getByText('News from school')).toBeOnTheScreen();
  await act(async () => answer({ items: [STUDENT], device: api.device }));
  expect(await screen.findByText('1 notice to read')).toBeOnTheScreen();
});

test('a kind and a reason that the app does not know cost nothing else', async () => {
  const unknown = {
    kind: 'clubNews',
    status: 'unavailable',
    reason: 'flooded',
  };
  await openApp({
    students: [{ ...STUDENT, subscriptions: [{ ...BOARD, ...unknown }] }],
  });
  expect(screen.getByText('Board · Unavailable')).toBeOnTheScreen();
  expect(
    screen.getByText(/^The school’s website could not be read/),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByText('준비물 줄자 <9회>'));
  expect(await screen.findByTestId('notice-row')).toHaveTextContent(
    /내일 준비물.*김\*\*/,
  );
});

test('a child that the server refuses to take back says so on its card', async () => {
  const { api } = await openApp();
  api.students = [];
  api.faults['POST /students'] = 409;
  await pull();
  const card = within(screen.UNSAFE_getByType(ChildCard));
  expect(
    await card.findByText('Up to 10 class notice boards.'),
  ).toBeOnTheScreen();
});

test('a 409 is a message that an edit clears, and not being offline', async () => {
  await openApp({ faults: { 'PUT /students/s1': 409 } });
  await tap('Edit 민준');
  await tap('Save');
  expect(
    await screen.findByText('Up to 10 class notice boards.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name or nickname'), '첫째'),
  );
  expect(screen.queryByText(/^Up to 10/)).toBeNull();
});

test('permission is not asked for before the first student', async () => {
  const gateway = { ...createLocalGateway(), register: jest.fn() };
  await openApp({
    gateway,
    students: [],
    until: 'Add a student to see notices',
  });
  await pull();
  expect(gateway.register).not.toHaveBeenCalled();
});

test('refused permission shows the banner with its link, and is checked again on resume', async () => {
  const { api, gateway } = await openApp({ gateway: createLocalGateway(null) });
  fireEvent.press(await screen.findByText('Open system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  gateway.token = 'granted';
  await resume();
  expect(screen.queryByText('Notifications are off')).toBeNull();
  await waitFor(() =>
    expect(
      api.calls.findLast(({ call }) => call === 'POST /devices').body.pushToken,
    ).toBe('granted'),
  );
});

test('a refusal is not followed by a second prompt when Android reports the resume first', async () => {
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  const register = jest.fn(() => answered);
  await openApp({ gateway: { ...createLocalGateway(), register } });
  await resume();
  await act(async () => answer(null));
  expect(register.mock.calls).toEqual([
    [{ prompt: true }],
    [{ prompt: false }],
  ]);
});

test('a message shows as a toast that opens its notice, and Back leads to Home', async () => {
  const { gateway } = await openApp();
  act(() => gateway.fireMessage(PUSH));
  fireEvent.press(screen.getByText('새 글'));
  await screen.findByText('Open original');
  await tap('Back');
  expect(await screen.findByText(/caught up/)).toBeOnTheScreen();
});

test('a notice that is left at once is read all the same', async () => {
  const { gateway } = await openApp();
  const frames = jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
  act(() => gateway.fireOpen(PUSH));
  frames.mockRestore();
  await tap('Back');
  expect(await screen.findByText(/caught up/)).toBeOnTheScreen();
});

test.each([
  [
    'correction',
    { preview: '15,000원', edited: true, version: 2, contentKey: 'k2' },
    'Edited',
    '15,000원',
  ],
  ['withdrawal', { withdrawn: true }, /withdrew/, 'Nothing posted yet'],
])(
  'a %s that was seen in the notice is on Home at once, and not unread',
  async (_name, changes, inNotice, onHome) => {
    const { api, gateway } = await openApp();
    api.pages['GET /notices/n1'] = () => ({ ...NOTICE, ...changes });
    act(() => gateway.fireOpen(PUSH));
    await screen.findByText(inNotice);
    await tap('Back');
    await screen.findByText(/caught up/);
    expect(screen.getByText(onHome)).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE.preview)).toBeNull();
  },
);

test('an alert’s banner takes a correction’s words, and goes with a withdrawal', async () => {
  const { api, gateway } = await openApp();
  const learn = changes => {
    api.pages['GET /notices/n1'] = () => ({ ...NOTICE, ...changes });
    return act(() => fetchNotice('n1'));
  };
  act(() => gateway.fireMessage({ ...PUSH, preview: '10,000원' }));
  await learn({ edited: true, preview: '15,000원' });
  expect(
    within(screen.UNSAFE_getByType(ToastCard)).getByText('15,000원'),
  ).toBeOnTheScreen();
  await learn({ withdrawn: true });
  expect(isPosted('alert/n1')).toBe(false);
});

test('a save that waits in line can be given up, unless the request under way is accepted', async () => {
  const { api } = await openApp({ faults: { 'PUT /students/s1': 'queued' } });
  await tap('Edit 민준');
  fireEvent.changeText(screen.getByLabelText('Name or nickname'), '첫째');
  fireEvent.press(screen.getByLabelText('Save'));
  fireEvent.press(await screen.findByText('Stop waiting'));
  await waitFor(() => expect(screen.getByLabelText('Back')).toBeEnabled());
  expect(screen.queryByText(/Could not save|in line/)).toBeNull();
  expect(screen.getByDisplayValue('첫째')).toBeOnTheScreen();

  api.faults = { 'PUT /students/s1': ['queued'] };
  const holding = api.holdAnswer('PUT /students/s1');
  fireEvent.press(screen.getByLabelText('Save'));
  const answer = await act(() => holding);
  fireEvent.press(screen.getByText('Stop waiting'));
  expect(screen.getByText(/^Stopping once/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Back')).toBeDisabled();
  await act(async () => answer());
  expect(await screen.findByLabelText('Edit 첫째')).toBeOnTheScreen();
});

test('“Last updated” gains its date after midnight', () => {
  const evening = new Date(2026, 4, 13, 23, 5).getTime();
  expect(
    [0, 3_600_000].map(later => formatUpdatedAt(evening, evening + later)),
  ).toEqual(['23:05', 'May 13 23:05']);
});
