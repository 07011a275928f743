import { describe, expect, test } from 'vitest';
import { readPage } from '../../src/cli/readPage';
import { hasSharedData, sharedDataPath } from '../support/sharedData';
import { ORIGIN, readerOf, REAL_PAGES, realPage } from './support';

const read = file =>
  readPage(sharedDataPath('pages', file), ORIGIN + REAL_PAGES[file]);

describe.skipIf(!hasSharedData)('captured pages', () => {
  test.each([
    ['ntt-list.html', 15, 6],
    ['ntt-list-daegu.html', 3, 3],
    ['boardcnts-list.html', 10, 0],
    ['dggb-list.html', 16, 6],
  ])('%s has %i posts, the first %i pinned', async (file, count, pinned) => {
    expect((await read(file)).posts.map(post => post.pinned)).toEqual(
      Array.from({ length: count }, (_, index) => index < pinned),
    );
  });

  test('rows keep their ids, dates and brackets', async () => {
    expect((await read('boardcnts-list.html')).posts[2]).toMatchObject({
      sourcePostId: '7714834',
      postedAt: '2026-08-28',
    });
    expect((await read('dggb-list.html')).posts[14]).toMatchObject({
      sourcePostId: '16923293',
      postedAt: '2019-03-08',
      title: expect.stringMatching(/^<긴급>2019/),
    });
  });

  test.each([
    [
      'ntt-post.html',
      '청**',
      '2026-02-13',
      /^2026학년도.*공고$/,
      1,
      /^\/upload\/.*\.hwp$/,
    ],
    [
      'boardcnts-post.html',
      '삼**',
      '2026-09-28',
      /^2026.*안내$/,
      1,
      /fileDown\.do\?m=0201&s=\w+&fileSeq=\w{32}$/,
    ],
    [
      'dggb-post.html',
      '관리자',
      '2019-03-29',
      /^학부모.*홍보$/,
      5,
      /downFile\.do\?atchFileId=FILE_\d+&fileSn=\d$/,
    ],
  ])(
    '%s has its heading, body and files',
    async (file, author, postedAt, title, fileCount, address) => {
      const post = await read(file);
      expect(post).toMatchObject({ author, postedAt, hasUnlistedFiles: false });
      expect(post.title).toMatch(title);
      expect(post.bodyText).toMatch(/[가-힣]/);
      expect(post.bodyText).not.toMatch(
        /첨부파일|파일첨부|다운로드|이전글|목록/,
      );
      expect(
        post.attachments.map(({ name, url }) => [
          name,
          url.replace(ORIGIN, ''),
        ]),
      ).toEqual(
        Array(fileCount).fill([
          expect.stringMatching(/[가-힣].*\.(hwp|pdf)$/),
          expect.stringMatching(address),
        ]),
      );
    },
  );

  test.each([
    ['ntt-menu.html', 'ntt', '22188', '22187'],
    ['boardcnts-post.html', 'boardCnts', '37778', '37782'],
  ])(
    'the menus of %s lead to both boards',
    async (file, platform, notices, letters) => {
      expect(
        await readerOf({ '/': realPage(file) }).findSchoolBoards(`${ORIGIN}/`),
      ).toMatchObject({
        schoolNotice: { platform, sourceId: notices },
        homeLetter: { platform, sourceId: letters },
        weeklyPlans: [],
      });
    },
  );
});
