import { pushPayloadSchema, type PushPayload } from '@notice-board/contract';
import { noop } from 'es-toolkit';
import { durableStorage } from '../storage';
import { Handlers, type PushHandler } from './gateway';
import { SeenIds } from './seenIds';
import { notifier } from './notifier';
import type { NotificationData } from './notifierTypes';

const handlers = new Handlers();
const opened = new SeenIds(durableStorage, 'v1/openedPushes');
const waiting: PushPayload[] = [];
let queue = Promise.resolve();

function handOn(): void {
  if (handlers.all.size > 0) {
    waiting.splice(0).forEach(handlers.fire);
  }
}

async function accept(data: NotificationData): Promise<void> {
  const payload = pushPayloadSchema.safeParse({ ...data, data }).data;
  const fresh = await opened.unknownAmong(
    payload ? [{ id: payload.data.noticeId }] : [],
  );
  if (payload && fresh.length > 0) {
    waiting.push(payload);
    handOn();
    await opened.add(fresh);
  }
}

/** One tap can be reported as an event, as the launch's cause, and again on the next start. It counts once. */
export function reportTap(data: NotificationData): Promise<void> {
  queue = queue.then(() => accept(data)).catch(noop);
  return queue;
}

/** Also hands over the taps that came before the screens were ready. */
export function onTap(handler: PushHandler): () => void {
  const unsubscribe = handlers.subscribe(handler);
  handOn();
  notifier.launchingTap().then(reportTap, noop);
  return unsubscribe;
}
