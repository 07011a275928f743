import { mkdirSync } from 'node:fs';
import { run } from './run';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
};
// Its makers ship hermesc for Linux on x64 only.
const compiler =
  process.platform === 'linux' && process.arch !== 'x64'
    ? undefined
    : COMPILERS[process.platform];

process.chdir('app');
mkdirSync('dist', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = `dist/${platform}.js`;
  run(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundle}`,
    { NOTICE_BOARD_API_URL: 'https://notices.example' },
  );
  if (compiler) {
    // It refuses syntax and regular expressions that Hermes lacks. Optimising would take a minute more.
    run(
      `../node_modules/hermes-compiler/hermesc/${compiler}/hermesc -w -O0 -emit-binary -out dist/${platform}.hbc ${bundle}`,
    );
  } else {
    console.log('Skipped hermesc, which has no build for this machine.');
  }
}
process.chdir('..');
run('vitest run --config bundles/vitest.config.ts');
