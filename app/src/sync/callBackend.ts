import type { DeviceRegistration } from '@notice-board/contract';
import { Platform } from 'react-native';
import { currentLocale } from '../i18n';
import { send, type Call, type Outcome } from '../services/http';
import { deviceId } from '../services/identity';
import { connection } from '../store/connection';
import { family } from '../store/family';
import { storeKeptState } from '../store/persistence';
import { settings } from '../store/settings';
import { stateOf, type State, type StoreAccess } from '../store/state';

export function registrationOf(state: State): Omit<DeviceRegistration, 'id'> {
  return {
    platform: Platform.OS as DeviceRegistration['platform'],
    pushToken: state.settings.pushToken ?? null,
    locale: currentLocale(),
  };
}

export async function register(access: StoreAccess): Promise<Outcome<unknown>> {
  const registration = registrationOf(stateOf(access));
  const outcome = await send({
    url: '/devices',
    method: 'POST',
    data: { id: await deviceId(), ...registration },
  });
  if (!outcome.error) {
    access.dispatch(
      settings.actions.changed({
        sentRegistration: JSON.stringify(registration),
      }),
    );
  }
  return outcome;
}

let introduction: Promise<Outcome<unknown>> | undefined;

/** The students are first noted as still to be restored, or the server's empty list would replace them. */
async function introduceDevice(access: StoreAccess): Promise<Outcome<unknown>> {
  access.dispatch(family.actions.forgottenByServer());
  await storeKeptState(() => stateOf(access));
  return register(access);
}

let isErasing = false;

/** While the device is being erased, a call that finds it unknown must not bring it back. */
export async function withoutRegistering<Result>(
  erase: () => Promise<Result>,
): Promise<Result> {
  isErasing = true;
  return erase().finally(() => (isErasing = false));
}

/** Every call goes through here. It registers a device that the server does not know, and notes being offline. */
export async function callBackend<Data>(
  call: Call,
  access: StoreAccess,
): Promise<Outcome<Data>> {
  let outcome = stateOf(access).settings.sentRegistration
    ? await send<Data>(call)
    : undefined;
  if (!outcome || (outcome.error?.code === 'unknown_device' && !isErasing)) {
    introduction ??= introduceDevice(access).finally(
      () => (introduction = undefined),
    );
    const { error } = await introduction;
    outcome = error ? { error } : await send<Data>(call);
  }
  // A held request is cut off for many reasons that are no outage.
  if (!call.signal) {
    access.dispatch(
      connection.actions.judged({ offline: Boolean(outcome.error?.offline) }),
    );
  }
  return outcome;
}
