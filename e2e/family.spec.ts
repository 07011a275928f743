import { expect, test } from './support/fixtures';
import {
  button,
  childCard,
  cutNetwork,
  openNewestNotice,
  restoreNetwork,
  visibleText,
  restartApp,
} from './support/steps';

const quietEnd = async server =>
  (
    await server.context.db
      .selectFrom('devices')
      .select('quietEnd')
      .executeTakeFirst()
  )?.quietEnd;

test('a device that the server forgot restores its students, switches and quiet hours', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Push for 민준' }).click();
  await page.getByLabel('End').fill('06:30');
  await expect.poll(() => quietEnd(server)).toBe('06:30');
  await app.phone.call('DELETE', '/devices/me');
  await expect
    .poll(app.students)
    .toMatchObject([
      { label: '민준', subscriptions: [{ pushEnabled: false }] },
    ]);
  await expect.poll(() => quietEnd(server)).toBe('06:30');
});

test('quiet hours that were set offline are sent once back online', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  await cutNetwork(page);
  await button(page, 'Settings').click();
  await page.getByLabel('End').fill('08:15');
  await expect(
    page.getByText('It applies once you are back online.'),
  ).toBeVisible();
  await restoreNetwork(page);
  await restartApp(page);
  await expect.poll(() => quietEnd(server)).toBe('08:15');
});

test('Clear cache keeps students and read marks, and Delete my data keeps nothing', async ({
  page,
  app,
}) => {
  await app.addChild();
  await openNewestNotice(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(page.getByText('1/10 class boards')).toBeVisible();
  await app.untilCached('현장체험학습');
  await button(page, 'Clear cache').click();
  await expect.poll(app.cachedText).not.toContain('현장체험학습');
  await restartApp(page);
  await expect(childCard(page, '민준')).toContainText('2 unread');

  await button(page, 'Settings').click();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete').click();
  await expect(visibleText(page, 'Add a student to see notices')).toBeVisible();
  expect((await app.phone.call('GET', '/students')).status).toBe(401);
  await expect.poll(app.cachedText).toBe('');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`민준|${app.phone.id}`),
  );
});

test('today moves on at midnight, and a week that fails says so', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  await button(page, 'Meals').click();
  await expect(page.getByRole('group', { name: 'Wed, May 13' })).toContainText(
    'Today',
  );
  await page.clock.fastForward('09:01:00');
  await expect(page.getByRole('group', { name: 'Thu, May 14' })).toContainText(
    'Today',
  );
  server.province.schools.elementary.fault = 'error';
  // The weeks of May came with the month's page.
  await button(page, 'Next week').click({ clickCount: 3 });
  await expect(visibleText(page, 'Could not load meals')).toBeVisible();
  await expect(visibleText(page, 'No meal posted.')).toHaveCount(0);
});
