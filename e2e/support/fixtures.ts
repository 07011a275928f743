import { test as base, expect } from '@playwright/test';
import { phoneWithId, startTestServer } from '../../server/test/support/server';
import { restartApp } from './steps';

export { expect };

/** Runs in the page: all that the cache's database holds, as one text. */
function readCache() {
  return new Promise(resolve => {
    indexedDB.open('cache').onsuccess = ({ target: { result: database } }) => {
      const [name] = database.objectStoreNames;
      database.transaction(name).objectStore(name).getAll().onsuccess = ({
        target,
      }) => resolve(target.result.join(''));
    };
  });
}

/** Collects what the app asks the system to open: tel: by navigating, all else in a new window. */
async function watchOpenedLinks(page) {
  const links = [];
  await page.exposeFunction('noteLink', url => links.push(url));
  await page.addInitScript(
    () => (window.open = url => void window.noteLink(url)),
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  session.on('Page.frameRequestedNavigation', ({ url }) => links.push(url));
  return () => links;
}

export const test = base.extend({
  /** The real server and the stand-in province, with the app served beside the API. */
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
    const openedLinks = await watchOpenedLinks(page);
    const started = page.waitForResponse('**/students');
    await page.goto(server.url);
    const phone = phoneWithId(
      () => server.url,
      (await started).request().headers()['x-device-id'],
    );
    const students = async () =>
      (await phone.call('GET', '/students')).body.items;
    const cachedText = () => page.evaluate(readCache);

    /** Saves a student without the form, waits for its first posts and their bodies, and opens the app again. */
    const addStudent = async (label, school, className?) => {
      expect((await phone.addStudent(label, school.id, className)).status).toBe(
        201,
      );
      await server.runJob('poll');
      await server.runJob('recheck');
      await restartApp(page);
    };
    /** Adds 민준 in 3학년 2반, after the drafts are posted there. Gives the class's board. */
    const addChild = async (...drafts) => {
      const { elementary } = server.province.schools;
      const board = elementary.board('3학년 2반');
      drafts.forEach(draft => board.post(draft));
      await addStudent('민준', elementary, '3학년 2반');
      return board;
    };

    await use({
      phone,
      students,
      addStudent,
      addChild,
      openedLinks,
      cachedText,
      untilCached: text => expect.poll(cachedText).toContain(text),
    });
    expect(crashes).toEqual([]);
  },
});
