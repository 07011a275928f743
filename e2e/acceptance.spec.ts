import { typedBody } from '@notice-board/stand-in';
import { untilHeld } from '../server/test/support/heldRequests';
import { expect, test } from './support/fixtures';
import {
  button,
  childCard,
  cutNetwork,
  fillClassStudent,
  noticeRows,
  openNewestNotice,
  pickSchool,
  visibleText,
} from './support/steps';

test('1. A fresh install shows the empty state and the Add button', async ({
  page,
  app,
}) => {
  await expect(page.getByText('Add a student to see notices')).toBeVisible();
  await expect(button(page, 'Add student')).toBeEnabled();
  expect(await app.students()).toEqual([]);
});

test('2. Adding a student in grade 3, class 2 shows the card, and the list loads posts', async ({
  page,
  app,
}) => {
  await fillClassStudent(page, '민준', '3학년 2반');
  await button(page, 'Save').click();
  await expect(childCard(page, '민준')).toContainText(
    '가람초등학교 · 3학년 2반',
  );
  await expect(childCard(page, '민준')).toContainText('6 unread');
  await expect(childCard(page, '민준')).toContainText('학부모 상담 주간 안내');
  await childCard(page, '민준').click();
  await page.getByRole('tab', { name: 'Class notice' }).click();
  await expect(noticeRows(page).first()).toContainText(
    '현장체험학습 준비물과 일정',
  );
  await expect(noticeRows(page)).toHaveCount(5);
  expect(await app.students()).toMatchObject([{ grade: 3, classNo: 2 }]);
});

test('3. An eleventh class board is blocked with the limit message', async ({
  page,
  app,
  server,
}) => {
  const { elementary } = server.province.schools;
  for (const { label } of elementary.classes.slice(-10)) {
    await app.phone.addStudent(`아이 ${label}`, elementary.id, label);
  }
  await fillClassStudent(page, '막내', '1학년 1반');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Up to 10 class notice boards.',
  );
  await expect(page.getByRole('textbox')).toHaveValue('막내');
  expect(await app.students()).toHaveLength(10);
});

test('4. Moving to another middle school updates both boards to its ids', async ({
  page,
  app,
  server,
}) => {
  const { middle, otherMiddle } = server.province.schools;
  otherMiddle.board('가정통신문').post({ title: '전학을 환영합니다' });
  await app.addStudent('서연', middle);
  await button(page, 'Edit 서연').click();
  await pickSchool(page, 'Middle', '누리중', otherMiddle.name);
  await button(page, 'Save').click();
  await childCard(page, '서연').click();
  await page.getByRole('tab', { name: 'Home letter' }).click();
  await expect(noticeRows(page).first()).toContainText('전학을 환영합니다');
  const [{ subscriptions }] = await app.students();
  expect(subscriptions.map(board => board.boardId)).toEqual([
    expect.stringMatching(`^${otherMiddle.id}-schoolNotice-`),
    expect.stringMatching(`^${otherMiddle.id}-homeLetter-`),
  ]);
});

test('5. A teacher’s post is pushed within one poll, and a tap opens it', async ({
  page,
  app,
  server,
  context,
}) => {
  await app.addChild();
  const teacher = await context.newPage();
  await teacher.goto(server.province.teacherUrl);
  const title = `<긴급> ${'가'.repeat(70)}`;
  await teacher.getByLabel('Title').fill(title);
  await teacher.getByLabel('Body').fill('우산 챙기기');
  await button(teacher, /^Post/).click();
  await expect(teacher.getByRole('status')).toBeVisible();
  await teacher.close();

  await server.poll();
  await button(
    page,
    `민준 · Class notice ${title.slice(0, 60)} 우산 챙기기`,
  ).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('article')).toHaveText('우산 챙기기');
  await button(page, 'Back').click();
  await expect(childCard(page, '민준')).toContainText('3 unread');
});

test('6. A post at 23:00 is pushed at 07:00', async ({ page, app, server }) => {
  const board = await app.addChild();
  server.clock.set('2026-05-13T23:00:00+09:00');
  board.post({ title: '밤에 올린 글' });
  await server.poll();
  server.clock.set('2026-05-14T06:59:59+09:00');
  await server.runJob('release-quiet-pushes');
  await untilHeld(server.context);
  expect(await app.phone.takePushes()).toEqual([]);
  await expect(page.getByRole('alert')).toHaveCount(0);
  server.clock.set('2026-05-14T07:00:00+09:00');
  await expect(page.getByRole('alert')).toContainText('밤에 올린 글');
});

test('7. Call school opens the dialer with the school’s number', async ({
  page,
  app,
}) => {
  await app.addChild();
  await openNewestNotice(page);
  expect(await app.openedLinks()).toEqual([]);
  await button(page, 'Call school').click();
  await expect.poll(app.openedLinks).toEqual(['tel:0639991001']);
});

test('8. Send SMS fills the composer with the school, title and body', async ({
  page,
  app,
}) => {
  await app.addChild({
    title: '준비물 1+1 & 숙제',
    body: typedBody('받아쓰기 <9회>\n줄자'),
  });
  await openNewestNotice(page);
  await button(page, 'Send SMS').click();
  await expect
    .poll(app.openedLinks)
    .toEqual([
      `sms:?body=${encodeURIComponent('[가람초등학교] 준비물 1+1 & 숙제\n\n받아쓰기 <9회>\n줄자')}`,
    ]);
});

test('9. Without KakaoTalk, a message says so and offers SMS', async ({
  page,
  app,
}) => {
  await app.addChild();
  await openNewestNotice(page);
  await button(page, 'Send via KakaoTalk').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('KakaoTalk not installed');
  await button(dialog, 'Send SMS').click();
  await expect.poll(app.openedLinks).toEqual([expect.stringMatching(/^sms:/)]);
});

test('10. Offline, cached notices show with “Last updated”, and Add is disabled', async ({
  page,
  app,
}) => {
  await app.addChild({
    title: '열어 보지 않은 글',
    body: '<p>미리 받아 둔 본문</p>',
  });
  await app.untilCached('미리 받아 둔 본문');
  await cutNetwork(page);
  await page.reload();
  await expect(visibleText(page, /^Last updated 15:0\d$/)).toBeVisible();
  await expect(button(page, 'Add student')).toBeDisabled();
  await openNewestNotice(page);
  await expect(page.getByRole('article')).toHaveText('미리 받아 둔 본문');
  await expect(visibleText(page, /^Last updated/)).toBeVisible();
});

test('11. A day with no meal reads “No meal posted.”', async ({
  page,
  app,
  server,
}) => {
  server.province.schools.elementary.mealsOn = date =>
    date === '2026-05-12'
      ? { 중식: { lines: ['미역국 (5.6)'], kcal: 557.2 } }
      : {};
  await app.addChild();
  await button(page, 'Meals').click();
  await expect(page.getByRole('group', { name: 'Wed, May 13' })).toContainText(
    'No meal posted.',
  );
  await expect(page.getByRole('group', { name: 'Tue, May 12' })).toContainText(
    /Lunch557.2 kcal미역국\s5·6/,
  );
});

test('12. Deleting a student removes the card, its subscriptions and its pushes', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild();
  await button(page, 'Edit 민준').click();
  await button(page, 'Delete student').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Add a student to see notices')).toBeVisible();
  board.post({ title: '삭제 뒤의 글' });
  await server.poll();
  expect(
    await server.context.db.selectFrom('subscriptions').selectAll().execute(),
  ).toEqual([]);
  expect(await app.phone.takePushes()).toEqual([]);
  await expect.poll(app.cachedText).toBe('');
});
