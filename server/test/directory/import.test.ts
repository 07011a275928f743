import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { pino } from 'pino';
import { beforeEach, describe, expect, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { importDirectory } from '../../src/directory/importDirectory';
import { createTestDatabase } from '../support/database';
import { hasSharedData, sharedDataPath } from '../support/sharedData';
import {
  csvText,
  kindergartenFile,
  SCHOOL_HEADER,
  SCHOOL_ROWS,
  schoolFile,
} from './files';

let db;
beforeEach(async () => {
  const { url, drop } = await createTestDatabase();
  const database = await openDatabase(url, pino({ level: 'silent' }));
  db = database.db;
  return () => database.close().then(drop);
});

const load = (file, region = 'P10') =>
  importDirectory(db, Buffer.from(file), region, { allowRemovals: true });
const stored = () =>
  db.selectFrom('schools').selectAll().orderBy('id').execute();
const TABLE = [SCHOOL_HEADER, ...SCHOOL_ROWS];

test('imports one province and says what it skipped and why', async () => {
  const report = await load(schoolFile(), ' p10');

  expect(await stored()).toMatchObject([
    {
      name: '똠뫼초등학교',
      type: 'elementary',
      district: '가람시',
      homepageUrl: 'http://ddom.example/',
    },
    { name: '한별중학교', type: 'middle', phone: '063-555-0102' },
    { name: '똠뫼초등학교', district: '누리군', phone: '' },
  ]);
  expect(report.skipped).toEqual([
    {
      name: '늘봄평생학교',
      reason: 'not a kind of school that is read (평생학교)',
    },
  ]);
});

test.each([
  ['CP949', iconv.encode(csvText(TABLE), 'cp949')],
  ['a byte order mark and CRLF', `\ufeff${csvText(TABLE, ',', '\r\n')}`],
  ['Unicode text with tabs', iconv.encode(csvText(TABLE, '\t'), 'utf-16')],
  ['semicolons', csvText(TABLE, ';')],
  [
    'a title, empty rows and a total',
    csvText([['학교기본정보'], [], ...TABLE, ['', '', ''], ['합계', '5']]),
  ],
  ['columns in another order', csvText(TABLE.map(row => row.toReversed()))],
  ['decomposed Hangul', csvText(TABLE).normalize('NFD')],
  ['lower case', csvText(TABLE).toLowerCase()],
  [
    'the older code heading',
    csvText(TABLE).replace('행정표준코드', '표준학교코드'),
  ],
])('a file saved with %s gives the same schools', async (_form, file) => {
  const clean = await load(schoolFile());

  expect((await load(file)).entries).toEqual(clean.entries);
});

test.each([
  ['PK\u0003\u0004', 'P10', /No header row/],
  [
    csvText(TABLE.map(row => row.slice(0, -1))),
    'P10',
    /no column 홈페이지주소/,
  ],
  [
    `${csvText(TABLE.slice(0, 2))}\nP10,9900002,한별중`,
    'P10',
    /Line 3 has 3 cells/,
  ],
  [
    csvText(TABLE).replace('9900003', '9.90E+06'),
    'P10',
    /Line 4 has "9.90E\+06"/,
  ],
  [csvText(TABLE), 'T10', /no schools of T10/],
  [csvText(TABLE), '전북', /not an education office's code/],
])(
  'a bad import names its cause and changes nothing (%#)',
  async (file, region, cause) => {
    await load(schoolFile(SCHOOL_ROWS.slice(1)));
    const before = await stored();

    await expect(load(file, region)).rejects.toThrow(cause);
    expect(await stored()).toEqual(before);
  },
);

test('a newer file reports what was added, changed and removed', async () => {
  await load(schoolFile(SCHOOL_ROWS.slice(0, 2)));

  expect(
    await load(
      schoolFile([SCHOOL_ROWS[1].with(6, 'moved.example'), SCHOOL_ROWS[2]]),
    ),
  ).toMatchObject({
    added: [{ id: '9900003' }],
    changed: [{ id: '9900002', homepageUrl: 'http://moved.example/' }],
    removed: [{ id: '9900001' }],
  });
});

test('an attached kindergarten keeps its phone and follows the site of the school in its district', async () => {
  await load(schoolFile());
  const { entries } = await load(kindergartenFile());

  expect(entries).toMatchObject([
    {
      hostSchoolId: '9900003',
      homepageUrl: 'http://nuri.example/',
      phone: '063-555-0201',
    },
    { name: '새싹유치원', hostSchoolId: null },
  ]);
  expect(JSON.stringify(await stored())).not.toContain('홍길동');

  await load(schoolFile([SCHOOL_ROWS[2].with(6, 'moved.example')]));
  expect(await stored()).toContainEqual({
    ...entries[0],
    homepageUrl: 'http://moved.example/',
  });
});

test('the two files may be imported in either order', async () => {
  await load(kindergartenFile());
  await load(schoolFile());

  expect(await load(kindergartenFile())).toMatchObject({
    added: [],
    changed: [],
    removed: [],
  });
});

describe.skipIf(!hasSharedData)('the official files', () => {
  test.each([
    ['schools-2026-05-31.csv', 'P10', 754],
    ['schools-2026-05-31.csv', 'M10', 494],
    ['schools-2026-05-31.csv', 'S10', 1000],
    ['kindergartens-rebuilt.csv', 'P10', 318],
  ])('%s holds for %s %i', async (name, region, count) => {
    await load(readFileSync(sharedDataPath('directory', name)), region);

    expect(await stored()).toHaveLength(count);
  });
});
