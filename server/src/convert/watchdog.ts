import { MOST_WORKER_BYTES } from './limits';

const server = process.ppid;

// A thread of its own, since a decoder that hangs or swells never lets the worker's timers run.
setInterval(() => {
  if (
    process.memoryUsage.rss() > MOST_WORKER_BYTES ||
    process.ppid !== server
  ) {
    process.kill(process.pid, 'SIGKILL');
  }
}, 25);
