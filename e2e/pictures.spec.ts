import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import { button, openNewestNotice } from './support/steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const INSETS = { top: 47, bottom: 34 };
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#fa0' } })
    .png()
    .toBuffer();

test('a tall picture is whole in the viewer, scrolls under quick swipes, zooms, and lets an alert through', async ({
  page,
  app,
  server,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  /** Each step is the places of the fingers. */
  async function touch(...steps) {
    for (const [index, fingers] of [...steps, []].entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type:
          index === 0
            ? 'touchStart'
            : fingers.length > 0
              ? 'touchMove'
              : 'touchEnd',
        touchPoints: fingers.map(([x, y], id) => ({ id, x, y })),
      });
    }
  }
  const swipeUp = () => touch(...[750, 700, 500, 200].map(y => [[195, y]]));

  server.province.pictures.set('/files/tall.png', await plain(1000, 5000));
  const board = await app.addChild({
    title: '사진',
    body: '<img src="/files/tall.png" alt="협동화" width="1518">',
  });
  await server.runJob('attachments');
  await openNewestNotice(page);
  await expect
    .poll(() => page.locator('article img').count())
    .toBeGreaterThan(1);
  await expectSoundScreen(page, 'strips');
  await button(page, 'Enlarge: 협동화').click();
  const box = () =>
    page.getByRole('dialog').getByRole('img', { name: '협동화' }).boundingBox();
  const start = await box();
  expect(start.y).toBeGreaterThanOrEqual(INSETS.top + 44);
  expect(start.height / start.width).toBeCloseTo(5, 1);
  await expectSoundScreen(page, 'picture');

  await swipeUp();
  await swipeUp();
  await expect.poll(async () => (await box()).y).toBeLessThan(-500);
  expect((await box()).width).toBe(390);
  await swipeUp();
  await expect
    .poll(async () => (await box()).y + start.height)
    .toBeCloseTo(844 - INSETS.bottom, 0);

  await touch(
    ...[20, 40, 60, 90, 130].map(spread => [
      [195 - spread, 420],
      [195 + spread, 420],
    ]),
  );
  await expect.poll(async () => (await box()).width).toBeGreaterThan(600);

  board.post({ title: '휴업 안내' });
  await server.poll();
  await button(page.getByRole('alert'), /휴업 안내/).click();
  await expect(page.getByRole('heading', { name: '휴업 안내' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: '사진' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an icon stays in its sentence, lists count as written, and numbered lines hang', async ({
  page,
  app,
  server,
}) => {
  server.province.pictures.set('/files/pin.png', await plain(16, 16));
  const words =
    '수학 익힘책을 끝까지 풀고 틀린 문제는 공책에 다시 한 번 풀어 옵니다';
  await app.addChild({
    title: '숙제',
    body: `<p>내일 <img src="/files/pin.png" width="16" height="16"> 꼭</p><ol type="a"><li>풀</li><li value="5">가위</li></ol><p>1. ${words}</p>`,
  });
  await openNewestNotice(page);
  const article = page.getByRole('article');
  await expect(article.locator('img')).toHaveCount(1);
  expect(
    (await article.getByText('내일 꼭').boundingBox()).height,
  ).toBeLessThan(30);
  await expect(article.getByRole('listitem')).toHaveText(['a.풀', 'e.가위']);
  const [number, line] = await Promise.all(
    ['1.', words].map(text => article.getByText(text).boundingBox()),
  );
  expect(line.height).toBeGreaterThan(40);
  expect(line.x).toBeCloseTo(number.x + number.width);
});
