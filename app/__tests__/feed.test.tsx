import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keepLettersOffline } from '../src/sync/offlineLetters';
import { syncFamily } from '../src/sync/syncFamily';
import { openApp, tap } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

const [BOARD] = STUDENT.subscriptions;
const dated = (day, title = `${day}일 소식`) => ({
  ...NOTICE,
  id: `n${day}`,
  title,
  bodyText: '',
  preview: '',
  order: `2026-04-${day}`,
});
const cursorsAsked = api =>
  api.calls
    .filter(({ call }) => call === 'GET /timeline')
    .map(({ params }) => params.cursor);

test('the unread filter pages down to an old unread notice and no further, and marking all read can be undone', async () => {
  const pages = {
    first: [NOTICE, dated(30)],
    second: [dated(20)],
    third: [dated(10)],
  };
  const after = { first: 'second', second: 'third', third: 'archive' };
  const { api } = await openApp({
    students: [
      {
        ...STUDENT,
        subscriptions: [{ ...BOARD, recentNotices: [NOTICE, dated(10)] }],
      },
    ],
    pages: {
      'GET /timeline': (_body, { params: { cursor = 'first' } }) => ({
        items: pages[cursor],
        nextCursor: after[cursor],
      }),
    },
  });
  fireEvent.press(screen.getByText('2 notices to read'));
  await screen.findByText('10일 소식');
  expect(screen.getAllByTestId('notice-row')).toHaveLength(2);
  expect(cursorsAsked(api)).toEqual([undefined, 'second', 'third']);

  fireEvent.press(screen.getByText('Mark all read'));
  await screen.findByText('No unread notices');
  fireEvent.press(screen.getByText('Tap to undo'));
  expect(await screen.findByText('2 to read')).toBeOnTheScreen();
});

test('an unfinished search claims nothing and fills in, and a failed one says what it covered', async () => {
  let answer = { items: [], searchedSince: '2020-04-20', complete: false };
  const { api } = await openApp({
    pages: {
      'GET /timeline': (_body, { params }) =>
        params.q ? answer : { items: [] },
    },
  });
  await tap('Search notices');
  const box = screen.getByLabelText('Search titles, text and files');
  fireEvent.changeText(box, '장화');
  await screen.findByText(/^Searched back to Mon, Apr 20, 2020/);
  expect(screen.getByText('Nothing found so far')).toBeOnTheScreen();

  const hit = { ...dated(10), matchedLine: '장화를 신겨 주세요' };
  answer = { items: [hit], searchedSince: '2020-03-01', complete: true };
  await screen.findByText('장화를 신겨 주세요');
  expect(
    screen.getByText(/^Searched notices and files since Sun, Mar 1/),
  ).toBeOnTheScreen();

  api.faults['GET /timeline'] = 429;
  fireEvent.changeText(box, '줄 자');
  await screen.findByText(/covers only .* saved on this phone/);
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/내일 준비물/);
});

test('a word is muted for every sibling on the board, also one who joins later', async () => {
  const twin = (id, label, boardId) => ({
    ...STUDENT,
    id,
    label,
    subscriptions: [{ ...BOARD, id: `u-${id}`, boardId }],
  });
  const { api } = await openApp({
    students: [STUDENT, twin('s2', '서연', 'b1'), twin('s3', '하준', 'b2')],
    pages: {
      'GET /boards/b2/notices': () => ({ items: [] }),
      'PUT /students/s3': () => (api.students[2] = twin('s3', '하준', 'b1')),
    },
    until: '하준',
  });
  const muted = () =>
    api.students.map(({ subscriptions }) => subscriptions[0].mutedWords);
  fireEvent.press(screen.getByText('민준'));
  await tap('Muted words');
  await tap('입찰');
  await waitFor(() => expect(muted()).toEqual([['입찰'], ['입찰'], []]));

  await tap('Close');
  await tap('Back');
  await tap('Edit 하준');
  await tap('Save');
  await waitFor(() => expect(muted()).toEqual([['입찰'], ['입찰'], ['입찰']]));
});

test('a word that is muted offline leaves the count and the card at once, and comes back with them', async () => {
  const items = [dated(30, '교원 채용 공고'), dated(20)];
  const board = { ...BOARD, newestNotice: items[0], recentNotices: items };
  const { api } = await openApp({
    students: [{ ...STUDENT, subscriptions: [board] }],
    pages: { 'GET /boards/b1/notices': () => ({ items }) },
  });
  const toggleWord = async () => {
    fireEvent.press(screen.getByText('민준'));
    for (const name of ['Muted words', '채용', 'Close', 'Back']) {
      await tap(name);
    }
  };
  api.faults.all = 'timeout';
  await toggleWord();
  await screen.findByText('1 notice to read');
  expect(screen.getByText('20일 소식')).toBeOnTheScreen();
  expect(screen.queryByText('교원 채용 공고')).toBeNull();
  await toggleWord();
  await screen.findByText('2 notices to read');
  expect(screen.getByText('교원 채용 공고')).toBeOnTheScreen();
});

test('an offline search finds a word in a stored letter, and shows its line', async () => {
  const attachments = [{ ...NOTICE.attachments[0], status: 'ready' }];
  const { api } = await openApp({
    pages: {
      'GET /boards/b1/notices': () => ({
        items: [
          { ...NOTICE, attachments },
          { ...dated(20), attachments: [] },
        ],
      }),
      'GET /attachments/a1': () => ({
        status: 'ready',
        text: '봄 행사\n갯벌 탐사 때 신을 장화',
      }),
    },
  });
  await act(keepLettersOffline);
  api.faults.all = 'timeout';
  await act(syncFamily);
  await tap('Search notices');
  fireEvent.changeText(
    screen.getByLabelText('Search titles, text and files'),
    '갯벌탐사',
  );
  await screen.findByText('갯벌 탐사 때 신을 장화');
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/내일 준비물/);
});
