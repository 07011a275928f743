import {
  DEMO_FILES,
  drawQrCode,
  qrCodeOf,
  writeHwpx,
  writePdf,
} from '@notice-board/stand-in';
import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import {
  button,
  childCard,
  cutNetwork,
  openNewestNotice,
  restartApp,
  restoreNetwork,
  visibleText,
} from './support/steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const link = (page, name) => page.getByRole('link', { name });

/** The keys of the phone's store of letters and pictures. */
const shelved = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('letters');
        // It is the app's to create.
        opening.onupgradeneeded = () => opening.transaction.abort();
        opening.onerror = () => resolve([]);
        opening.onsuccess = ({ target: { result } }) => {
          result
            .transaction('entries')
            .objectStore('entries')
            .getAllKeys().onsuccess = ({ target }) => resolve(target.result);
        };
      }),
  );

test('a letter is the body, shows once as HWP and PDF, and the other files fold or say why not', async ({
  page,
  app,
}) => {
  const { counsellingHwp, counsellingPdf } = DEMO_FILES;
  const scan = {
    title: '',
    body: [
      {
        picture: drawQrCode(
          await qrCodeOf('https://videos.example/@school.kr'),
        ),
        side: 480,
      },
    ],
  };
  await app.addChild({
    title: '상담 주간',
    body: '',
    files: [
      {
        name: '명단.pdf',
        bytes: await writePdf(
          { title: '명단', body: [] },
          { userPassword: 'x' },
        ),
      },
      counsellingPdf,
      counsellingHwp,
      { name: '포스터.pdf', bytes: await writePdf(scan) },
    ],
  });
  await openNewestNotice(page);
  await expect(
    page.getByText('The content is in the attachment'),
  ).toBeVisible();
  await expect(page.getByText('locked with a password')).toBeVisible();
  await expect(
    button(page, `Hide content: ${counsellingHwp.name}`),
  ).toBeVisible();
  await expect(button(page, /^(Show|Hide) content/)).toHaveText([
    /Hide/,
    /Show/,
  ]);
  await expect(page.getByText('Reading the attachment')).toHaveCount(0);
  await expect(
    page.getByRole('article').getByRole('table').first(),
  ).toBeVisible();
  await expect(page.getByText('This notice has no text.')).toHaveCount(0);

  await link(page, 'Open QR code · forms.example').click();
  await link(page, counsellingPdf.name).click();
  await button(page, 'Send SMS').click();
  await expect
    .poll(app.openedLinks)
    .toEqual([
      'https://forms.example/counselling',
      expect.stringMatching(/^http:\/\/127/),
      expect.stringMatching(/^sms:/),
    ]);
  const shared = decodeURIComponent(app.openedLinks()[2]);
  expect(shared.split('학부모 상담 주간 안내')).toHaveLength(2);

  await button(page, 'Show content: 포스터.pdf').click();
  await expect(button(page, 'Enlarge: Page 1')).toHaveCount(1);
  await expect(link(page, 'Open QR code · videos.example')).toBeVisible();
  await button(page, 'Show the pages (1)').click();
  await expect(button(page, 'Enlarge: Page 1').locator('img')).toHaveCount(2);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(
    page
      .getByRole('heading', { name: '상담 주간', exact: true })
      .locator('../..'),
  ).toHaveCSS('background-color', 'rgb(49, 46, 129)');
  await expectSoundScreen(page, 'letters');
});

test('a pushed notice opens offline with its letter and picture, until the cache is cleared', async ({
  page,
  app,
  server,
}) => {
  const board = await app.addChild();
  await app.untilCached('현장체험학습');
  board.post({
    title: '휴업 안내',
    body: '<p style="line-height:normal;font-size:0;width:1518px;color:#000">내일은 <b>쉽니다</b></p><img src="/files/map.png" alt="약도">',
    files: [
      {
        name: '돌봄.hwpx',
        bytes: await writeHwpx({
          title: '돌봄',
          body: ['도시락을 보내 주세요.'],
        }),
      },
    ],
  });
  await server.poll();
  const banner = button(page.getByRole('alert'), /휴업 안내/);
  await expect(banner).toContainText('내일은 쉽니다');
  const [
    {
      subscriptions: [{ newestNotice }],
    },
  ] = await app.students();
  await expect
    .poll(
      async () =>
        (await shelved(page)).filter(key => key.includes(newestNotice.id))
          .length,
    )
    .toBeGreaterThanOrEqual(2);

  await cutNetwork(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await banner.click();
  await expect(page.getByRole('article').getByText('쉽니다')).toHaveCSS(
    'font-weight',
    '700',
  );
  await restartApp(page);
  await openNewestNotice(page);
  await expect(visibleText(page, '도시락을 보내 주세요.')).toBeVisible();
  await expect(button(page, 'Enlarge: 약도').locator('img')).toHaveCount(1);
  await expectSoundScreen(page, 'pushed-offline');

  await restartApp(page);
  await button(page, 'Settings').click();
  await button(page, 'Clear cache').click();
  await expect.poll(() => shelved(page)).toEqual([]);

  await restoreNetwork(page);
  await restartApp(page);
  await expect.poll(() => shelved(page)).not.toEqual([]);
  await button(page, 'Settings').click();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Add a student to see notices')).toBeVisible();
  expect(await shelved(page)).toEqual([]);
});

test('a letter that fails is no outage, and fills in by itself', async ({
  page,
  app,
}) => {
  await page.route('**/attachments/**', route =>
    route.fulfill({ status: 500 }),
  );
  await app.addChild({ title: '축제', body: '', files: [DEMO_FILES.poster] });
  await childCard(page, '민준').click();
  await button(page, /축제/).click();
  await expect(page.getByText('Could not load the attachment')).toBeVisible();
  await expect(page.getByText('Last updated')).toHaveCount(0);

  await page.route('**/attachments/**', route =>
    route.fulfill({ json: { status: 'pending' } }),
  );
  await expect(page.getByText('Reading the attachment')).toBeVisible();
  await page.unrouteAll();
  await expect(button(page, /^Enlarge/).locator('img')).toHaveCount(1);
  await expect(link(page, /^Open QR code/)).toBeVisible();
});
