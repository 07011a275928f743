import { send, type Failure } from '../services/http';
import { discardDeviceId } from '../services/identity';
import { durableStorage } from '../services/storage';
import { stateReplaced, store } from '../store';
import { withoutRegistering } from './callBackend';
import { withFamilyLock } from './familyLock';

async function erase(): Promise<Failure | undefined> {
  const { error } = await send({ url: '/devices/me', method: 'DELETE' });
  if (error && error.code !== 'unknown_device') {
    return error;
  }
  await durableStorage.clear();
  await discardDeviceId();
  store.dispatch(stateReplaced({}));
  return undefined;
}

/** Erases the device on the server, and only then on the phone. Gives the failure if the server was not told. */
export function eraseEverything(): Promise<Failure | undefined> {
  return withFamilyLock(() => withoutRegistering(erase));
}
