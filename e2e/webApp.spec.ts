import { startProvince } from '@notice-board/stand-in';
import { test as base, expect } from '@playwright/test';
import { pino } from 'pino';
import { importProvince } from '../server/src/cli/importProvince';
import { openDatabase } from '../server/src/db/open';
import { createTestDatabase } from '../server/test/support/database';
import { startServe } from '../server/test/support/process';
import {
  button,
  childCard,
  fillClassStudent,
  visibleText,
} from './support/steps';

const test = base.extend({
  /** The address of a real `serve` process. */
  baseURL: async ({}, use) => {
    const database = await createTestDatabase();
    const province = await startProvince({ clock: Date });
    const connection = await openDatabase(
      database.url,
      pino({ level: 'silent' }),
    );
    await importProvince(connection, province).finally(connection.close);
    const serve = await startServe({ DATABASE_URL: database.url });
    await use(serve.url);
    await Promise.all([serve.stop('SIGKILL'), province.close()]);
    await database.drop();
  },
});

test('`serve` gives a browser the whole app under a strict policy, with Back and addresses that survive a reload', async ({
  page,
  request,
}) => {
  const violations = [];
  page.on('pageerror', error => violations.push(error));
  await page.exposeFunction('noteViolation', what => violations.push(what));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', event =>
      window.noteViolation(`${event.violatedDirective} ${event.blockedURI}`),
    ),
  );
  const home = (await page.goto('/')).headers();
  expect(home['content-security-policy']).toMatch(/^default-src 'none';/);
  expect(home['content-security-policy']).not.toMatch(/unsafe|\*|http/);
  expect(home['cache-control']).toBe('no-cache');

  await fillClassStudent(page, '민준', '3학년 2반');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/app/student');
  await button(page, 'Save').click();
  await expect(
    visibleText(page, /alerts come only while this page is open/),
  ).toBeVisible();
  await childCard(page, '민준').click();
  await page.getByRole('tab', { name: 'Class notice' }).click();
  await button(page, /협동화/).click();
  await expect(page).toHaveURL(/\/app\/notice\//);
  await page.reload();
  await button(page, /^Enlarge/).click();
  await button(page.getByRole('dialog'), 'Close').click();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home letter' })).toBeVisible();
  await button(page, 'Back').click();
  for (const name of ['Meals', 'Settings']) {
    await button(page, name).click();
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
    await page.goBack();
  }
  await page.goto('/app/no/such/screen');
  await expect(childCard(page, '민준')).toBeVisible();
  expect(violations).toEqual([]);

  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { icons } = JSON.parse(data);
  expect([errors, icons.length]).toEqual([[], 3]);
  for (const { src, type } of icons) {
    expect((await request.get(src)).headers()['content-type']).toContain(type);
  }
  const script = await page.locator('script').getAttribute('src');
  expect((await request.get(script)).headers()).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'gzip',
    vary: expect.stringMatching(/accept-encoding/i),
  });
  for (const [path, code] of [
    ['/no-such-call', 'not_found'],
    ['/timeline', 'unknown_device'],
  ]) {
    const answer = await request.get(path);
    expect(await answer.json()).toMatchObject({ code });
    expect(answer.headers()).not.toHaveProperty('content-security-policy');
  }
});
