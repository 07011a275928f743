import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { letterShelf } from '../src/storage/letterShelf';
import { store } from '../src/store';
import { cache } from '../src/store/cache';
import { clearOtherCaches } from '../src/store/otherCaches';
import { keepLettersOffline } from '../src/sync/offlineLetters';
import { pictureAtHand } from '../src/sync/pictures';
import { warmNewest } from '../src/sync/warmNewest';
import { openingPicture } from '../src/utils/pictureUrls';
import { openApp, PUSH } from './support/openApp';
import { NOTICE } from './support/standInApi';

const img = url => `<img src="${url}" alt="포스터" width="600" height="800">`;
const letter = (html, pagesLead = false) => ({
  html,
  pagesLead,
  pages: [{ url: '/page' }],
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a poster', img('/a') + img('/b'), undefined, '/a'],
  ['strips', `<figure>${img('/a')}${img('/b')}</figure>`, undefined, '/a'],
  ['words first', `<p>안내</p>${img('/a')}`, letter(''), undefined],
  ['a scan', '', letter(''), '/page'],
  ['pages before their text', '', letter(img('/a'), true), '/page'],
  ['an attached picture', '', letter(img('/a')), '/a'],
  ['a letter of words', '', letter('<p>안내</p>'), undefined],
  ['nothing', '', undefined, undefined],
])('the opening picture of %s', (_name, body, firstLetter, url) => {
  expect(openingPicture(body, firstLetter)).toBe(url);
});

async function storedPoster(day, characters) {
  const [id, url] = [`poster${day}`, `/pictures/${day}`];
  await letterShelf.writerFor(id, url)('a'.repeat(characters));
  return { ...NOTICE, id, order: `2026-05-1${day}`, bodyHtml: img(url) };
}
const daysAtHand = () =>
  [1, 2, 3, 4].filter(day => pictureAtHand(`/pictures/${day}`));

test('the newest posters that fit stay in memory, until their notices go or the cache is cleared', async () => {
  const posters = [
    await storedPoster(1, 1_500_000),
    await storedPoster(2, 1_500_000),
    await storedPoster(3, 5_000_000),
    await storedPoster(4, 1_500_000),
  ];
  await warmNewest(posters);
  expect(daysAtHand()).toEqual([2, 4]);
  await warmNewest(posters.slice(0, 3));
  expect(daysAtHand()).toEqual([1, 2]);
  await clearOtherCaches();
  expect(daysAtHand()).toEqual([]);
});

test('a stored poster is drawn with no wait for the disk, and its correction replaces it', async () => {
  const { api, gateway } = await openApp();
  const notice = { ...NOTICE, bodyHtml: img('/pictures/old') };
  api.pages['GET /notices/n1'] = () => ({ ...notice });
  api.pages['GET /pictures/new'] = () => new Promise(() => {});
  const fetched = () =>
    act(async () =>
      store.dispatch(cache.actions.noticesFetched([{ ...notice }])),
    );
  const drawn = () =>
    screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);
  await fetched();
  await letterShelf.writerFor('n1', '/pictures/old')('data:old');
  await act(keepLettersOffline);

  jest.spyOn(letterShelf, 'read').mockReturnValue(new Promise(() => {}));
  act(() => gateway.fireOpen(PUSH));
  await screen.findByLabelText('Enlarge: 포스터');
  expect(drawn()).toEqual(['data:old']);

  Object.assign(notice, { version: 2, bodyHtml: img('/pictures/new') });
  await fetched();
  expect(drawn()).toEqual([]);
});
