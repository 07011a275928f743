import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@notice-board/contract';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { importProvince } from '../../src/cli/importProvince';
import { importDirectory } from '../../src/directory/importDirectory';
import { importOverrides } from '../../src/directory/importOverrides';
import { siteOverridesOf } from '../../src/directory/overrides';
import { runCommand } from '../support/process';
import { followedClass, serverForTest } from '../support/scene';
import { scratchFolder } from '../support/scratch';
import { SCHOOL_ROWS, schoolFile } from './files';

const csv = (...rows) =>
  Buffer.from(['schoolId,field,value', ...rows].join('\n'));

test('a board with a name of its own is read once the command reaches the running server', async () => {
  const { server, school, phone } = await followedClass({
    now: new Date().toISOString(),
    prepare: ({ board }) => (board.label = '오늘의 숙제'),
  });
  const { middle } = server.province.schools;
  const notices = middle.board('공지사항');
  notices.label = '알립니다';
  await phone.addStudent('서연', middle.id);
  const statuses = async () => {
    await server.runJob('poll');
    return (await phone.call('GET', '/students')).body.items.flatMap(student =>
      student.subscriptions.map(board => board.status),
    );
  };
  expect(await statuses()).toEqual(['unavailable', 'unavailable', 'ok']);

  const file = join(scratchFolder(), 'overrides.csv');
  writeFileSync(
    file,
    csv(
      `${school.id},classNoticeLabel,오늘의숙제`,
      `${middle.id},schoolNotice,${server.province.listUrlOf(middle, notices)}`,
    ),
  );
  expect(
    await runCommand(['import-overrides', file], {
      DATABASE_URL: server.databaseUrl,
    }),
  ).toMatchObject({ code: 0 });
  server.clock.advance(2 * MINUTE);
  expect(await statuses()).toEqual(['ok', 'ok', 'ok']);
});

test('a homepage and a phone outlive a directory import, and go with the next overrides', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const phone = await server.newPhone();
  const found = async () =>
    (await phone.call('GET', '/schools?q=가람초')).body.items;
  const official = await found();
  await importOverrides(
    db,
    csv('9900001,homepage,new.example/garam', '9900001,phone,639992000'),
  );
  for (let imports = 0; imports < 2; imports++) {
    expect(await found()).toMatchObject([
      { homepageUrl: 'http://new.example/garam', phone: '063-999-2000' },
      { homepageUrl: 'http://new.example/garam', phone: official[1].phone },
    ]);
    await importProvince(server.context, server.province);
  }
  await importOverrides(db, csv());
  expect(await found()).toEqual(official);
});

test('a file is read as spreadsheets save it, and each bad row is named before anything changes', async () => {
  const { db } = (await serverForTest()).context;
  const saved =
    '고칠 학교;;\r\n\r\nSchool ID;FIELD;Value\r\n9.900.001;ClassNoticeLabel; 똠방 숙제 \r\n;;\r\n';
  for (const encoding of ['cp949', 'utf-8', 'utf-16']) {
    await importOverrides(db, iconv.encode(saved, encoding));
    expect(await siteOverridesOf(db, '9900001')).toEqual({
      classNoticeLabel: '똠방 숙제',
    });
  }
  const bad = csv(
    '9900002,phone,063-999-2000',
    '1,phone,063-999-2000',
    '9900002,fax,063-999-2000',
    '9900002,homeLetter,가정통신문',
    '9900002,phone,063-999-3000',
    '9900002,homepage',
  );
  await expect(importOverrides(db, bad)).rejects.toThrow(
    /rows:\nLine 3: no imported.*\nLine 4: "fax".*\nLine 5: .*web address.\nLine 6: line 2.*\nLine 7 has 2 cells.*$/,
  );
  expect(await siteOverridesOf(db, '9900001')).toEqual({
    classNoticeLabel: '똠방 숙제',
  });
});

test('a directory file that lacks over a fifth of the schools is refused', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const schools = () =>
    db.selectFrom('schools').selectAll().orderBy('id').execute();
  const before = await schools();
  await expect(
    importDirectory(db, schoolFile([SCHOOL_ROWS[0]]), 'P10'),
  ).rejects.toThrow(/lacks 9 of the 10 schools.*--allow-removals/);
  expect(await schools()).toEqual(before);
});
