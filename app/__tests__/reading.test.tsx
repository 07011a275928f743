import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { cache } from '../src/store/cache';
import { openApp, PUSH } from './support/openApp';
import { NOTICE } from './support/standInApi';

test('a cell beside a merged one has no fixed height, to which a phone would cut its text', async () => {
  const bodyHtml =
    '<table><tr><td rowspan="2">가</td><td>나</td></tr><tr><td>다</td></tr></table>';
  const { gateway } = await openApp({
    pages: { 'GET /notices/n1': () => ({ ...NOTICE, bodyHtml }) },
  });
  await act(async () => gateway.fireOpen(PUSH));
  await screen.findByText('다');
  const heights = screen.root
    .findAll(({ type, props }) => type === 'View' && props.role === 'cell')
    .map(({ props }) => StyleSheet.flatten(props.style).height);
  expect(heights).toStrictEqual([undefined, undefined, undefined]);
});

test('scrolled pages stay under a new first page, unless a new post lies among them', () => {
  const page = (...ids) => ({
    items: ids.map(id => ({ ...NOTICE, id })),
    nextCursor: ids.at(-1),
  });
  const { firstPageFetched, laterPageFetched } = cache.actions;
  const first = (recentIds, ...ids) =>
    firstPageFetched({
      boardId: 'b1',
      page: page(...ids),
      recentIds,
    });
  const scrolled = [
    first([], 'b', 'c'),
    laterPageFetched({ boardId: 'b1', cursor: 'c', page: page('d', 'f') }),
  ].reduce(cache.reducer, undefined);
  const after = action => cache.reducer(scrolled, action).boards.b1;

  expect(after(first([...'abcdfg'], 'a', 'b'))).toMatchObject({
    ids: [...'abcdf'],
    nextCursor: 'f',
  });
  expect(after(first([...'bcdefg'], 'b', 'c'))).toMatchObject({
    ids: [...'bc'],
    nextCursor: 'c',
  });
});
