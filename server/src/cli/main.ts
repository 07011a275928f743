#!/usr/bin/env -S node --max-semi-space-size=16
// With Node 24's larger default, the buffers of polled pages pile up and force full collections.
import { schoolTypeSchema, type SchoolType } from '@notice-board/contract';
import { Option, program } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { createLog } from './log';
import { readSettings, type Settings } from '../settings';

const settings = (): Settings => readSettings(process.env);

// Each command loads only its own code.
program
  .name('notice-board')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText(
    'after',
    '\n본 제품은 한컴의 HWP 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.',
  );

program
  .command('demo')
  .description('run the server, a made-up province and the app on this machine')
  .action(async () => (await import('./demo')).demo());

program
  .command('serve')
  .description('run the API, the poller and push')
  .action(async () =>
    (await import('./serve')).serve(settings(), createLog(settings())),
  );

program
  .command('import-schools <file>')
  .description('load one province from the official school or kindergarten CSV')
  .requiredOption('--region <code>', 'the education office, such as P10')
  .option(
    '--allow-removals',
    'accept a file that lacks over a fifth of the schools',
  )
  .action(async (file: string, options: { region: string }) => {
    const { importSchools } = await import('./importSchools');
    console.log(
      await importSchools(file, options, settings(), createLog(settings())),
    );
  });

program
  .command('import-overrides <file>')
  .description(
    'replace the corrections to single schools with a CSV of schoolId,field,value',
  )
  .action(async (file: string) => {
    const { importOverridesFile } = await import('./importOverrides');
    console.log(await importOverridesFile(file, settings()));
  });

program
  .command('status')
  .description('say what is failing now, and how much is stored')
  .option('--json', 'print it as JSON')
  .action(async (options: { json?: boolean }) => {
    const { printStatus } = await import('./status');
    process.exitCode = (await printStatus(options, settings())) ? 0 : 1;
  });

program
  .command('check-site <url>')
  .description('read one live school site and report what was found')
  .option('--save <dir>', 'keep the pages for a bug report')
  .addOption(
    new Option('--type <type>', 'when the school’s name does not tell').choices(
      schoolTypeSchema.options,
    ),
  )
  .action(
    async (url: string, options: { save?: string; type?: SchoolType }) => {
      const { checkSite } = await import('./checkSite');
      process.exitCode = (await checkSite(url, options, settings())) ? 0 : 1;
    },
  );

program
  .command('check-province')
  .description(
    'visit each imported school, and report as CSV which of them work',
  )
  .option('--out <file>', 'write the report there')
  .action(async (options: { out?: string }) => {
    const { checkProvince } = await import('./checkProvince');
    await checkProvince(options, settings());
  });

program
  .command('read-page <file>')
  .description('print as JSON what a saved list or post page holds')
  .requiredOption('--url <url>', 'the address that the page was saved from')
  .action(async (file: string, { url }: { url: string }) => {
    const { readPage } = await import('./readPage');
    console.log(JSON.stringify(await readPage(file, url), null, 2));
  });

program
  .command('read-file <file>')
  .description('print as JSON what an HWP, HWPX, PDF or picture holds')
  .option('--pages <dir>', 'save its pages and pictures there')
  .action(async (file: string, { pages }: { pages?: string }) => {
    const { readFile } = await import('./readFile');
    console.log(JSON.stringify(await readFile(file, pages), null, 2));
  });

program
  .command('backup <file>')
  .description(
    'write a consistent copy of the SQLite database, even while it runs',
  )
  .action(async (file: string) => {
    (await import('./backup')).backUp(settings().DATABASE_URL, file);
    console.log(`Backed up to ${file}.`);
  });

program
  .command('copy-database <url>')
  .description(
    'copy everything from DATABASE_URL to an empty SQLite or PostgreSQL database',
  )
  .action(async (url: string) => {
    const { copyDatabase } = await import('./copyDatabase');
    await copyDatabase(
      settings().DATABASE_URL,
      readSettings({ DATABASE_URL: url }).DATABASE_URL,
      createLog(settings()),
    );
  });

// A refused connection to several addresses has a code but no message.
program
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) =>
    program.error(`error: ${error.message || error.code}`),
  );
