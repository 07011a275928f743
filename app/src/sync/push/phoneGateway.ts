import { AppState } from 'react-native';
import { stopAll } from '../../services/lifecycle';
import type { PushGateway } from '../../services/push/gateway';
import { notifier } from '../../services/push/notifier';
import { isOpen, keepListening, messages } from './pushLoop';
import { onTap } from './taps';

// With no vendor there is no address to send to: the token only says that this phone syncs.
const TOKEN = 'sync';

function listenWhileOpen(): () => void {
  let release: (() => void) | undefined;
  const follow = (state: string | null | undefined): void => {
    if (isOpen(state)) {
      release ??= keepListening();
    } else {
      release?.();
      release = undefined;
    }
  };
  follow(AppState.currentState);
  const changes = AppState.addEventListener('change', follow);
  return () => {
    changes.remove();
    release?.();
  };
}

export const phoneGateway: PushGateway = {
  register: async (options = { prompt: true }) =>
    (await notifier.isAllowed(options)) ? TOKEN : null,
  onOpen: onTap,
  onMessage: handler => stopAll(messages.subscribe(handler), listenWhileOpen()),
};
