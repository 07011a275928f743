import type { Logger } from 'pino';
import type { Job } from '../context';

/** Runs each job now and then at its interval. A pass that throws costs only itself. Gives the way to stop. */
export function startTimers(jobs: Job[], log: Logger): () => Promise<void> {
  const running = new Map<Promise<void>, Job>();
  const startPass = (job: Job): void => {
    if (!job.overlaps && [...running.values()].includes(job)) {
      return;
    }
    const pass = job
      .run()
      .catch(error => log.error({ err: error, job: job.name }, 'a pass failed'))
      .finally(() => running.delete(pass));
    running.set(pass, job);
  };
  const timers = jobs.map(job => setInterval(startPass, job.everyMs, job));
  jobs.forEach(startPass);
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.keys());
  };
}
