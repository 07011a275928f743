import { expect, test } from './support/fixtures';
import {
  button,
  childCard,
  fillClassStudent,
  noticeRows,
  openOn,
  pickSchool,
  visibleText,
  restartApp,
} from './support/steps';

const nameField = page =>
  page.getByRole('textbox', { name: 'Name or nickname' });
const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const boardSwitch = (page, name) => page.getByRole('switch', { name });
const kindsOf = ({ subscriptions }) =>
  subscriptions.map(({ kind }) => kind).sort();

test('a save whose answer is lost keeps the form, and saving again adds no second student', async ({
  page,
  app,
}) => {
  await fillClassStudent(page, '민준', '3학년 2반');
  await page.route(
    '**/students',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(childCard(page, '민준')).toBeVisible();
  expect(await app.students()).toHaveLength(1);
});

test('search drops a stale reply, and says when no school is found or its classes cannot be read', async ({
  page,
  app,
  server,
}) => {
  await button(page, 'Add student').click();
  await button(page, /^School:/).click();
  const field = page.getByRole('textbox', { name: 'School name' });
  const held = new Promise(resolve =>
    page.route('**/schools?*', resolve, { times: 1 }),
  );
  await field.fill('가람');
  const slow = await held;
  await field.fill('없는학교');
  await expect(page.getByText('No school found.')).toBeVisible();
  const [reply] = await Promise.all([
    page.waitForResponse(slow.request().url()),
    slow.continue(),
  ]);
  expect(await reply.text()).toContain('가람초등학교');
  // A later exchange and two frames give the reply every chance to be drawn.
  await page.evaluate(async () => {
    await fetch('/');
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  const shown = await page.getByRole('dialog').innerText();
  expect(shown).toContain('No school found.');
  expect(shown).not.toContain('가람초등학교');

  server.province.schools.special.fault = 'login';
  await button(page, 'Close').click();
  await pickSchool(page, 'Special', 'ㅎㅇ', '한울학교');
  await expect(page.getByRole('dialog')).toContainText('only after a login');
  await expect(visibleText(page, 'no class pages')).toHaveCount(0);
  expect(await app.students()).toEqual([]);
});

test('errors come into view and go with their cause, a stray tap loses nothing, and home letters start on', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await fillClassStudent(page, '\u3164', '3학년 2반');
  await expect(boardSwitch(page, 'Home letter')).toBeChecked();
  await expect(boardSwitch(page, 'Home letter')).toBeInViewport();
  await boardSwitch(page, 'Weekly plan').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter 1 to 20 characters.')).toBeInViewport();
  await nameField(page).fill('민준');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await chip(page, 'Middle').click();
  await expect(page.getByRole('alert')).toHaveText('Pick a school.');
  await chip(page, 'Elementary').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(childCard(page, '민준')).toContainText(
    '가람초등학교 · 3학년 2반',
  );
  expect((await app.students()).map(kindsOf)).toEqual([
    ['classNotice', 'homeLetter', 'weeklyPlan'],
  ]);
});

test('a school without class pages is saved with its boards, lists only the child’s weekly plan, and moves on in March', async ({
  page,
  app,
  server,
}) => {
  await button(page, 'Add student').click();
  await nameField(page).fill('민준');
  await pickSchool(page, 'Elementary', '솔내', '솔내초등학교');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('status')).toHaveText(
    /This school has no class pages that we can read$/,
  );
  await boardSwitch(page, 'Home letter').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Switch on at least one board.',
  );
  await boardSwitch(page, 'Weekly plan').click();
  await chip(page, '2학년').click();
  await button(page, 'Save').click();
  await childCard(page, '민준').click();
  await expect(noticeRows(page)).toHaveText([/^2학년/]);
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect((await noticeRows(page).boundingBox()).y).toBeLessThan(150);
  expect(await app.students()).toMatchObject([{ classId: null, grade: 2 }]);

  await openOn('2027-03-02', { page, server });
  await button(page, 'Change the grade').click();
  await expect(chip(page, '3학년')).toBeChecked();
  await button(page, 'Save').click();
  await expect(childCard(page, '민준')).toBeVisible();
  await expect(button(page, 'Change the grade')).toHaveCount(0);
  expect(await app.students()).toMatchObject([{ grade: 3, schoolYear: 2027 }]);
});

test('a wait in our own line is named as that, and a save under way offers no way out', async ({
  page,
  app,
}) => {
  const line = /\/schools\/.*\/(classes|boards)/;
  await page.route(line, route =>
    route.fulfill({
      status: 429,
      headers: { 'retry-after': '1' },
      json: { code: 'queued', message: 'In line.' },
    }),
  );
  await button(page, 'Add student').click();
  await nameField(page).fill('민준');
  await pickSchool(page, 'Kindergarten', '도담', '도담유치원');
  await expect(page.getByRole('dialog')).toContainText('you are in line');
  await expect(
    visibleText(page, /Could not|No connection|Last updated/),
  ).toHaveCount(0);
  await page.route('**/classes', route => route.continue());
  await chip(page, '꽃잎반').click();

  // The boards are still in line, and the save waits for them.
  const held = new Promise(resolve =>
    page.route('**/students', route =>
      route.request().method() === 'POST' ? resolve(route) : route.fallback(),
    ),
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('contentinfo')).toContainText('you are in line');
  await page.unroute(line);
  const save = await held;
  await expect(button(page, 'Back')).toBeDisabled();
  await expect(chip(page, 'Middle')).toBeDisabled();
  await expect(nameField(page)).not.toBeEditable();
  await save.continue();
  await expect(childCard(page, '민준')).toBeVisible();
  expect((await app.students()).map(kindsOf)).toEqual([
    ['classNotice', 'homeLetter'],
  ]);
});

test('a child from before gets no board unasked, only an offer that can be taken or dismissed for good', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  await app.addStudent(
    '서연',
    server.province.schools.nttElementary,
    '5학년 1반',
  );
  await button(page, 'Pick boards for 서연').click();
  await expect(boardSwitch(page, 'Home letter')).not.toBeChecked();
  await boardSwitch(page, 'Weekly plan').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Pick boards/)).toHaveText([/민준/]);
  await button(page, 'Close: Get home letters too').click();
  await childCard(page, '서연').click();
  await page.getByRole('tab', { name: 'Weekly plan' }).click();
  await expect(noticeRows(page)).toHaveText([/^5학년/]);
  await restartApp(page);
  await expect(childCard(page, '민준')).toBeVisible();
  await expect(button(page, /^Pick boards/)).toHaveCount(0);
  expect((await app.students()).map(kindsOf)).toEqual([
    ['classNotice'],
    ['classNotice', 'weeklyPlan'],
  ]);
});
