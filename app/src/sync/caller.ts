import { NO_ANSWER, send, type Call, type Outcome } from '../services/http';
import { store } from '../store';
import { connection } from '../store/connection';

/**
 * Makes calls as the present device. Once that device is erased nothing is sent or answered, so
 * work that was under way brings nothing back, to the server or the phone.
 */
export class Caller {
  readonly deviceId = store.getState().device.id;

  get isErased(): boolean {
    const { id, erasedIds } = store.getState().device;
    return id !== this.deviceId || erasedIds.includes(id);
  }

  async send<Data>(call: Call): Promise<Outcome<Data>> {
    const outcome = this.isErased
      ? NO_ANSWER
      : await send<Data>(call, this.deviceId);
    if (this.isErased) {
      return NO_ANSWER;
    }
    if (outcome === NO_ANSWER && !call.failsAlone && !call.signal?.aborted) {
      store.dispatch(connection.actions.lost());
    }
    return outcome;
  }
}
