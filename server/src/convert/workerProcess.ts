import { fork } from 'node:child_process';
import { builtPath } from '../util/builtPath';
import { MOST_MILLISECONDS } from './limits';
import { UnreadableFile } from './unreadable';
import type { Reply, Request } from './worker';

const ENTRY = builtPath('server/cli/worker.js');

/**
 * A process and not a thread, since only a process keeps a native decoder's crash
 * from the server and gives all of its memory back.
 */
export class WorkerProcess {
  private readonly child = fork(ENTRY, {
    serialization: 'advanced',
    execArgv: ['--max-old-space-size=256'],
    // It needs none of the server's settings. With more arenas glibc hoards freed pictures.
    env: { MALLOC_ARENA_MAX: '1' },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  private readonly ended = new Promise<void>(resolve => {
    this.child.on('exit', () => resolve()).on('error', () => resolve());
  });
  private readonly started = this.nextMessage();

  get isAlive(): boolean {
    return this.child.connected && !this.child.killed;
  }

  /** Gives nothing if the process ends first. */
  private nextMessage(): Promise<Reply | undefined> {
    return new Promise(resolve => {
      const settle = (reply?: Reply): void => {
        this.child.off('message', settle).off('exit', fail).off('error', fail);
        resolve(reply);
      };
      const fail = (): void => settle();
      this.child.on('message', settle).on('exit', fail).on('error', fail);
    });
  }

  /** Gives nothing if the process crashes or runs out of memory. */
  async ask(request: Request): Promise<Reply | undefined> {
    if (!(await this.started)) {
      throw new Error(`The worker ${ENTRY} did not start.`);
    }
    const deadline = setTimeout(() => void this.end(), MOST_MILLISECONDS);
    this.child.send(request);
    const reply = await this.nextMessage();
    clearTimeout(deadline);
    if (!reply && this.child.killed) {
      throw new UnreadableFile(
        'tooLarge',
        `The file takes over ${MOST_MILLISECONDS / 1000} seconds to read.`,
      );
    }
    return reply;
  }

  end(): Promise<void> {
    this.child.kill('SIGKILL');
    return this.ended;
  }
}
