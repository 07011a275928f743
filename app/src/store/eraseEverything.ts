import { send, type Failure } from '../services/http';
import { discardDeviceId } from '../services/identity';
import { keptStorage } from '../services/storage';
import { stateReplaced, store } from '.';
import { withoutRegistering } from './callBackend';
import { inFamilyTurn } from './familyTurn';

async function erase(): Promise<Failure | undefined> {
  const { error } = await send({ url: '/devices/me', method: 'DELETE' });
  if (error && error.code !== 'unknown_device') {
    return error;
  }
  await keptStorage.clear();
  await discardDeviceId();
  store.dispatch(stateReplaced({}));
  return undefined;
}

/** Erases the device on the server, and only then on the phone. Gives the failure if the server was not told. */
export function eraseEverything(): Promise<Failure | undefined> {
  return inFamilyTurn(() => withoutRegistering(erase));
}
