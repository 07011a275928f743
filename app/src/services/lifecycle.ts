import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { BACKEND_URL } from './backendUrl';

// Our own calls tell whether the backend answers. The library's probe would ask a Google host.
NetInfo.configure({
  reachabilityUrl: `${BACKEND_URL}/health`,
  reachabilityShouldRun: () => false,
});

/** Calls back when the network is lost, gained or swapped. Gives the way to stop. */
export function onNetworkChange(
  handler: (isConnected: boolean) => void,
): () => void {
  let before: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const now = `${type} ${isConnected}`;
    if (before === undefined ? isConnected === false : now !== before) {
      handler(isConnected !== false);
    }
    before = now;
  });
}

export function onResume(handler: () => void): () => void {
  const changes = AppState.addEventListener(
    'change',
    state => state === 'active' && handler(),
  );
  return () => changes.remove();
}

/** A run that fails is simply made again at the next resume. */
export function nowAndOnResume(task: () => Promise<void>): () => void {
  // Runs take turns: Android reports the resume after a system dialog before it reports the answer.
  let runs = Promise.resolve();
  const run = (): unknown => (runs = runs.then(task).catch(noop));
  run();
  return onResume(run);
}

export function stopAll(...stops: (() => void)[]): () => void {
  return () => stops.forEach(stop => stop());
}
