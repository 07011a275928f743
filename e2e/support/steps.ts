export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** An alert and a kept notice also begin with the child's name, but then a dot. */
export const childCard = (page, label) =>
  button(page, new RegExp(`^${label} (?!·).*(학교|유치원)`));

export const noticeRows = page =>
  page.getByTestId('notice-row').filter({ visible: true });

/** Screens that lie under the current one are still in the page. */
export const visibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

export async function pickSchool(page, type, query, name) {
  await page.getByRole('radio', { name: type }).click();
  await button(page, /^School:/).click();
  await page.getByRole('textbox', { name: 'School name' }).fill(query);
  await button(page, new RegExp(`^${name} `)).click();
}

export async function fillClassStudent(page, label, className) {
  await button(page, 'Add student').click();
  await page.getByRole('textbox', { name: 'Name or nickname' }).fill(label);
  await pickSchool(page, 'Elementary', '가람초', '가람초등학교');
  await page
    .getByRole('radio', { name: className.split(' ')[0], exact: true })
    .click();
  await page.getByRole('radio', { name: className }).click();
}

export async function openNewestNotice(page, label = '민준') {
  await childCard(page, label).click();
  await noticeRows(page).first().click();
}

const API =
  /\/(devices|students|schools|boards|notices|subscriptions|push|timeline|attachments|pictures)\b/;

/** Like airplane mode, except that the app's own files still load. */
export const cutNetwork = page => page.route(API, route => route.abort());
export const restoreNetwork = page => page.unroute(API);

export async function openOn(date, { page, server }) {
  server.clock.set(`${date}T09:00:00+09:00`);
  await page.clock.setSystemTime(server.clock.now());
  await restartApp(page);
}

/** Long enough for the server to see any correction or withdrawal of today's posts. */
export async function letAnHourPass({ page, server }) {
  for (let round = 0; round < 7; round++) {
    await server.poll();
    await server.runJobs();
  }
  await button(page, 'Refresh').click();
}

/** Opens the app afresh on Home. A reload would stay on the present screen. */
export const restartApp = page => page.goto(new URL('/', page.url()).href);
