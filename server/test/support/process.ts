import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const COMMAND = join(
  import.meta.dirname,
  '../../../dist/server/cli/main.js',
);

/** Runs the built command to its end. */
export function runCommand(
  words: string[],
  environment = {},
): Promise<{ code: unknown; stdout: string; stderr: string }> {
  return new Promise(resolve => {
    execFile(
      COMMAND,
      words,
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** The real `serve` as a process of its own, once it is ready. `wrapper` is a command to run it under. */
export async function startServe(
  environment: Record<string, string>,
  wrapper: string[] = [],
) {
  const [program = '', ...words] = [...wrapper, COMMAND, 'serve'];
  const filesFolder = mkdtempSync(join(tmpdir(), 'notice-board-files-'));
  const child = spawn(program, words, {
    env: {
      ...process.env,
      PORT: '0',
      FILES_FOLDER: filesFolder,
      METRICS_PORT: '0',
      LOG_LEVEL: 'info',
      ALLOW_PRIVATE_SOURCES: '1',
      SOURCE_REQUESTS_PER_SECOND: '1000000',
      DEVICE_REQUESTS_PER_MINUTE: '1000000',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close').finally(() =>
    rmSync(filesFolder, { recursive: true, force: true }),
  );
  const logs: Record<string, string>[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logs.push(entry);
      if (entry.msg === 'ready') {
        resolve(entry.url);
      }
    });
    void exited.then(() =>
      reject(new Error('serve ended before it was ready')),
    );
  });
  const metricsUrl = logs.find(entry => entry.metricsUrl)?.metricsUrl;
  return {
    url,
    logs,
    pid: Number(child.pid),
    /** The sum of the metric's series whose line starts so. */
    async metric(start: string): Promise<number> {
      const lines = (await (await fetch(`${metricsUrl}/metrics`)).text()).split(
        '\n',
      );
      return lines
        .filter(line => line.startsWith(start))
        .reduce((sum, line) => sum + Number(line.split(' ').at(-1)), 0);
    },
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
