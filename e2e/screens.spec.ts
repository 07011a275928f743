import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import {
  button,
  childCard,
  cutNetwork,
  noticeRows,
  restartApp,
} from './support/steps';

const LABELS = {
  ko: {
    back: '뒤로',
    cancel: '취소',
    addStudent: '학생 추가',
    save: '저장',
    school: '학교',
    kakao: '카카오톡으로 보내기',
    meals: '급식',
    settings: '설정',
    erase: '내 데이터 삭제',
    close: '닫기',
    mutedWords: '알림 끌 낱말',
    headline: /안 읽은 소식/,
    keep: '챙길 일',
  },
  en: {
    back: 'Back',
    cancel: 'Cancel',
    addStudent: 'Add student',
    save: 'Save',
    school: 'School',
    kakao: 'Send via KakaoTalk',
    meals: 'Meals',
    settings: 'Settings',
    erase: 'Delete my data',
    close: 'Close',
    mutedWords: 'Muted words',
    headline: /notices to read/,
    keep: 'To do',
  },
};
const SMALL = { width: 320, height: 640 };
const SET_UPS = {
  light: { locale: 'ko', colorScheme: 'light', deviceScaleFactor: 2 },
  dark: { locale: 'ko', colorScheme: 'dark', deviceScaleFactor: 2 },
  small: { locale: 'en', viewport: SMALL },
  'large-text': { locale: 'en', viewport: SMALL },
};

for (const [setUp, options] of Object.entries(SET_UPS)) {
  test.describe(setUp, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen fits, has large targets, and passes axe', async ({
      page,
      app,
      server,
    }) => {
      const labels = LABELS[options.locale];
      const check = name => expectSoundScreen(page, `${name}-${setUp}`);
      const tap = name => button(page, name).click();
      const back = () => tap(labels.back);
      const { middle, special } = server.province.schools;
      if (setUp === 'large-text') {
        const session = await page.context().newCDPSession(page);
        await session.send('Page.setFontSizes', {
          fontSizes: { standard: 32 },
        });
        await restartApp(page);
      }
      await expect(button(page, labels.addStudent)).toBeVisible();
      await check('empty');

      await tap(labels.addStudent);
      await tap(labels.save);
      await check('form');
      await tap(new RegExp(`^${labels.school}:`));
      await page.getByRole('dialog').getByRole('textbox').fill('초등');
      await expect(button(page, /^누리초등학교/)).toBeVisible();
      await check('search');
      await tap(/^가람초등학교/);
      await page.getByRole('radio', { name: '3학년' }).click();
      await check('classes');
      await page.getByRole('radio', { name: '3학년 2반' }).click();
      await check('boards');

      await restartApp(page);
      const board = await app.addChild();
      middle.board('공지사항').posts[1].pinned = true;
      special.board('중학교 1학년 1반').fault = 'login';
      await app.addStudent('서연', middle);
      await app.addStudent(
        '이름이아주길어서한줄에다들어가지않는막내',
        special,
        '중학교 1학년 1반',
      );
      await expect(
        page.getByText(/김치|깍두기|돈가스|같아요|Same as/).nth(2),
      ).toBeVisible();
      await check('home');
      await tap(labels.headline);
      await check('timeline');
      await page.getByRole('textbox').fill('시간표');
      await expect(noticeRows(page).first()).toContainText('시간표');
      await check('found');
      await back();

      await childCard(page, '서연').click();
      await expect(noticeRows(page).first()).toBeVisible();
      await check('list');
      await tap(labels.mutedWords);
      await check('muted-words');
      await tap(labels.close);
      await noticeRows(page).first().click();
      await check('timetable');
      await tap(labels.kakao);
      await check('dialog');
      await tap(labels.cancel);
      await back();
      await back();

      await childCard(page, '민준').click();
      await noticeRows(page).first().click();
      await check('notice');
      await page.getByLabel(labels.keep, { exact: true }).click();
      await back();
      await tap(labels.meals);
      await check('meals');
      await back();
      await back();
      await tap(labels.settings);
      await check('settings');
      await button(page, labels.erase).scrollIntoViewIfNeeded();
      await check('settings-end');
      await back();

      board.post({ title: '내일은 실내화 가져가는 날' });
      await server.poll();
      await expect(button(page.getByRole('alert'), /실내화/)).toBeVisible();
      await check('alert');
      await cutNetwork(page);
      await restartApp(page);
      await expect(button(page, labels.addStudent)).toBeDisabled();
      await check('offline');
    });
  });
}
