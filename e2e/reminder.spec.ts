import { expect, test } from './support/fixtures';
import {
  button,
  letAnHourPass,
  openNewestNotice,
  restartApp,
} from './support/steps';

test('in a browser a reminder outlasts a restart, comes once with the corrected words, and opens its notice', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild({ title: '체험비', body: '10,000원' });
  await openNewestNotice(page);
  await page.getByRole('checkbox', { name: 'To do' }).click();
  await button(page, 'Remind me').click();
  await page.getByRole('radio', { name: 'This evening' }).click();
  await button(page, 'Set reminder').click();
  await restartApp(page);
  board.posts[0].body = '15,000원';
  await letAnHourPass({ page, server });
  await expect(button(page, /^민준 · 체험비/)).toContainText(/15,000원.*20:00/);

  const reminder = button(page, /^민준 · To do/);
  await page.clock.fastForward('04:50:00');
  await expect(reminder).toHaveCount(0);
  await page.clock.fastForward('10:00');
  await expect(reminder).toContainText('15,000원');
  await reminder.click();
  await expect(page.getByRole('article')).toHaveText('15,000원');
  await restartApp(page);
  await expect(button(page, /^민준 · 체험비/)).toBeVisible();
  await expect(reminder).toHaveCount(0);
});
