import { range } from 'es-toolkit';
import { expect, test } from './support/fixtures';
import { childCard, noticeRows } from './support/steps';

/** Runs in the page: how often it changes within half a second. */
function countChanges() {
  let count = 0;
  const observer = new MutationObserver(() => count++);
  observer.observe(document.body, { attributes: true, subtree: true });
  return new Promise(resolve =>
    setTimeout(() => {
      observer.disconnect();
      resolve(count);
    }, 500),
  );
}

test('a list with more pages to come draws nothing while it is left alone', async ({
  page,
  app,
}) => {
  await app.addChild(...range(80).map(number => ({ title: `글 ${number}` })));
  await childCard(page, '민준').click();
  await expect(noticeRows(page).first()).toBeVisible();
  await expect.poll(() => page.evaluate(countChanges)).toBe(0);
  await expect(page.getByRole('progressbar')).toHaveCount(1);
});
