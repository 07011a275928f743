import { expect, test } from './support/fixtures';
import {
  button,
  childCard,
  cutNetwork,
  letAnHourPass,
  noticeRows,
  restartApp,
} from './support/steps';

const numbered = count =>
  Array.from({ length: count }, (_, index) => ({ title: `소식 ${index + 1}` }));

async function scrollTo(page, row) {
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 500);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('the list scrolls past what the server had stored, and keeps its place when a notice arrives', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild(...numbered(70));
  await childCard(page, '민준').click();
  const row = button(page, /소식 15,/);
  await scrollTo(page, row);
  board.post({ title: '새 소식' });
  await server.poll();
  await app.untilCached('"title":"새 소식"');
  await row.click();
  await button(page, 'Back').click();
  await expect(row).toBeInViewport();
  await expect(row).not.toHaveAccessibleName(/Unread/);
  expect(await noticeRows(page).count()).toBeLessThan(60);
});

test('the unread filter, the way to the next unread, and mark all read', async ({
  page,
  app,
}) => {
  await app.addChild();
  await childCard(page, '민준').click();
  await page.getByRole('checkbox', { name: 'Unread only' }).click();
  await expect(noticeRows(page)).toHaveCount(3);
  await button(page, /현장체험학습/).click();
  await button(page, 'Next unread (2)').click();
  await expect(
    page.getByRole('heading', { name: '우리 반 협동화를 완성했어요' }),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(noticeRows(page)).toHaveCount(1);
  await button(page, 'Mark all read').click();
  await expect(page.getByText('No unread notices')).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('caught up')).toBeVisible();
});

test('search finds a word inside a longer one, and offline looks through the cache', async ({
  page,
  app,
}) => {
  await app.addChild();
  await childCard(page, '민준').click();
  await page.getByRole('textbox').fill('준비물');
  await expect(noticeRows(page)).toHaveCount(3);
  await cutNetwork(page);
  await page.getByRole('textbox').fill('<7급>');
  await expect(noticeRows(page)).toHaveText([/받아쓰기와 수학 숙제/]);
});

test('edited, withdrawn and unreadable notices say so, and a withdrawn body leaves the cache', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild(
    { title: '잠긴 글', fault: 'login' },
    { title: '고칠 글' },
    { title: '지울 글', body: '지워질 명단' },
  );
  await app.untilCached('지워질 명단');
  board.posts[1].body = '고친 본문';
  board.remove(board.posts[0]);
  await letAnHourPass({ page, server });
  await expect.poll(app.cachedText).not.toContain('지워질 명단');

  await childCard(page, '민준').click();
  for (const [row, note] of [
    [/지울 글.*Withdrawn/, 'withdrew'],
    [/고칠 글.*Edited/, 'was edited'],
    [/잠긴 글/, 'could not be read yet'],
  ]) {
    await button(page, row).click();
    await expect(page.getByText(note)).toBeVisible();
    await page.getByRole('link', { name: 'Open original' }).click();
    await button(page, 'Back').click();
  }
  expect(app.openedLinks().at(-1)).toMatch(
    new RegExp(`/${board.posts[1].id}$`),
  );
});

test('Home loads in one request, a list asks only for pinned posts, and reading one notice redraws one row', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  await app.untilCached('현장체험학습');
  await app.untilCached('mealType');
  const calls = [];
  page.on(
    'request',
    request =>
      request.resourceType() === 'xhr' &&
      request.method() === 'GET' &&
      calls.push(request.url()),
  );
  // The first starts still fetch the letters and pictures that the server is converting.
  await expect(async () => {
    await page.goto('about:blank');
    calls.length = 0;
    await page.goto(server.url);
    await childCard(page, '민준').click();
    await expect(noticeRows(page)).toHaveCount(5);
    await expect
      .poll(() => calls, { timeout: 2000 })
      .toEqual([
        expect.stringMatching(/\/students$/),
        expect.stringMatching(/pinned=true$/),
      ]);
  }).toPass({ timeout: 60_000 });

  // React hangs each element's latest props on it, and makes new ones when it draws the element again.
  const countRedrawn = () =>
    page.getByTestId('notice-row').evaluateAll(rows => {
      const redrawn = rows.filter(({ parentElement: slot }) => {
        const before = slot.seenProps;
        slot.seenProps =
          slot[Object.keys(slot).find(key => key.startsWith('__reactProps'))];
        return slot.seenProps !== before;
      });
      return redrawn.length;
    });
  expect(await countRedrawn()).toBe(5);
  await noticeRows(page).first().click();
  await button(page, 'Back').click();
  await expect(noticeRows(page).first()).not.toHaveAccessibleName(/^Unread/);
  expect(await countRedrawn()).toBe(1);
});
