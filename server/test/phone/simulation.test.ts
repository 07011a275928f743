import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverAndApp } from './scene';

const SEEDS = (process.env.FAMILY_SEEDS ?? '1 2').split(/\s+/).map(Number);
const STEPS = 120;
const LABELS = ['민준', '서연', '지우'];
const UNTOUCHED = { pushEnabled: true, mutedWords: [] };

const WEIGHTS = {
  add: 4,
  edit: 6,
  remove: 2,
  switchPush: 4,
  switchOffInATunnel: 2,
  mute: 3,
  setQuiet: 3,
  post: 8,
  read: 2,
  wakeUp: 10,
  restartApp: 2,
  backUp: 3,
  restore: 3,
  emptyDatabase: 1,
  erase: 0.5,
};

const weighted = weights =>
  fc.oneof(
    ...weights.map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight: 2 * weight,
    })),
  );

const hour = fc.nat(23).map(value => `${String(value).padStart(2, '0')}:00`);

const step = fc.record({
  action: weighted(Object.entries(WEIGHTS)),
  /** Each picks one of whatever there is to choose from. */
  picks: fc.array(fc.nat(), { minLength: 3, maxLength: 3 }),
  isOn: fc.boolean(),
  quiet: fc.record({ enabled: fc.boolean(), start: hour, end: hour }),
  isImpatient: fc.boolean(),
  fates: fc.array(
    weighted([
      ['answered', 8],
      ['requestLost', 2],
      ['answerLost', 3],
      [429, 1],
      ['killed', 0.5],
    ]),
    { maxLength: 5 },
  ),
});

const oneOf = (items, number) => items[number % items.length];

/** Every way to follow a school, with the boards on its site that each brings. */
async function findPlaces({ server, asDevice }) {
  const { elementary: school, middle } = server.province.schools;
  const { body } = await asDevice().call('GET', `/schools/${school.id}/boards`);
  const letters = body.items.find(board => board.kind === 'homeLetter');
  const homeLetter = school.board('가정통신문');
  const places = [
    {
      form: { schoolId: middle.id, classId: null, extraBoardIds: [] },
      boards: {
        schoolNotice: middle.board('공지사항'),
        homeLetter: middle.board('가정통신문'),
      },
    },
    {
      form: {
        schoolId: school.id,
        classId: null,
        extraBoardIds: [letters.id],
        grade: 2,
        schoolYear: 2026,
      },
      boards: { homeLetter },
    },
  ];
  for (const name of ['1학년 1반', '3학년 2반']) {
    const form = {
      schoolId: school.id,
      classId: await asDevice().classId(school.id, name),
    };
    const classNotice = school.board(name);
    places.push(
      { form: { ...form, extraBoardIds: [] }, boards: { classNotice } },
      {
        form: { ...form, extraBoardIds: [letters.id] },
        boards: { classNotice, homeLetter },
      },
    );
  }
  return places;
}

/** What the parent chose, kept apart from both the app and the server. */
class Parent {
  children = new Map();
  /** Saves that showed as failed. The server may have taken them all the same. */
  unconfirmed = [];
  quiet = { enabled: true, start: '22:00', end: '07:00' };
  readIds = new Set();
  alerted = [];

  wantsAlert({ board, title }, children = [...this.children.values()]) {
    return children.some(({ id, place }) =>
      Object.entries(place.boards).some(([kind, followed]) => {
        const { pushEnabled, mutedWords } =
          this.children.get(id)?.alerts[kind] ?? UNTOUCHED;
        return (
          followed === board &&
          pushEnabled &&
          !mutedWords.some(word => title.includes(word))
        );
      }),
    );
  }

  isQuietAt(instant) {
    const { enabled, start, end } = this.quiet;
    const now = new Date(instant).toLocaleTimeString('en-GB', {
      timeZone: 'Asia/Seoul',
    });
    return (
      enabled &&
      (start <= end ? start <= now && now < end : start <= now || now < end)
    );
  }

  get expected() {
    return sortBy([...this.children.values()], ['id']).map(
      ({ id, label, place, alerts }) => ({
        id,
        label,
        ...pick(place.form, ['schoolId', 'classId']),
        schoolYear: place.boards.schoolNotice
          ? expect.toBeOneOf([null, 2026])
          : 2026,
        alerts: Object.fromEntries(
          Object.keys(place.boards).map(kind => [
            kind,
            alerts[kind] ?? UNTOUCHED,
          ]),
        ),
      }),
    );
  }
}

const choicesIn = students =>
  sortBy(students, ['id']).map(student => ({
    ...pick(student, ['id', 'label', 'schoolId', 'classId', 'schoolYear']),
    alerts: Object.fromEntries(
      student.subscriptions.map(board => [
        board.kind,
        pick(board, ['pushEnabled', 'mutedWords']),
      ]),
    ),
  }));

test.each(SEEDS)(
  `after ${STEPS} random steps the phone and the server hold the parent's last choices (seed %i)`,
  async seed => {
    const scene = await serverAndApp();
    const { server, app, asDevice } = scene;
    const places = await findPlaces(scene);
    const boards = [
      ...new Set(places.flatMap(place => Object.values(place.boards))),
    ];
    const backups = [scene.emptyDatabase];
    const posts = new Map();
    const unwanted = [];
    let erasedIds = [];
    let parent = new Parent();
    let serial = 0;

    app.onAlert = ({ id, body: title }) => {
      // The site's sample posts share their titles.
      const name = posts.has(title) ? title : id;
      const candidates = [...parent.children.values(), ...parent.unconfirmed];
      if (
        parent.alerted.includes(name) ||
        parent.isQuietAt(server.clock.now()) ||
        (posts.has(title) && !parent.wantsAlert(posts.get(title), candidates))
      ) {
        unwanted.push(title);
      }
      parent.alerted.push(name);
    };

    async function save(child) {
      const { id, label, place } = child;
      parent.unconfirmed.push(child);
      const outcome = await app.call('saveStudent', {
        id,
        label,
        ...place.form,
      });
      if (outcome && !outcome.error) {
        parent.unconfirmed.pop();
        parent.children.set(id, child);
      }
    }
    function noticeTakenInChildren() {
      for (const child of parent.unconfirmed) {
        if (
          !parent.children.has(child.id) &&
          app.students.some(({ id }) => id === child.id)
        ) {
          parent.children.set(child.id, child);
        }
      }
    }
    function post(board, word) {
      const { title } = board.post({ title: `${word} ${++serial}` });
      return posts.set(title, { board, title }).get(title);
    }
    function changeAlerts(child, number, change) {
      const kind = oneOf(Object.keys(child.place.boards), number);
      child.alerts[kind] = { ...UNTOUCHED, ...child.alerts[kind], ...change };
      return app.choose(({ family }) =>
        family.actions.alertsChanged({ studentId: child.id, kind, ...change }),
      );
    }
    function restore(backup) {
      // A backup also brings back an erased device, which only its expiry removes.
      erasedIds = [];
      return scene.restore(backup);
    }

    const actions = {
      add: ({ label, place }) =>
        save({ id: `child-${++serial}`, label, place, alerts: {} }),
      edit: ({ child, label, place, isOn }) =>
        child && save({ ...child, ...(isOn ? { label } : { place }) }),
      async remove({ child }) {
        if (parent.children.delete(child?.id)) {
          parent.unconfirmed = parent.unconfirmed.filter(
            ({ id }) => id !== child.id,
          );
          await app.choose(({ family }) => family.actions.deleted(child.id));
        }
      },
      switchPush: ({ child, number, isOn }) =>
        child && changeAlerts(child, number, { pushEnabled: isOn }),
      async switchOffInATunnel({ child, number }) {
        if (child) {
          const { fates } = app;
          app.fates = Array(50).fill('requestLost');
          await changeAlerts(child, number, { pushEnabled: false });
          post(oneOf(Object.values(child.place.boards), number), '소식');
          await Promise.all([server.poll(), app.untilIdle()]);
          app.fates = ['requestLost', ...fates];
          await app.wakeUp();
        }
      },
      mute: ({ child, number, isOn }) =>
        child &&
        changeAlerts(child, number, { mutedWords: isOn ? ['채용'] : [] }),
      setQuiet({ quiet }) {
        parent.quiet = { ...quiet };
        return app.choose(({ settings }) =>
          settings.actions.quietTimesChosen({ ...quiet }),
        );
      },
      post({ number, isOn }) {
        post(oneOf(boards, number), isOn ? '채용' : '소식');
        return server.poll();
      },
      read: ({ number }) =>
        app.choose(({ readMarks, selectSubscriptions }) => {
          const notices =
            oneOf(selectSubscriptions(app.state), number)?.recentNotices ?? [];
          notices.forEach(({ id }) => parent.readIds.add(id));
          return readMarks.actions.read(notices);
        }),
      wakeUp: () => app.wakeUp(),
      restartApp: () => app.restart(),
      backUp: () => backups.push(scene.takeBackup()),
      restore: ({ number }) => restore(oneOf(backups, number)),
      emptyDatabase: () => restore(scene.emptyDatabase),
      async erase() {
        erasedIds.push(app.state.device.id);
        parent = new Parent();
        await app.code.eraseEverything();
        await app.choose(({ settings }) =>
          settings.actions.permissionAnswered('sync'),
        );
      },
    };

    for (const { action, picks, fates, isImpatient, ...rest } of fc.sample(
      step,
      { seed, numRuns: STEPS, unbiased: true },
    )) {
      app.fates = fates;
      await actions[action]({
        ...rest,
        child: oneOf([...parent.children.values()], picks[0]),
        label: oneOf(LABELS, picks[1]),
        place: oneOf(places, picks[2]),
        number: picks[2],
      });
      if (!isImpatient) {
        await app.untilIdle();
      }
      if (!app.run.isAlive) {
        await app.restart();
      }
      noticeTakenInChildren();
    }

    await app.untilIdle();
    app.fates = [];
    await app.restart();
    await app.code.syncFamily();
    noticeTakenInChildren();

    // A server that lacked one child can have accepted its double. That refusal is shown, and the parent renames.
    for (const [subject, { refusal }] of Object.entries(
      app.state.serverCopy.unapplied,
    )) {
      const child = parent.children.get(subject.replace('child/', ''));
      const doubles = parent.expected.filter(
        other =>
          other.label === child.label &&
          other.classId === child.place.form.classId &&
          other.schoolId === child.place.form.schoolId,
      );
      expect([refusal, doubles.length > 1]).toEqual([expect.any(String), true]);
      await save({ ...child, label: child.id });
    }
    await app.untilIdle();

    const { body: copy } = await asDevice().call('GET', '/students');
    expect(choicesIn(app.students)).toEqual(parent.expected);
    expect(choicesIn(copy.items)).toEqual(parent.expected);
    expect(app.state.settings.quiet).toEqual(parent.quiet);
    expect(copy.device).toMatchObject({
      pushToken: 'sync',
      quietHours: parent.quiet,
    });
    expect(app.state.serverCopy.unapplied).toEqual({});
    for (const id of erasedIds) {
      expect((await asDevice(id).call('GET', '/students')).status).toBe(401);
    }

    await actions.setQuiet({ quiet: { ...parent.quiet, enabled: false } });
    await server.poll();
    await app.wakeUp();
    const before = parent.alerted.length;
    const last = boards.flatMap(board => [
      post(board, '채용'),
      post(board, '소식'),
    ]);
    await server.poll();
    await app.wakeUp();
    expect(parent.alerted.slice(before).sort()).toEqual(
      last
        .filter(made => parent.wantsAlert(made))
        .map(made => made.title)
        .sort(),
    );
    expect(unwanted).toEqual([]);
    expect(
      [...parent.readIds].filter(id => app.code.selectIsUnread(app.state, id)),
    ).toEqual([]);
  },
);
