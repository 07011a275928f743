import { HOUR } from '@notice-board/contract';
import { describe, expect, test } from 'vitest';
import stored from '../releases/0.1.0/phone.json';
import { picture } from '../server/test/attachments/support';
import {
  createReleasedDatabase,
  RELEASED,
  replayReleasedSites,
} from '../server/test/support/released';
import { serverForTest } from '../server/test/support/scene';
import { Phone } from './phone';
import { DEFAULT_DATABASE } from './phone/modules/asyncStorage';
import { parentWith } from './scene';

describe.each(['android', 'ios'])('%s', os => {
  test('a first start adds a child, alerts to a post, and shows a picture that the server has not measured', async () => {
    const { server, phone, post, expectAlerts } = await parentWith(os);
    server.province.pictures.set(
      '/files/a.png',
      await picture('red', 200, 100),
    );
    await post('내일 준비물', '색종이<img src="/files/a.png">');
    await expectAlerts('내일 준비물');
    await phone.tap('민준 · Class notice');
    await phone.sees(/색종이[^]*Call school/);
    // The phone must not learn the size from a later copy of the notice.
    Object.assign(phone.network, { failure: 429, failing: /^\/(?!pictures)/ });
    await server.runJob('attachments');
    await expect
      .poll(() =>
        phone.app.screen.views
          .filter(view => view.name === 'RCTImageView')
          .map(({ props }) => [props.width, props.height, props.source[0].uri]),
      )
      .toEqual([[200, 100, expect.stringMatching(/^data:image\/jpeg/)]]);
  });

  test('0.1.0’s storage opens offline, and then syncs as the same device with no alert', async () => {
    await replayReleasedSites();
    const database = await createReleasedDatabase();
    const server = await serverForTest({ database, now: RELEASED.stoppedAt });
    const devices = () =>
      server.context.db.selectFrom('devices').select('key').execute();
    const before = await devices();
    server.clock.advance(HOUR);
    const phone = new Phone(os, server);
    phone.notifications.isAllowed = true;
    for (const [name, values] of [
      [DEFAULT_DATABASE, stored.durable],
      ['cache', stored.cache],
    ]) {
      Object.entries(values).forEach(pair => phone.database(name).set(...pair));
    }
    phone.network.setConnected(false);
    await phone.open();
    await phone.sees(/Last updated[^]*민준[^]*서연[^]*하늘[^]*도윤/);

    phone.kill();
    phone.network.setConnected(true);
    await phone.open();
    await phone.tap('Settings');
    await phone.sees(/도윤[^]*23:00[^]*Last heard from the server: 16:5/);
    await phone.listens();
    expect(await devices()).toEqual(before);
    expect(phone.notifications.alerts).toEqual([]);
    expect([...phone.database(DEFAULT_DATABASE).keys()].join()).not.toContain(
      'v1/',
    );
  });

  test('a launch for a background fetch alerts once without a timer, and a tap from cold opens the notice offline', async () => {
    const { phone, post } = await parentWith(os);
    phone.reboot();
    await post('현장 체험 학습', '참가비 12,000원');
    phone.network.failure = 502;
    await phone.scheduler.grantFetch();
    expect(phone.notifications.alerts).toEqual([]);

    phone.network.failure = undefined;
    for (let launch = 0; launch < 2; launch++) {
      phone.kill();
      await phone.scheduler.grantFetch();
      expect(phone.notifications.alerts).toEqual(['현장 체험 학습']);
      expect(phone.app.screen.text).toBe('');
    }

    phone.kill();
    phone.network.setConnected(false);
    await phone.notifications.tap('현장 체험 학습');
    await phone.sees('참가비 12,000원');
    await phone.tap('Back', 'Settings');
    await phone.sees(/With the app closed: 15:5\d/);
  });

  test('a kill at the moment of an alert does not repeat it, and a reboot that empties the tray then does not lose it', async () => {
    const { phone, post } = await parentWith(os);
    const { notifications, scheduler } = phone;
    phone.reboot();
    for (const mishap of ['kill', 'reboot']) {
      await post(mishap);
      notifications.atNextAlert = () => phone[mishap]();
      await scheduler.grantFetch();
      expect(phone.app).toBeUndefined();
      await scheduler.grantFetch();
      expect([...notifications.tray.values()]).toContainEqual(
        expect.objectContaining({
          notification: expect.objectContaining({
            body: expect.stringMatching(mishap),
          }),
        }),
      );
    }
    expect(notifications.alerts).toEqual(['kill', 'reboot', 'reboot']);
  });

  test('a reminder rings after a reboot with no app and no network, and opens its notice', async () => {
    const { server, phone, post } = await parentWith(os);
    await post('동의서', '금요일까지 제출');
    await phone.tap('민준 · Class notice');
    await phone.sees('금요일까지 제출');
    await phone.tap('To do', 'Remind me', 'Tomorrow morning', 'Set reminder');
    await expect.poll(() => phone.notifications.triggers.size).toBe(1);
    phone.reboot();
    phone.network.setConnected(false);

    const trayAt = time => {
      server.clock.set(`2026-05-14T${time}+09:00`);
      phone.notifications.showDueTriggers();
      return [...phone.notifications.tray.values()];
    };
    expect(trayAt('07:25')).toEqual([]);
    expect(trayAt('07:30')).toMatchObject([
      { notification: { title: '민준 · To do' } },
    ]);
    await phone.notifications.tap('동의서');
    await phone.sees(/금요일까지 제출[^]*Call school/);
  });
});
