import { expect, test } from './support/fixtures';
import {
  button,
  childCard,
  letAnHourPass,
  noticeRows,
  visibleText,
  restartApp,
} from './support/steps';
import { addThreeChildren, TO_BRING } from './support/threeChildren';

/** Runs in the page: whether the words are drawn on screen, and not cut off by a limit of lines. */
function isLegible(element, words) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (!walker.nextNode().data.includes(words)) {}
  const text = walker.currentNode;
  const range = document.createRange();
  range.setStart(text, text.data.indexOf(words));
  range.setEnd(text, text.data.indexOf(words) + words.length);
  const room = text.parentElement.getBoundingClientRect().bottom;
  return (
    range.getBoundingClientRect().bottom <= Math.min(room + 1, innerHeight)
  );
}

test('three children fit one screen, and one tap shows what each must bring and all 16 unread notices', async ({
  page,
  app,
  server,
}) => {
  await addThreeChildren({ page, app, server });
  await expect(
    button(page, /^서연, today’s lunch: Same as 민준’s/),
  ).toBeVisible();
  await expect(childCard(page, '민준')).toContainText(
    '5월 13일 수요일1. 수학익힘',
  );
  await expect(button(page, /^하준, today’s lunch/)).toBeInViewport({
    ratio: 1,
  });

  await button(page, /16 notices to read/).click();
  for (const [label, words] of Object.entries(TO_BRING)) {
    const row = noticeRows(page).filter({ hasText: words });
    await expect(row).toContainText(label);
    await expect.poll(() => row.evaluate(isLegible, words)).toBe(true);
  }
  const skimmed = new Set();
  await expect(async () => {
    const names = await noticeRows(page).evaluateAll(rows =>
      rows.map(row => row.ariaLabel),
    );
    names.forEach(name => skimmed.add(name));
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 400);
    expect(skimmed.size).toBe(16);
  }).toPass({ intervals: [50] });
  // Each names its children and goes on past its author, with the teacher's words.
  expect(
    [...skimmed].filter(
      name => !/^Unread, .*(민준|서연|하준), .*김\*\*, (?!Has att)/s.test(name),
    ),
  ).toEqual([]);
  expect([...skimmed].filter(name => name.includes('민준, 서연'))).toHaveLength(
    3,
  );

  await page.mouse.wheel(0, -5000);
  await page.getByRole('tab', { name: '하준' }).click();
  await expect(noticeRows(page)).toHaveCount(5);
  await button(page, 'Mark all read').click();
  await button(page, 'Back').click();
  await expect(button(page, /11 notices to read/)).toBeVisible();
});

test('a muted title stays listed, and does not alert, count or head the card; an old pinned post is one tap away', async ({
  page,
  app,
  server,
}) => {
  const { middle } = server.province.schools;
  const board = middle.board('공지사항');
  board.posts = [];
  board.post({
    title: '학교 폭력 신고 전화',
    date: '2025-03-04',
    pinned: true,
  });
  for (let number = 1; number <= 25; number++) {
    board.post({ title: `지난 소식 ${number}`, date: '2026-04-01' });
  }
  board.post({ title: '기간제 교원 채용 공고' });
  await app.addStudent('서연', middle);
  await expect(childCard(page, '서연')).toContainText(/4 unread.*채용 공고/);

  await childCard(page, '서연').click();
  await button(page, 'Muted words').click();
  await page.getByRole('checkbox', { name: '채용' }).click();
  await page.getByRole('textbox', { name: 'Another word' }).fill('견적');
  await button(page, 'Add').click();
  await button(page, 'Close').click();
  await expect(button(page, /^기간제 교원 채용 공고.*Muted/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Pinned 1' }).click();
  await expect(noticeRows(page)).toHaveText([/학교 폭력 신고 전화/]);
  await button(page, 'Back').click();
  await expect(childCard(page, '서연')).toContainText(/3 unread.*상담 주간/);

  await expect
    .poll(async () => JSON.stringify(await app.students()))
    .toContain('견적');
  board.post({ title: '우유 납품 견적 공고' });
  board.post({ title: '먼저 올린 공지' });
  middle.board('가정통신문').post({ title: '나중에 올린 통신문' });
  await server.poll();
  await expect(childCard(page, '서연')).toContainText(
    /5 unread.*나중에 올린 통신문/,
  );
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expect(visibleText(page, '견적')).toHaveCount(0);
});

test('a kept notice heads Home, shows its correction and withdrawal, and can be ticked off and put back', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild({
    title: '체험비 안내',
    body: '체험비는 10,000원입니다.',
  });
  const [post] = board.posts;
  await childCard(page, '민준').click();
  await button(page, /체험비 안내/).click();
  await page.getByLabel('To do', { exact: true }).click();
  await restartApp(page);
  await button(page, 'Settings').click();
  await button(page, 'Clear cache').click();
  await restartApp(page);
  const kept = button(page, /^민준 · 체험비 안내/);
  await expect(kept).toContainText('10,000원');

  post.body = '체험비는 15,000원입니다.';
  board.posts[1].body = '8시 40분까지 와 주세요.';
  await letAnHourPass({ page, server });
  await expect(kept).toContainText(/Edited.*15,000원/);
  await expect(childCard(page, '민준')).toContainText(
    /4 unread1 edited.*Edited.*15,000원/,
  );
  board.remove(post);
  await letAnHourPass({ page, server });
  await expect(kept).toHaveText('민준 · 체험비 안내Withdrawn');
  await expect(childCard(page, '민준')).not.toContainText('체험비');

  await page.getByRole('checkbox', { name: 'Done: 체험비 안내' }).click();
  await expect(kept).toHaveCount(0);
  await button(page, /Ticked off/)
    .first()
    .click();
  await expect(kept).toBeVisible();
});

test('an unavailable board offers the school’s site and a call, and Home recovers by itself', async ({
  page,
  app,
  server,
}) => {
  const { elementary } = server.province.schools;
  const board = elementary.board('3학년 2반');
  board.fault = 'error';
  await app.addChild();
  await expect(visibleText(page, 'Class notice · Unavailable')).toBeVisible();
  await expect(visibleText(page, /caught up|Nothing posted/)).toHaveCount(0);
  await button(page, 'School website').click();
  await button(page, 'Call').click();
  await expect
    .poll(app.openedLinks)
    .toEqual([elementary.homepageUrl, 'tel:0639991001']);

  board.fault = undefined;
  await server.poll();
  await page.clock.fastForward('00:21');
  await expect(childCard(page, '민준')).toContainText('현장체험학습');
  await expect(visibleText(page, 'Unavailable')).toHaveCount(0);
});
