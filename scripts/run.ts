import { spawnSync } from 'node:child_process';

/** Runs one of our own command lines, and ends this process if it fails. */
export function run(
  commandLine: string,
  environment: NodeJS.ProcessEnv = {},
): void {
  console.log(`\n$ ${commandLine}`);
  const { status } = spawnSync(commandLine, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
