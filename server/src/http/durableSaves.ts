import type { onSendAsyncHookHandler } from 'fastify';
import type { Upkeep } from '../db/database';
import type { Api } from './api';

const READS = ['GET', 'HEAD'];

/**
 * A save that the phone was told of must outlive a power cut. This holds for the routes that are
 * added after it, but for the held ones: a lost acknowledgement only brings a push that the phone knows.
 */
export function makeSavesDurable(api: Api, upkeep: Upkeep): void {
  const untilOnDisk: onSendAsyncHookHandler = async (_request, reply) => {
    if (reply.statusCode < 400) {
      await upkeep.syncToDisk();
    }
  };
  api.addHook('onRoute', route => {
    const isSave = [route.method].flat().some(name => !READS.includes(name));
    if (isSave && !route.config?.isHeld) {
      route.onSend = [route.onSend ?? [], untilOnDisk].flat();
    }
  });
}
