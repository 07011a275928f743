import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEMO_FILES } from '@notice-board/stand-in';
import { expect, test } from '@playwright/test';
import { button, childCard, fillClassStudent } from './support/steps';

const CHECKOUT = join(import.meta.dirname, '..');
// Without the settings that the surrounding `npm run` passes down.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(config_local_prefix|package|lifecycle)/.test(name),
  ),
);
const npm = (cwd, ...words) =>
  execFileSync('npm', [...words, '--no-audit', '--loglevel=error'], {
    cwd,
    env,
  });

const SOURCES = {
  'a checkout': [CHECKOUT],
  'a git URL': ['--allow-git=all', `git+${pathToFileURL(CHECKOUT)}`],
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it reads letters, and the demo alerts a parent to a teacher’s post`, async ({
    page,
    context,
  }) => {
    const folder = mkdtempSync(join(tmpdir(), 'notice-board-install-'));
    npm(folder, 'pack', ...source);
    npm(
      folder,
      'install',
      '--global',
      `--prefix=${folder}`,
      '--allow-scripts=better-sqlite3',
      `./${readdirSync(folder)[0]}`,
    );
    const command = join(folder, 'bin/notice-board');
    for (const { name, bytes } of [
      DEMO_FILES.counsellingHwp,
      DEMO_FILES.counsellingPdf,
    ]) {
      writeFileSync(join(folder, name), bytes);
      expect(
        JSON.parse(
          execFileSync(command, ['read-file', name], { cwd: folder, env }),
        ),
      ).toMatchObject({
        text: expect.stringContaining('신청 기한'),
        links: ['https://forms.example/counselling'],
      });
    }
    const demo = spawn(command, ['demo'], {
      cwd: folder,
      env: { ...env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    try {
      let output = '';
      demo.stdout.on('data', chunk => (output += chunk));
      await expect.poll(() => output).toContain('/teacher');
      const [appUrl, teacherUrl] = output.match(/http:\S+/g);

      await page.goto(appUrl);
      await button(page, 'Settings').click();
      await page.getByRole('switch', { name: 'Quiet hours' }).click();
      await button(page, 'Back').click();
      await fillClassStudent(page, '민준', '3학년 2반');
      await button(page, 'Save').click();
      await expect(childCard(page, '민준')).toContainText('unread');

      const teacher = await context.newPage();
      await teacher.goto(teacherUrl);
      await teacher.getByLabel('Title').fill('내일 준비물');
      await teacher.getByLabel('Body').fill('색종이');
      await button(teacher, /^Post/).click();
      await button(page.getByRole('alert'), /내일 준비물/).click();
      await expect(page.getByRole('article')).toHaveText('색종이');
    } finally {
      demo.kill();
      rmSync(folder, { recursive: true });
    }
  });
}
