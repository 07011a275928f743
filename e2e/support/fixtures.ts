import { test as base, expect } from '@playwright/test';
import { phoneWithId, startTestServer } from '../../server/test/support/server';

export { expect };

export const test = base.extend({
  /** The real server and the stand-in province, with the app served beside the API. */
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const server = await startTestServer({
      webAppFolder: process.env.WEB_APP_FOLDER,
      timers: true,
    });
    await use(server);
    await server.close();
  },

  /** The app, open on Home, with the browser's date starting at the server's. */
  app: async ({ page, server }, use) => {
    const crashes = [];
    page.on('pageerror', error => crashes.push(error));
    await page.clock.setSystemTime(server.clock.now());
    await page.addInitScript(() => {
      window.openedLinks = [];
      window.open = url => void window.openedLinks.push(String(url));
    });
    const registration = page.waitForResponse(response =>
      response.url().endsWith('/devices'),
    );
    await page.goto(server.url);
    const phone = phoneWithId(
      () => server.url,
      (await registration).request().postDataJSON().id,
    );

    await use({
      /** Calls the API as this browser's device. */
      phone,
      /** Saves a student without the form, waits for its first posts, and opens the app again. */
      addStudent: async (label, school, className?) => {
        const { status, body: student } = await phone.addStudent(
          label,
          school.id,
          className,
        );
        expect(status).toBeLessThan(300);
        await expect
          .poll(async () => {
            await server.runJob('poll');
            const { body } = await phone.call('GET', '/students');
            return body.items.flatMap(item =>
              item.subscriptions.map(board => board.status),
            );
          })
          .not.toContain('pending');
        await page.reload();
        return student;
      },
      /** What the app asked the system to open: tel:, sms: and web addresses. */
      openedLinks: () => page.evaluate(() => window.openedLinks),
    });
    expect(crashes).toEqual([]);
  },
});
