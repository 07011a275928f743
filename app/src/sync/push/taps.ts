import { pushPayloadSchema, type PushPayload } from '@notice-board/contract';
import { noop } from 'es-toolkit';
import { Handlers, type PushHandler } from '../../services/push/gateway';
import { notifier } from '../../services/push/notifier';
import type { NotificationData } from '../../services/push/notifierTypes';
import { store } from '../../store';
import { alertLog } from '../../store/alertLog';
import { writeDurableState } from '../../store/persistence';
import { startStore } from '../start';

const handlers = new Handlers();
const waiting: PushPayload[] = [];
let queue = Promise.resolve();

function handOn(): void {
  if (handlers.all.size > 0) {
    waiting.splice(0).forEach(handlers.fire);
  }
}

async function accept(data: NotificationData): Promise<void> {
  const payload = pushPayloadSchema.safeParse({ ...data, data }).data;
  await startStore();
  const id = String(data?.reminderId ?? data?.noticeId);
  if (payload && !store.getState().alertLog.openedPushes.includes(id)) {
    waiting.push(payload);
    handOn();
    store.dispatch(alertLog.actions.opened(id));
    await writeDurableState();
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
