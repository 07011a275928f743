import { readFileSync } from 'node:fs';
import { typedBody } from '@notice-board/stand-in';
import {
  hasSharedData,
  realBodies,
  sharedDataPath,
} from '../server/test/support/sharedData';
import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/inspect';
import {
  button,
  childCard,
  noticeRows,
  openNewestNotice,
} from './support/steps';

test.skip(!hasSharedData, 'The real notices are not beside the checkout.');
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs in a page: the visible letters, and for each cell with text, those above it and those to its left. */
function describeBody(root) {
  const letters = element =>
    element.innerText
      .normalize('NFC')
      .replace(/Swipe to see the whole table|[^\p{L}\p{Nd}]/gu, '');
  const tableOf = cell => cell.closest('table, [role=table]');
  const cells = [...root.querySelectorAll('td, th, [role=cell]')]
    .filter(letters)
    .map(cell => ({
      table: tableOf(cell),
      box: cell.getBoundingClientRect(),
      clipped: cell.scrollHeight > cell.offsetHeight + 1,
    }));
  const overlaps = (a, b, start, end) =>
    Math.min(a[end], b[end]) - Math.max(a[start], b[start]) > 0.5;
  const linedUp = (cell, start, end) =>
    cells.flatMap((other, index) =>
      other.table === cell.table && overlaps(cell.box, other.box, start, end)
        ? index
        : [],
    );
  return {
    letters: letters(root),
    clipped: cells.filter(cell => cell.clipped).length,
    columns: cells.map(cell => linedUp(cell, 'left', 'right').join()),
    rows: cells.map(cell => linedUp(cell, 'top', 'bottom').join()),
  };
}

for (const { file, body } of realBodies()) {
  test(`${file} keeps its words and its cells’ places, as Chromium lays out the original`, async ({
    page,
    app,
    context,
  }) => {
    const original = await context.newPage();
    await original.setContent(body);
    // The app draws a list's numbers as text.
    await original
      .locator('ol > li')
      .evaluateAll(items =>
        items.forEach(item =>
          item.prepend(
            item.value ||
              item.parentNode.start +
                [...item.parentNode.children].indexOf(item),
          ),
        ),
      );
    const { letters, columns, rows } = await original
      .locator('body')
      .evaluate(describeBody);
    await original.close();

    await app.addChild({ title: file, body });
    await openNewestNotice(page);
    const article = page.getByRole('article');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect
      .poll(() => article.evaluate(describeBody))
      .toEqual({ letters, columns, rows, clipped: 0 });

    await page.setViewportSize({
      width: 390,
      height: Math.ceil((await article.boundingBox()).height) + 360,
    });
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expectSoundScreen(page, `body-${file.slice(0, 2)}-${colorScheme}`);
    }
  });
}

/** Runs in a page: the text, with a hanging number on the line of its words. */
function linesOf(element) {
  const { display, flexDirection } = getComputedStyle(element);
  return display === 'flex'
    ? [...element.children]
        .map(linesOf)
        .join(flexDirection === 'row' ? '' : '\n')
    : element.innerText.replace(/\u00a0$/, ' ');
}

test('five real class notices reach the screen with their lines and brackets', async ({
  page,
  app,
}) => {
  const texts = readFileSync(
    sharedDataPath('pages/class-notice-texts.jsonl'),
    'utf8',
  )
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).text);
  expect(texts).toHaveLength(5);
  await app.addChild(
    ...texts
      .toReversed()
      .map(text => ({ title: '알림장', body: typedBody(text) })),
  );
  await childCard(page, '민준').click();
  for (const [index, text] of texts.entries()) {
    await noticeRows(page).nth(index).click();
    await expect
      .poll(() => page.getByRole('article').evaluate(linesOf))
      .toBe(text);
    await button(page, 'Back').click();
  }
});
