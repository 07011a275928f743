import { v4 as randomUuid } from 'uuid';
import { durableStorage } from './storage';

const KEY = 'v1/deviceId';

let current: Promise<string> | undefined;

async function readOrCreate(): Promise<string> {
  const stored = await durableStorage.getItem(KEY);
  if (stored) {
    return stored;
  }
  const id = randomUuid();
  await durableStorage.setItem(KEY, id);
  return id;
}

/** The install's only secret, made on first launch. */
export function deviceId(): Promise<string> {
  current ??= readOrCreate().catch(error => {
    current = undefined;
    throw error;
  });
  return current;
}

export async function discardDeviceId(): Promise<void> {
  await durableStorage.removeItem(KEY);
  current = undefined;
}
