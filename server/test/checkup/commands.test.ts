import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startProvince } from '@notice-board/stand-in';
import { parse } from 'csv-parse/sync';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../support/process';
import { scratchFolder } from '../support/scratch';

const ON_LOOPBACK = {
  ALLOW_PRIVATE_SOURCES: '1',
  SOURCE_REQUESTS_PER_SECOND: '10000',
};

async function provinceForTest() {
  const province = await startProvince({ clock: Date });
  onTestFinished(() => province.close());
  return province;
}

const checkSite = ({ homepageUrl }, ...options) =>
  runCommand(['check-site', homepageUrl, ...options], ON_LOOPBACK);

test('check-site reports each step, and read-page reads the pages that it saved', async () => {
  const { nttElementary, dggbMiddle } = (await provinceForTest()).schools;
  for (const [school, report, list, post, fileName] of [
    [
      nttElementary,
      /Platform: ntt[^]*Classes: 12[^]*현장체험학습[^]*Meals this week: 5[^]*Verdict: ok/,
      'selectNttList',
      'selectNttInfo',
      '현장체험학습 안내장.hwpx',
    ],
    [
      dggbMiddle,
      /Platform: dggb[^]*Meals this week: 5[^]*Verdict: ok/,
      'ListAjax',
      'DetailAjax',
      '신청서.txt',
    ],
  ]) {
    school
      .board('가정통신문')
      .post({ title: '소풍', body: '도시락', files: ['신청서.txt'] });
    const folder = scratchFolder();
    expect(await checkSite(school, '--save', folder)).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(report),
    });

    const saved = readFileSync(join(folder, 'pages.tsv'), 'utf8')
      .trim()
      .split('\n')
      .map(line => line.split('\t'));
    const readLast = async part => {
      const [file, url] = saved.findLast(([, address]) =>
        address.includes(part),
      );
      return JSON.parse(
        (await runCommand(['read-page', join(folder, file), '--url', url]))
          .stdout,
      );
    };
    expect((await readLast(list)).posts).toHaveLength(
      school === dggbMiddle ? 6 : 5,
    );
    expect(await readLast(post)).toMatchObject({
      author: '김**',
      bodyText: expect.stringContaining('도시락'),
      attachments: [{ name: fileName }],
    });
  }
});

test.each([
  [
    'a board that needs a login',
    'middle',
    school => (school.board('가정통신문').fault = 'login'),
    [],
    1,
    /Home letters.*\n {2}Posts: FAILED \(loginNeeded\)/,
  ],
  [
    'a middle school with no 공지사항',
    'middle',
    school => (school.boards = [school.board('가정통신문')]),
    [],
    1,
    /School notices.*FAILED[^]*Verdict: partial/,
  ],
  [
    'an elementary school with no classes',
    'classlessElementary',
    () => {},
    [],
    1,
    /Type: elementary[^]*Classes: FAILED/,
  ],
  [
    'a type that needs no classes',
    'classlessElementary',
    () => {},
    ['--type', 'high'],
    0,
    /Verdict: ok/,
  ],
  [
    'files that robots.txt bars',
    'middle',
    (_school, province) =>
      (province.robots = 'User-agent: *\nDisallow: /_cmm/'),
    [],
    0,
    /Files and pictures: FAILED \(robots\).*bars \/_cmm\/fileDownload/,
  ],
])('check-site on %s', async (_name, key, prepare, options, code, report) => {
  const province = await provinceForTest();
  prepare(province.schools[key], province);
  expect(await checkSite(province.schools[key], ...options)).toMatchObject({
    code,
    stdout: expect.stringMatching(report),
  });
});

test('check-province writes a row for each school that a spreadsheet can open, and ends in totals', async () => {
  const province = await provinceForTest();
  province.addSchool({ name: '=1+1중학교', type: 'middle' }).fault = 'gone';
  const folder = scratchFolder();
  const [schools, out] = ['schools.csv', 'report.csv'].map(name =>
    join(folder, name),
  );
  const settings = { ...ON_LOOPBACK, DATABASE_URL: join(folder, 'db.sqlite') };
  writeFileSync(schools, province.directoryFiles()[0]);
  await runCommand(['import-schools', schools, '--region', 'P10'], settings);
  expect(
    (await runCommand(['check-province', '--out', schools], settings)).stderr,
  ).toContain('not an earlier report');
  expect(readFileSync(schools)).toEqual(province.directoryFiles()[0]);

  writeFileSync(out, 'code,verdict\n1,ok\n');
  const { code, stderr } = await runCommand(
    ['check-province', '--out', out],
    settings,
  );
  expect(code).toBe(0);
  expect(stderr).toMatch(
    /^1\/11 가람초등학교: ok[^]*11 schools: 8 ok, 2 partial, 1 failed[^]* 1 {2}site: removed/,
  );
  const report = readFileSync(out, 'utf8');
  const rows = parse(report, { columns: true, bom: true });
  expect(rows).toHaveLength(11);
  expect(rows.at(-1)).toMatchObject({ name: "'=1+1중학교", verdict: 'failed' });
  expect(report).toBe(
    `\ufeff${(await runCommand(['check-province'], settings)).stdout}`,
  );
});
