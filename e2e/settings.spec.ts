import { expect, test } from './support/fixtures';
import { button, childCard, visibleText } from './support/steps';

test('quiet hours that get a 429 are marked and retried, and a slow Delete my data claims only what is done', async ({
  page,
  app,
}) => {
  await app.addChild();
  await expect(childCard(page, '민준')).toBeVisible();
  await button(page, 'Settings').click();
  await page.route('**/quiet-hours', route =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited', message: 'Slow down.' },
    }),
  );
  await page.getByLabel('End').fill('06:30');
  await expect(visibleText(page, 'Not applied yet')).toBeVisible();
  await page.unroute('**/quiet-hours');
  await page.clock.fastForward(5000);
  await expect(visibleText(page, 'Not applied yet')).toHaveCount(0);
  const { body } = await app.phone.call('GET', '/students');
  expect(body.device.quietHours.end).toBe('06:30');

  const held = new Promise(resolve =>
    page.route('**/devices/me', resolve, { times: 1 }),
  );
  await button(page, 'Delete my data').click();
  await button(page, 'Delete').click();
  const deletion = await held;
  expect(await button(page, 'Cancel').count()).toBe(0);
  await page.clock.fastForward(3000);
  await expect(visibleText(page, 'Add a student to see notices')).toBeVisible();
  await expect(visibleText(page, 'Deleted from this phone')).toHaveCount(1);
  await expect(page.getByText('Your data was deleted')).toHaveCount(0);
  await deletion.abort();
  await page.reload();
  await expect
    .poll(async () => (await app.phone.call('GET', '/students')).status)
    .toBe(401);
});

test('Meals opens with today in view, and says when the week was read', async ({
  page,
  app,
  server,
}) => {
  server.clock.set('2026-05-15T08:10:00+09:00');
  await page.clock.setSystemTime(server.clock.now());
  await app.addStudent('서연', server.province.schools.high);
  await expect(childCard(page, '서연')).toBeVisible();
  await button(page, 'Meals').click();
  await expect(
    page.getByRole('heading', { name: 'Fri, May 15' }),
  ).toBeInViewport();
  await expect(page.getByText('as of 08:10')).toBeInViewport();
  await button(page, 'Next week').click();
  await expect(
    page.getByRole('heading', { name: 'Sun, May 17' }),
  ).toBeInViewport();
});

test('a second tab follows a change, and does not undo it', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  await expect(childCard(page, '민준')).toBeVisible();
  const other = await page.context().newPage();
  await other.goto(server.url);
  await button(other, 'Settings').click();
  await other.getByRole('switch', { name: 'Push for 민준' }).click();
  const isOff = [{ subscriptions: [{ pushEnabled: false }] }];
  await expect.poll(app.students).toMatchObject(isOff);
  await Promise.all([
    page.waitForResponse('**/students'),
    button(page, 'Refresh').click(),
  ]);
  await button(page, 'Settings').click();
  await expect(
    page.getByRole('switch', { name: 'Push for 민준' }),
  ).not.toBeChecked();
  expect(await app.students()).toMatchObject(isOff);
});
