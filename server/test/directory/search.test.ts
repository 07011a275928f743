import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { importDirectory } from '../../src/directory/importDirectory';
import { indexSchool, searchSchools } from '../../src/directory/search';
import { startTestServer } from '../support/server';
import { SCHOOL_ROWS, schoolFile } from './files';

const SCHOOLS = [
  ['가람교동초등학교', 'elementary', '가람시'],
  ['교동초등학교병설유치원', 'kindergarten', '누리군'],
  ['교동초등학교', 'elementary', '누리군'],
  ['한별여자고등학교', 'high', '가람시'],
  ['한별공업고등학교', 'high', '가람시'],
  ['한별중학교', 'middle', '바다시'],
  ['가람대학교사범대학부설고등학교', 'high', '가람시'],
  ['가람교육대학교바다부설초등학교', 'elementary', '바다시'],
  ['전주솔빛초등학교병설유치원', 'kindergarten', '가람시'],
  ['가람초등학교', 'elementary', '가람시'],
  ['금솔학교', 'special', '바다시'],
];
const index = SCHOOLS.map(([name, type, district]) =>
  indexSchool({ name, type, district }),
);
const namesFor = (q, type?) =>
  searchSchools(index, { q, type }).map(school => school.name);

test.each([
  ['교동초', '교동초등학교'],
  ['교동 초등 학교', '교동초등학교'],
  ['ㄱㄷㅊ', '교동초등학교'],
  ['교도', '교동초등학교'],
  ['교동ㅊ', '교동초등학교'],
  ['교동촏', '교동초등학교'],
  ['ㄳㅎ', '금솔학교'],
  ['교동초 유치원', '교동초등학교병설유치원'],
  ['한별여고', '한별여자고등학교'],
  ['한별공고', '한별공업고등학교'],
  ['바다 한별', '한별중학교'],
  ['가람사대부고', '가람대학교사범대학부설고등학교'],
  ['사대부고', '가람대학교사범대학부설고등학교'],
  ['교대부초', '가람교육대학교바다부설초등학교'],
  ['솔빛병설', '전주솔빛초등학교병설유치원'],
  ['솔빛유치원', '전주솔빛초등학교병설유치원'],
  ['가람ㅊㆍ', '가람초등학교'],
])('%s finds %s first', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test('a school and its attached kindergarten are separate results', () => {
  expect(namesFor('교동초')).toEqual([
    '교동초등학교',
    '교동초등학교병설유치원',
    '가람교동초등학교',
  ]);
  expect(namesFor('교동초', 'kindergarten')).toEqual([
    '교동초등학교병설유치원',
  ]);
});

test.each(['없는학교', '%%', '.*', '(('])('%s finds nothing', query => {
  expect(namesFor(query)).toEqual([]);
});

test('a school stays in the results at every keystroke of its name', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SCHOOLS),
      fc.integer({ min: 3, max: 40 }),
      ([name], keystrokes) => {
        expect(
          namesFor(assemble([...disassemble(name)].slice(0, keystrokes))),
        ).toContain(name);
      },
    ),
    { seed: 2 },
  );
});

test('a running server searches a new import, and a followed school that left the file keeps its students', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { schools, regionCode } = server.province;
  const phone = await server.newPhone();
  const search = async q =>
    (await phone.call('GET', `/schools?q=${q}`)).body.items;
  await phone.addStudent('민준', schools.middle.id);
  expect((await search(schools.middle.name))[0]).toMatchObject({
    id: schools.middle.id,
    address: expect.any(String),
  });

  const report = await importDirectory(
    server.context.db,
    schoolFile([SCHOOL_ROWS[0].with(0, regionCode)]),
    regionCode,
    { allowRemovals: true },
  );

  expect(report.kept).toMatchObject([{ id: schools.middle.id }]);
  expect(await search(schools.middle.name)).toEqual([]);
  expect(await search('똠뫼')).toHaveLength(1);
  expect((await phone.call('GET', '/students')).body.items).toMatchObject([
    { school: { name: schools.middle.name } },
  ]);
});
