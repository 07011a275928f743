import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import { button, noticeRows, openNewestNotice } from './support/steps';

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

test('five alerts are counted in a banner, and Next unread runs through them oldest first, double taps and all', async ({
  page,
  app,
  server,
}) => {
  const { elementary } = server.province.schools;
  const [first, second] = ['3학년 2반', '1학년 1반'].map(name =>
    Object.assign(elementary.board(name), { posts: [] }),
  );
  await app.addChild();
  await app.addStudent('서연', elementary, '1학년 1반');
  await page.goto('about:blank');
  second.post({ title: '소식 1' });
  [2, 3, 4, 5].forEach(number => first.post({ title: `소식 ${number}` }));
  await server.poll();
  await page.goto(server.url);

  await expect(page.getByRole('alert')).toHaveText([/See new notices \(5\)/]);
  await expect(page.getByRole('alert')).toContainText(
    '서연 · Class notice (1)',
  );
  await button(page, /See new notices/).click();
  await expect(page.getByText(/See new notices/)).toHaveCount(0);
  await expect(noticeRows(page)).toHaveCount(5);
  await noticeRows(page).first().click();

  const next = button(page, /^(Next unread|Last one)/);
  const places = new Set();
  for (const [number, child] of [
    [1, '서연'],
    [2, '민준'],
    [3, '민준'],
    [4, '민준'],
  ]) {
    await expect(next).toHaveAccessibleName(`Next unread (${5 - number})`);
    await next.dblclick({ delay: 30 });
    await expect(heading(page, `소식 ${number}`)).toBeVisible();
    await expect(heading(page, `${child} · Class notice`)).toBeVisible();
    places.add(
      await next.evaluate(
        element => element.parentElement.getBoundingClientRect().bottom,
      ),
    );
  }
  expect(places.size).toBe(1);
  await expect(next).toHaveAccessibleName('Last one · Close');

  await button(page, 'Mark unread').click();
  await expect(button(page, /Unread.*소식 \d|소식 \d.*Unread/)).toHaveText([
    /소식 4/,
  ]);
});

test('one tap keeps a notice, and its reminder must lie ahead', async ({
  page,
  app,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.addChild({ title: '신청서 내기' });
  await openNewestNotice(page);
  const keep = page.getByRole('checkbox', { name: 'To do' });
  await keep.click();
  await button(page, 'Remind me').click();
  await page.getByLabel('Day', { exact: true }).fill('2026-05-12');
  await button(page, 'Set reminder').click();
  await expect(page.getByText('That time has passed.')).toBeVisible();
  await expectSoundScreen(page, 'reminder');
  await page.getByLabel('Day', { exact: true }).fill('2026-05-20');
  await page.getByLabel('Time', { exact: true }).fill('08:05');
  await button(page, 'Set reminder').click();
  const reminder = button(page, 'Remind me: May 20 08:05');
  await expect(reminder).toBeVisible();

  await keep.click();
  await expect(reminder).toHaveCount(0);
  await button(page, /Removed from To do/).click();
  await expect(reminder).toBeVisible();
  await expect(keep).toBeChecked();
});
