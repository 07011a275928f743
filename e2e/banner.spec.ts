import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import { button, openNewestNotice } from './support/steps';

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      locale: 'ko-KR',
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('a banner that stays makes room for itself above a notice’s title, and gives it back', async ({
      page,
      app,
      server,
    }) => {
      const board = await app.addChild({ title: '소풍 안내' });
      await openNewestNotice(page);
      const title = page.getByRole('heading', { name: '소풍 안내' });
      const topOfTitle = async () => (await title.boundingBox()).y;
      const usualTop = await topOfTitle();

      board.post({ title: '내일은 실내화 가져가는 날' });
      await server.poll();
      const banner = page.getByRole('alert');
      await expect(banner).toContainText('실내화');
      await expect(async () => {
        const { y, height } = await banner.boundingBox();
        expect(await topOfTitle()).toBeGreaterThan(y + height);
      }).toPass();
      await expectSoundScreen(page, `banner-${colorScheme}`);

      await button(banner, '닫기').click();
      await expect.poll(topOfTitle).toBe(usualTop);
    });
  });
}
