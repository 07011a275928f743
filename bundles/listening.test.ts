import { MINUTE, SECOND } from '@notice-board/contract';
import { describe, expect, test } from 'vitest';
import { pasted, picture } from '../server/test/attachments/support';
import { parentWith } from './scene';

async function serviceWithScreenOff() {
  const scene = await parentWith('android');
  await expect.poll(() => scene.phone.scheduler.alarm).toBeDefined();
  scene.phone.leave();
  await scene.phone.listens();
  return scene;
}

test('with timers frozen, one request brings alerts in quick succession', async () => {
  const { phone, post, expectAlerts } = await serviceWithScreenOff();
  const titles = [];
  let held;
  for (const title of ['하나', '둘', '셋']) {
    titles.push(title);
    await post(title);
    await expectAlerts(...titles);
    held ??= phone.network.heldRequests[0].id;
  }
  expect(phone.network.heldRequests).toMatchObject([{ id: held }]);
});

describe('with timers frozen, Android listens again', () => {
  test('when the network returns, and after a request that died unnoticed in Doze', async () => {
    const { phone, post, expectAlerts } = await serviceWithScreenOff();
    await post('하나');
    await expectAlerts('하나');

    phone.network.setConnected(false);
    await post('둘');
    phone.network.setConnected(true);
    await expectAlerts('하나', '둘');

    await phone.listens();
    phone.network.loseHeldRequests();
    await post('셋');
    await phone.scheduler.ringAlarm();
    await post('넷');
    await expectAlerts('하나', '둘', '셋', '넷');
  });

  test('after a server error, by alarms that back off', async () => {
    const { phone, post, expectAlerts } = await serviceWithScreenOff();
    const retryDelay = async () => {
      await expect
        .poll(() => phone.scheduler.alarm?.delay)
        .toBeLessThan(2 * MINUTE);
      return phone.scheduler.alarm.delay;
    };
    phone.network.failure = 502;
    phone.network.dropRequests();
    expect(await retryDelay()).toBeLessThan(10 * SECOND);
    for (let ring = 0; ring < 6; ring++) {
      await phone.scheduler.ringAlarm();
      await retryDelay();
    }
    expect(await retryDelay()).toBeGreaterThanOrEqual(20 * SECOND);

    await post('하나');
    phone.network.failure = undefined;
    await phone.scheduler.ringAlarm();
    await post('둘');
    await expectAlerts('하나', '둘');
  });

  test('after a kill and a reboot, if it may start its service unseen', async () => {
    const { phone, post, expectAlerts } = await serviceWithScreenOff();
    phone.isBatteryOptimised = false;
    const titles = [];
    for (const mishap of ['kill', 'reboot']) {
      phone[mishap]();
      // The second alarm is set while the first one's run is under way.
      for (let ring = 0; ring < 2; ring++) {
        await phone.scheduler.ringAlarm();
        await phone.listens();
      }
      titles.push(mishap);
      await post(mishap);
      await expectAlerts(...titles);
      await phone.listens();
    }

    phone.kill();
    phone.isBatteryOptimised = true;
    await post('optimised');
    await phone.scheduler.ringAlarm();
    await expectAlerts(...titles, 'optimised');
    expect(phone.notifications.service).toBeUndefined();
    expect(phone.scheduler.alarm).toBeUndefined();
  });

  test('and a picture that waits in the server’s line holds up no wake-up', async () => {
    const { phone, post, expectAlerts } = await serviceWithScreenOff();
    Object.assign(phone.network, { failure: 429, failing: /^\/pictures/ });
    await post('사진', pasted(await picture('red')));
    await phone.scheduler.grantFetch();
    await expectAlerts('사진');
  });
});

describe('Settings says what runs, and offers one step', () => {
  test('on Android', async () => {
    const { phone } = await parentWith('android');
    const { notifications } = phone;
    await phone.tap('Settings');
    await phone.sees(/service is running[^]*With the app closed: not yet/);
    await phone.tap('Open battery settings');
    phone.isBatteryOptimised = false;
    await phone.open();
    await expect.poll(() => phone.app.screen.text).not.toContain('Exempt');

    phone.leave();
    notifications.stopService();
    notifications.refusesService = true;
    await phone.open();
    await phone.sees(/service is not running[^]*did not start/);
    notifications.refusesService = false;
    await phone.tap('Start it again');
    await phone.sees('service is running');

    await phone.tap('Alert at once with the app closed');
    await phone.sees('service is not running');
    expect([notifications.service, phone.scheduler.alarm]).toEqual([
      undefined,
      undefined,
    ]);

    phone.leave();
    notifications.isAllowed = false;
    await phone.open();
    await phone.sees(/No alerts arrive[^]*Allow notifications/);
  });

  test('on iOS', async () => {
    const { phone } = await parentWith('ios');
    await phone.tap('Settings');
    await phone.sees(/when iOS chooses[^]*from the server: 15:0\d/);
    phone.leave();
    phone.scheduler.isRefreshAllowed = false;
    await phone.open();
    await phone.sees(/No alerts arrive[^]*Turn on Background App Refresh/);
  });
});
