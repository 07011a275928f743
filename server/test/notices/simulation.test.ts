import {
  addDays,
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  seoulDate,
} from '@notice-board/contract';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allNotices, serverForTest } from '../support/scene';

const [FIRST_SEED, LAST_SEED] = (process.env.SIMULATION_SEEDS ?? '4-6')
  .split('-')
  .map(Number);
const STEPS = 90;
const INTERVAL = 10 * MINUTE;
const LIST_FAULTS = ['error', 'blank', 'maintenance', 'login', 'gone'];
const PAGE_FAULTS = [
  'error',
  'gone',
  'deleted',
  'private',
  'toList',
  'datedMaintenance',
];
const NO_QUIET_HOURS = {
  enabled: false,
  start: '22:00',
  end: '07:00',
  timeZone: 'UTC',
};

/** A post keeps the first word of its title through every edit. */
const nameOf = title => title.split(' ')[0];

class World {
  /** By name: every post that there ever was. */
  facts = new Map();
  deleted = [];
  parents = [];
  /** The posts that a poll has seen, or that were there at a first read. */
  seen = new Set();

  constructor(server, seed) {
    const numbers = fc.sample(fc.nat(), {
      seed,
      numRuns: 20_000,
      unbiased: true,
    });
    this.below = limit => numbers.pop() % limit;
    this.server = server;
    this.school =
      server.province.schools[seed % 2 ? 'elementary' : 'nttElementary'];
    this.school.deletedPostFault = this.oneOf([
      undefined,
      'gone',
      'toList',
      'private',
    ]);
    this.board = this.school.board('3학년 2반');
    this.board.posts = [];
    for (let age = this.oneOf([0, 4, 30, 70]); age > 0; age--) {
      this.post(Math.floor(age / 2));
    }
  }

  oneOf(items) {
    return items[this.below(items.length)];
  }

  daysAgo(count) {
    return addDays(seoulDate(this.server.clock.now()), -count);
  }

  post(age = 0) {
    const title = `글${this.facts.size}`;
    this.facts.set(title, {});
    this.board.post({
      title,
      body: `${title} 본문`,
      date: this.daysAgo(age + (this.below(6) ? 0 : this.below(40))),
      pinned: this.below(25) === 0,
    });
  }

  withPost(change) {
    const post = this.oneOf(
      this.board.posts.slice(0, this.oneOf([3, 15, 1000])),
    );
    return post && change(post, this.facts.get(nameOf(post.title)));
  }

  withParent(act) {
    const parent = this.oneOf(this.parents);
    return parent && act(parent);
  }

  remove(post) {
    this.facts.get(nameOf(post.title)).wasDeleted = true;
    this.board.remove(post);
    this.deleted.push(post);
  }

  restore(posts) {
    this.deleted = this.deleted.filter(post => !posts.includes(post));
    this.board.posts = sortBy(
      [...this.board.posts, ...posts],
      [post => -post.id],
    );
  }

  mend() {
    this.school.fault = this.board.fault = undefined;
    [...this.board.posts, ...this.deleted].forEach(
      post => (post.fault = undefined),
    );
  }

  async storedNames() {
    const rows = await this.server.context.db
      .selectFrom('notices')
      .select('title')
      .execute();
    return new Set(rows.map(row => nameOf(row.title)));
  }

  /** The alerts that the design owes a parent for a poll that is made now. */
  async owedByPoll(lastPolledAt) {
    const { school, board } = this;
    const pages = school.fault
      ? 0
      : board.fault
        ? board.faultFromPage - 1
        : 100;
    const readable = new Set(
      range(1, pages + 1).flatMap(pageNo =>
        board.rowsOn(pageNo).map(row => row.post),
      ),
    );
    const stored = await this.storedNames();
    const namesSince = (date, known) =>
      [...readable]
        .filter(post => post.date >= date)
        .map(post => nameOf(post.title))
        .filter(name => !known.has(name));
    const news =
      lastPolledAt &&
      namesSince(addDays(seoulDate(lastPolledAt), -14), this.seen);
    return {
      // A late first read owes nothing for a post that an earlier one left unread, but it cannot always tell.
      isMoot: name => !lastPolledAt && this.seen.has(name) && !stored.has(name),
      met: lastPolledAt ? readable : board.posts,
      owedTo: ({ savedAt }) =>
        news ??
        (this.server.clock.now() - savedAt > 10 * SECOND
          ? namesSince(seoulDate(savedAt), stored)
          : []),
    };
  }

  /** Does something that may poll the board, and checks each parent's alerts. */
  async watchAlerts(act) {
    const { db, metrics } = this.server.context;
    const pollCount = async () =>
      JSON.stringify(
        (await metrics.getSingleMetric('polls_total').get()).values,
      );
    const lastPolledAt = async () =>
      (await db.selectFrom('boards').select('lastPolledAt').executeTakeFirst())
        ?.lastPolledAt;
    const before = await pollCount();
    const { met, owedTo, isMoot } = await this.owedByPoll(await lastPolledAt());
    await act();
    const hasPolled = before !== (await pollCount()) && (await lastPolledAt());
    for (const parent of this.parents) {
      const alerts = (await parent.phone.takePushes()).map(push =>
        nameOf(push.body),
      );
      const [got, owed] = [alerts, hasPolled ? owedTo(parent) : []].map(names =>
        names.filter(name => !isMoot(name)).sort(),
      );
      expect(got).toEqual(owed);
    }
    met.forEach(post => hasPolled && this.seen.add(nameOf(post.title)));
  }

  async pass(...spans) {
    for (const milliseconds of spans) {
      this.server.clock.advance(milliseconds);
      for (const jobs of this.oneOf([
        [['poll', 'sweep', 'recheck']],
        [['sweep', 'recheck'], ['poll']],
      ])) {
        await this.watchAlerts(async () => {
          for (const job of jobs) {
            await this.server.runJob(job);
          }
        });
      }
    }
  }

  list({ phone, boardId }, query) {
    return phone.call('GET', `/boards/${boardId}/notices?${query}`);
  }

  /** No notice is ever withdrawn or corrected without cause. */
  async checkNotices() {
    const rows = await this.server.context.db
      .selectFrom('notices')
      .select(['title', 'withdrawn', 'edited'])
      .execute();
    const factsOf = row => this.facts.get(nameOf(row.title));
    expect(
      rows.filter(row => row.withdrawn && !factsOf(row).wasDeleted),
    ).toEqual([]);
    expect(rows.filter(row => row.edited && !factsOf(row).wasEdited)).toEqual(
      [],
    );
    expect((await this.storedNames()).size).toBe(rows.length);
  }
}

const MOVES = {
  wait: [
    14,
    world =>
      world.pass(
        world.oneOf([0, MINUTE, INTERVAL, INTERVAL, INTERVAL, HOUR, DAY]),
      ),
  ],
  post: [
    7,
    world =>
      range(world.oneOf([1, 1, 1, 2, 13, 24])).forEach(() => world.post()),
  ],
  edit: [
    4,
    world =>
      world.withPost((post, facts) => {
        post[world.oneOf(['title', 'body'])] += ' 고침';
        facts.wasEdited = true;
      }),
  ],
  backdate: [
    1,
    world =>
      world.withPost(
        post => (post.date = addDays(post.date, -world.below(30))),
      ),
  ],
  pin: [2, world => world.withPost(post => (post.pinned = true))],
  unpin: [
    1,
    world =>
      world.board.posts.forEach(post => (post.pinned &&= world.below(2) === 0)),
  ],
  remove: [
    4,
    world =>
      range(world.oneOf([1, 1, 1, 8])).forEach(() =>
        world.withPost(post => world.remove(post)),
      ),
  ],
  // Whether a post that we never held is news when it returns depends on the page that it returns to.
  restore: [
    2,
    async world => {
      const stored = await world.storedNames();
      world.restore(
        world.deleted.filter(
          post => stored.has(nameOf(post.title)) && world.below(2),
        ),
      );
    },
  ],
  vanish: [
    1,
    async world => {
      world.mend();
      await world.pass(HOUR);
      const { posts } = world.board;
      posts.forEach(post => world.remove(post));
      await world.pass(...Array(1 + world.below(3)).fill(INTERVAL));
      world.restore(posts);
    },
  ],
  renumber: [
    1,
    async world => {
      await world.withParent(async parent => {
        world.mend();
        await world.pass(HOUR);
        await allNotices(parent.phone, parent.boardId);
        await world.pass(7 * DAY, HOUR);
        world.deleted = [];
        world.board.renumber();
        if (world.below(2)) {
          world.board.changeId();
        }
        world.post();
        await world.pass(INTERVAL, INTERVAL);
      });
    },
  ],
  fail: [
    3,
    world =>
      world.oneOf([
        () => (world.school.fault = 'error'),
        () =>
          Object.assign(world.board, {
            fault: world.oneOf(LIST_FAULTS),
            faultFromPage: 1 + world.below(3),
          }),
        () =>
          world.board.posts.forEach(
            post => (post.fault = world.oneOf(PAGE_FAULTS)),
          ),
      ])(),
  ],
  mend: [6, world => world.mend()],
  join: [
    3,
    async world => {
      const phone = await world.server.newPhone();
      await phone.call('PUT', '/devices/me/quiet-hours', NO_QUIET_HOURS);
      const { id: schoolId } = world.school;
      const student = {
        id: phone.id,
        label: '민준',
        schoolId,
        classId: world.classId,
      };
      const { body } = await phone.call('POST', '/students', student);
      world.parents.push({
        phone,
        boardId: body.subscriptions[0].boardId,
        savedAt: world.server.clock.now(),
      });
    },
  ],
  leave: [
    2,
    async world => {
      for (const { phone } of world.parents.splice(0, 1 + world.below(2))) {
        await phone.call('DELETE', `/students/${phone.id}`);
      }
    },
  ],
  pull: [
    1,
    world =>
      world.withParent(({ phone }) =>
        world.watchAlerts(() => phone.call('POST', '/boards/refresh')),
      ),
  ],
  browse: [
    3,
    world =>
      world.withParent(parent =>
        world.watchAlerts(async () => {
          const { items = [] } = (
            await world.list(parent, `limit=${world.oneOf([20, 40, 100])}`)
          ).body;
          const opened = world.oneOf(items);
          await (opened &&
            parent.phone.call('GET', `/notices/${opened.id}?wait=10`));
        }),
      ),
  ],
};
const DECK = Object.entries(MOVES).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);

test.each(range(FIRST_SEED, LAST_SEED + 1))(
  'whatever a site does, our list ends as its own and each parent gets just the alerts owed (seed %i)',
  async seed => {
    const server = await serverForTest();
    const world = new World(server, seed);
    world.classId = await (
      await server.newPhone()
    ).classId(world.school.id, '3학년 2반');
    for (const name of [
      'join',
      ...range(STEPS).map(() => world.oneOf(DECK)),
      'mend',
      'join',
    ]) {
      await MOVES[name][1](world);
      await world.checkNotices();
    }

    await world.pass(HOUR);
    const { phone, boardId } = world.parents[0];
    const { revision } = (await phone.call('GET', '/students')).body.items[0]
      .subscriptions[0];
    const loaded = await allNotices(phone, boardId);
    await world.pass(7 * DAY, INTERVAL, INTERVAL, INTERVAL);
    // An old body is read again only when it is opened.
    for (const { id } of loaded.filter(
      ({ title }) => world.facts.get(nameOf(title)).wasEdited,
    )) {
      await phone.call('GET', `/notices/${id}?wait=10`);
    }

    const settled = await allNotices(phone, boardId);
    expect(
      settled
        .filter(notice => !notice.withdrawn)
        .map(
          ({ title, bodyText, postedAt, pinned }) =>
            `${title}|${bodyText}|${postedAt}|${pinned}`,
        ),
    ).toEqual(
      world.board.posts.map(
        ({ title, body, date, pinned }) => `${title}|${body}|${date}|${pinned}`,
      ),
    );
    const byId = notices =>
      Object.fromEntries(notices.map(notice => [notice.id, notice]));
    const changed = await allNotices(
      phone,
      boardId,
      `changedSince=${revision}`,
    );
    expect(byId([...loaded, ...changed])).toEqual(byId(settled));
    await world.checkNotices();
  },
);
