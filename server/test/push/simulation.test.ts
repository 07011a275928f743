import { DAY, MINUTE } from '@notice-board/contract';
import { remove } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SyncRoutine } from '../../../app/src/sync/push/syncRoutine';
import { serverForTest } from '../support/scene';

const STEPS = 10_000;
const CLASSES = ['1학년 1반', '2학년 1반', '3학년 1반', '4학년 1반'];

const spellHour = hour => `${String(hour).padStart(2, '0')}:00`;

/** A phone that runs the app's own routine, beside an account of what it is owed. It waits on a stream or on a plain sync. */
class SimulatedPhone {
  students = new Map();
  quiet = { enabled: true, start: 22, end: 7 };
  owed = [];
  shown = [];
  stored = new Set();
  loss;

  constructor(api, streams) {
    Object.assign(this, { api, streams });
    this.startApp();
  }

  startApp() {
    this.routine = new SyncRoutine({
      isNews: push => !this.stored.has(push.id),
      recordShown: async ids => ids.forEach(id => this.stored.add(id)),
      show: async pushes => this.shown.push(...pushes.map(push => push.body)),
      sync: async (request, _signal, onPushes) => {
        if (this.loss === 'acknowledgement' && request.ack.length > 0) {
          throw new Error('lost');
        }
        const pushes = [];
        if (request.wait > 0 && this.streams) {
          for await (const items of this.api.stream(request)) {
            pushes.push(...items);
            if (this.loss !== 'answer') {
              onPushes([...pushes]);
            }
          }
        } else {
          const { body } = await this.api.call('POST', '/push/sync', request);
          pushes.push(...body.items);
        }
        this.reachedServer = true;
        return this.loss === 'answer'
          ? Promise.reject(new Error('lost'))
          : pushes;
      },
    });
  }

  follows(className, { unmuted = false } = {}) {
    return [...this.students.values()].some(
      student => student.className === className && !(unmuted && student.muted),
    );
  }

  isQuiet(now) {
    const { enabled, start, end } = this.quiet;
    const hour = (new Date(now).getUTCHours() + 9) % 24;
    return enabled && (hour - start + 24) % 24 < (end - start + 24) % 24;
  }

  async syncAndCheck(now, loss?, wait = 0) {
    const before = this.shown.length;
    Object.assign(this, { loss, reachedServer: false });
    await this.routine
      .run(wait, new AbortController().signal)
      .catch(error => expect(error.message).toBe('lost'));
    let due = [];
    if (this.reachedServer && !this.isQuiet(now)) {
      this.owed = this.owed.filter(
        post =>
          this.follows(post.className, { unmuted: true }) &&
          now - post.at < 7 * DAY,
      );
      due = loss === 'answer' ? [] : this.owed.splice(0);
    }
    expect(this.shown.slice(before).sort()).toEqual(
      due.map(post => post.title).sort(),
    );
  }
}

test(
  `over ${STEPS} random steps every due push shows exactly once, and no other`,
  { timeout: 900_000 },
  async () => {
    const server = await serverForTest({
      environment: { DEVICE_REQUESTS_PER_MINUTE: '1000000' },
    });
    const school = server.province.schools.elementary;
    const phones = [];
    while (phones.length < 3) {
      phones.push(
        new SimulatedPhone(await server.newPhone(), phones.length > 0),
      );
    }
    // The boards that have been read since they gained their first follower.
    const primed = new Set();
    const unpolled = [];
    let serial = 0;

    const afterLeaving = phone => {
      phone.owed = phone.owed.filter(post => phone.follows(post.className));
      CLASSES.filter(
        name => !phones.some(other => other.follows(name)),
      ).forEach(name => primed.delete(name));
    };
    const afterPoll = className => {
      const found = remove(unpolled, post => post.className === className);
      for (const post of primed.has(className) ? found : []) {
        phones
          .filter(phone => phone.follows(className, { unmuted: true }))
          .forEach(phone =>
            phone.owed.push({ ...post, at: server.clock.now() }),
          );
      }
      if (phones.some(phone => phone.follows(className))) {
        primed.add(className);
      }
    };
    const actions = {
      post: ({ className }) =>
        unpolled.push({
          className,
          title: school.board(className).post({ title: `글 ${++serial}` })
            .title,
        }),
      async poll() {
        await server.poll();
        CLASSES.forEach(afterPoll);
      },
      async save({ phone, id, className }) {
        const { body } = await phone.api.call('POST', '/students', {
          id,
          label: id,
          schoolId: school.id,
          classId: await phone.api.classId(school.id, className),
        });
        const before = phone.students.get(id);
        phone.students.set(id, {
          className,
          subscriptionId: body.subscriptions[0].id,
          muted: before?.muted,
        });
        afterLeaving(phone);
        if (!primed.has(className)) {
          await phone.api.call(
            'GET',
            `/boards/${body.subscriptions[0].boardId}/notices?limit=1`,
          );
          afterPoll(className);
        }
      },
      async remove({ phone, id }) {
        await phone.api.call('DELETE', `/students/${id}`);
        phone.students.delete(id);
        afterLeaving(phone);
      },
      async mute({ phone, id }) {
        const student = phone.students.get(id) ?? {};
        if (student.muted) {
          afterPoll(student.className);
        }
        student.muted = !student.muted;
        await phone.api.call(
          'PATCH',
          `/subscriptions/${student.subscriptionId}`,
          { pushEnabled: !student.muted },
        );
      },
      quiet({ phone, quiet }) {
        phone.quiet = quiet;
        return phone.api.call('PUT', '/devices/me/quiet-hours', {
          ...quiet,
          start: spellHour(quiet.start),
          end: spellHour(quiet.end),
          timeZone: 'Asia/Seoul',
        });
      },
      sync: ({ phone, loss, wait }) =>
        phone.syncAndCheck(server.clock.now(), loss, wait),
      wait: () => server.clock.advance(97 * MINUTE),
      restartApp: ({ phone }) => phone.startApp(),
      restartServer: () => server.restart(),
    };
    const weights = {
      post: 50,
      poll: 25,
      sync: 80,
      save: 12,
      remove: 4,
      mute: 5,
      quiet: 6,
      wait: 10,
      restartApp: 7,
      restartServer: 1,
    };
    const hour = fc.integer({ min: 0, max: 23 });
    const step = fc.record({
      action: fc.constantFrom(
        ...Object.entries(weights).flatMap(([name, weight]) =>
          Array(weight).fill(name),
        ),
      ),
      phone: fc.constantFrom(...phones),
      id: fc.constantFrom('a', 'b', 'c'),
      className: fc.constantFrom(...CLASSES),
      loss: fc.constantFrom(undefined, undefined, 'answer', 'acknowledgement'),
      // A held request is answered from what the server remembers.
      wait: fc.constantFrom(0, 0.001),
      quiet: fc.record({ enabled: fc.boolean(), start: hour, end: hour }),
    });

    for (const { action, ...choices } of fc.sample(step, {
      seed: 7,
      numRuns: STEPS,
      unbiased: true,
    })) {
      await actions[action](choices);
    }
    for (const phone of phones) {
      await actions.quiet({ phone, quiet: { ...phone.quiet, enabled: false } });
      await actions.sync({ phone });
      expect(new Set(phone.shown).size).toBe(phone.shown.length);
      expect(phone.shown.length).toBeGreaterThan(500);
    }
    expect(
      await server.context.db.selectFrom('pushes').selectAll().execute(),
    ).toEqual([]);
  },
);
