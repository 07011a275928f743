import { describe, expect, test } from 'vitest';
import { link, ORIGIN, readerOf } from './support';

const PATH = '/s/M01/view/5';
const notice = (title, body, bodyClass = '') =>
  `<div><h3>${title}</h3><p>작성자 관리자 작성일 2026.05.13</p><div class="${bodyClass}">${body}</div></div>`;
const FRAMES = {
  alone: notice,
  'with the board’s buttons': (title, body) =>
    notice(title, body) + link('/s/M01/list', '목록'),
  'in the board’s skin': (title, body) => notice(title, body, 'tch-ctnt'),
};
const read = (page, title) =>
  readerOf({ [PATH]: page }).readPost(ORIGIN + PATH, {
    sourcePostId: '5',
    title,
  });

describe.each(Object.entries(FRAMES))('a dated page %s', (_name, frame) => {
  test.each([
    ['시스템 점검 안내', '불편을 드려 죄송합니다.', 'notUnderstood'],
    ['안내', '서버 이전으로 서비스가 일시 중단됩니다.', 'notUnderstood'],
    ['체험학습', '시스템 점검 중입니다.', 'notUnderstood'],
    ['체험학습', '비공개 설정된 글입니다.', 'loginNeeded'],
    ['체험학습', '게시글 열람 권한이 없습니다.', 'loginNeeded'],
    ['알림', '삭제되었거나 존재하지 않는 게시물입니다.', 'removed'],
  ])('that reads "%s: %s" is %s', async (title, body, reason) => {
    await expect(read(frame(title, body), '체험학습')).rejects.toMatchObject({
      reason,
    });
  });

  test('about maintenance does not replace a post with a short title', async () => {
    await expect(
      read(frame('시스템 점검 안내', '죄송합니다.'), '안내'),
    ).rejects.toThrow('maintenance');
  });

  test.each([
    ['홈페이지 점검 안내', '시스템 점검 중입니다.'],
    ['알림장', 'e학습터 로그인 후 숙제하기. 승강기는 점검 중이에요.'],
  ])('is the teacher’s post "%s" when it is listed so', async (title, body) => {
    expect(await read(frame(title, body), title)).toMatchObject({ title });
  });
});

test('a changed title is believed only on the board’s own page', async () => {
  const changed = ['체험학습(수정)', '8시 40분'];
  expect(
    await read(FRAMES['in the board’s skin'](...changed), '소풍'),
  ).toMatchObject({ title: changed[0] });
  await expect(read(notice(...changed), '소풍')).rejects.toMatchObject({
    reason: 'notUnderstood',
  });
});

test('an address that leads to another post does not give that post', async () => {
  const page = {
    url: `${ORIGIN}/s/M01/view/6`,
    bytes: Buffer.from(notice('알림장', '숙제')),
  };
  await expect(read(page, '알림장')).rejects.toThrow('another post');
});
