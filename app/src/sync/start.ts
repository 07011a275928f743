import { laterMiddleware } from '../store';
import { loadState } from '../store/persistence';
import { finishWipe } from './eraseEverything';
import { reactions } from './reactions';

laterMiddleware.addMiddleware(reactions.middleware);

let starting: Promise<void> | undefined;

/** The screens and the background tasks both wait for this before they use the store. */
export function startStore(): Promise<void> {
  starting ??= loadState()
    .then(finishWipe)
    .catch(error => {
      starting = undefined;
      throw error;
    });
  return starting;
}
