import { addDays } from '@notice-board/contract';
import { writeHwpx } from '@notice-board/stand-in';
import { expect, test } from './support/fixtures';
import {
  button,
  childCard,
  cutNetwork,
  noticeRows,
  visibleText,
} from './support/steps';
import { addThreeChildren } from './support/threeChildren';

test('one query finds a word in a two-month-old letter, and says how far back it looked', async ({
  page,
  app,
  server,
}) => {
  const letters = server.province.schools.elementary.board('가정통신문');
  letters.posts = [];
  const bytes = await writeHwpx({
    title: '봄 행사 안내',
    body: [
      '1. 장소: 가람 바닷가',
      '2. 갯벌 탐사 때 신을 장화를 준비해 주세요.',
    ],
  });
  letters.post({
    title: '봄 행사 안내',
    body: '',
    date: '2026-03-12',
    files: [{ name: '안내장.hwpx', bytes }],
  });
  for (let day = 1; day <= 45; day++) {
    letters.post({ title: `안내 ${day}`, date: addDays('2026-03-12', day) });
  }
  await addThreeChildren({ page, app, server });

  await button(page, /notices to read/).click();
  await page.getByRole('textbox').fill('갯벌탐사');
  await expect(noticeRows(page)).toHaveText(
    [/^봄 행사 안내민준서연.*갯벌 탐사 때 신을 장화/],
    { timeout: 60_000 },
  );
  await expect(
    visibleText(page, /^Searched notices and files since .*Feb 12/),
  ).toBeVisible();
});

test('a child’s search covers all boards, keeps its words when the board changes, and offline says what it covers', async ({
  page,
  app,
  server,
}) => {
  const { middle } = server.province.schools;
  middle.board('공지사항').post({
    title: '버스 배정',
    body: '현장 체험 학습 버스는 &lt;2호차&gt;입니다.',
  });
  middle
    .board('가정통신문')
    .post({ title: '참가 동의', files: ['현장체험학습 동의서.txt'] });
  await app.addStudent('서연', middle);
  await childCard(page, '서연').click();
  await page.getByRole('textbox').fill('현장체험학습');
  await expect(noticeRows(page)).toHaveCount(2);
  await expect(button(page, /참가 동의/)).toContainText(
    '현장체험학습 동의서.txt',
  );
  await page.getByRole('tab', { name: 'School notice' }).click();
  await expect(noticeRows(page)).toHaveText([/버스 배정/]);
  await expect(page.getByRole('textbox')).toHaveValue('현장체험학습');

  await cutNetwork(page);
  await page.getByRole('tab', { name: 'All' }).click();
  await page.getByRole('textbox').fill('<2호차>');
  await expect(
    visibleText(page, /covers only .* saved on this phone/),
  ).toBeVisible();
  await expect(noticeRows(page)).toHaveText([/버스 배정/]);
});
