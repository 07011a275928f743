import { pino, stdTimeFunctions, type Logger } from 'pino';
import type { Settings } from '../settings';

export function createLog({ LOG_LEVEL }: Settings): Logger {
  return pino({
    level: LOG_LEVEL,
    timestamp: stdTimeFunctions.isoTime,
    // PostgreSQL's errors quote the failing row, which may hold a label, and carry their client's settings.
    redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
  });
}
