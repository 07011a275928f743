import { addDays, MINUTE, seoulDate } from '@notice-board/contract';
import { DEMO_FILES, writeHwpx } from '@notice-board/stand-in';
import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import {
  button,
  childCard,
  openNewestNotice,
  visibleText,
} from './support/steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const bodyWith = fee =>
  `<p>장소: 수목원<br>참가비 ${fee}</p><img src="/files/map.png" alt="약도">`;
const letterWith = async line => ({
  name: '일정.hwpx',
  bytes: await writeHwpx({ title: '일정', body: [line] }),
});

test('opening an old notice shows its correction against what was read, and its withdrawal follows', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild({
    title: '소풍 안내',
    date: addDays(seoulDate(server.clock.now()), -4),
    body: bodyWith('10,000원'),
    files: [await letterWith('9:30 출발')],
  });
  const [post] = board.posts;
  const changes = page.getByRole('region', { name: 'Edited' });
  const reopen = async () => {
    await button(page, 'Back').click();
    server.clock.advance(11 * MINUTE);
    await button(page, /소풍 안내/).click();
  };
  await childCard(page, '민준').click();
  await button(page, /소풍 안내/).click();
  await expect(visibleText(page, '9:30 출발')).toBeVisible();
  await expect(button(page, 'Enlarge: 약도').locator('img')).toHaveCount(1);
  await expect(changes).toHaveCount(0);

  post.body = bodyWith('15,000원');
  await reopen();
  await expect(changes.getByText('10,000원')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(changes).toHaveText(
    /after you read it참가비 10,000원 15,000원$/,
  );
  await expect(page.getByRole('article').first()).not.toContainText('10,000원');
  await expectSoundScreen(page, 'correction');

  post.files = [await letterWith('8:40 출발')];
  server.province.pictures.set('/files/map.png', DEMO_FILES.poster.bytes);
  await reopen();
  await expect(changes).toContainText('A picture changed');
  await expect(changes).toContainText('File replaced: 일정.hwpx');
  await expect(changes).not.toContainText('10,000원');
  await expect(visibleText(page, '8:40 출발')).toBeVisible();

  await reopen();
  await expect(button(page, 'Show what changed')).toBeVisible();

  board.remove(post);
  await expect(async () => {
    await server.poll();
    await server.runJob('recheck');
    await page.clock.fastForward(MINUTE);
    await expect(page.getByText('withdrew')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect(button(page, 'Send SMS')).toBeDisabled();
});

test('a body that could not be read fills in on the open screen', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild({
    title: '늦은 글',
    body: '우산',
    fault: 'maintenance',
  });
  await openNewestNotice(page);
  await expect(page.getByText('could not be read yet')).toBeVisible();
  board.posts[0].fault = undefined;
  // The opening's own read may still be failing, and then the next try is later.
  await expect(async () => {
    await server.poll();
    await server.runJob('recheck');
    await expect(page.getByRole('article')).toHaveText('우산', {
      timeout: 3000,
    });
  }).toPass({ timeout: 60_000 });
  await expect(page.getByText(/could not be read yet|Edited/)).toHaveCount(0);
});

test('a notice whose page fails at the school is called a saved copy, until it is read again', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild({
    title: '소풍 안내',
    body: '<p>10,000원</p>',
  });
  const warning = visibleText(page, 'This is a saved copy');
  board.posts[0].fault = 'error';
  await openNewestNotice(page);
  await expect(warning).toBeVisible();
  board.posts[0].fault = undefined;
  await button(page, 'Back').click();
  server.clock.advance(11 * MINUTE);
  board.posts[0].body = '<p>15,000원</p>';
  await button(page, /소풍 안내/).click();
  await expect(page.getByRole('article')).toHaveText('15,000원');
  await expect(warning).toHaveCount(0);
});
