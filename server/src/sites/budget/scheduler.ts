import { setMaxListeners } from 'node:events';
import { QueuedError } from '../errors';
import {
  JointDemand,
  LANES,
  type Asker,
  type Demand,
  type Lane,
} from './demand';
import { FairLine, type Owner } from './fairLine';
import { SHARES, type Rota } from './rota';

const BUSY_BACKLOG_SECONDS = 2;

/** Ends a request's wait: with its turn, or with the reason why it gets none. */
type Ticket = (refusal?: QueuedError) => void;

function ownerOf(asker: Asker): Owner {
  return asker.lane === 'parent'
    ? asker.deviceKey
    : asker.lane === 'background'
      ? asker.purpose
      : undefined;
}

/** Decides who gets the next request to one school server. */
export class Scheduler {
  readonly hosts = new Set<string>();
  private readonly lines: Record<Lane, FairLine<Ticket>> = {
    poll: new FairLine(),
    parent: new FairLine(),
    background: new FairLine(),
  };
  private lastTurn = 0;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly server: string,
    private readonly rota: Rota,
  ) {}

  /** Resolves when the request may go, and rejects once nobody wants it. */
  turn(demand: Demand): Promise<void> {
    return new Promise((resolve, reject) => {
      const leaves = new Set<() => void>();
      const end: Ticket = refusal => {
        stopWatching();
        leaves.forEach(leave => leave());
        return refusal ? reject(refusal) : resolve();
      };
      const dropIfUnwanted = (): void => {
        if (leaves.size === 0) {
          end(new QueuedError());
        }
      };
      const stopWatching = JointDemand.watch(demand, asker => {
        if (!asker.signal?.aborted) {
          const leave = this.standInLine(asker, end, () => {
            leave();
            leaves.delete(leave);
            dropIfUnwanted();
          });
          leaves.add(leave);
        }
      });
      dropIfUnwanted();
      if (!this.timer) {
        this.giveTurns();
      }
    });
  }

  /** The asker has seconds of requests in line, were its lane held to its share. */
  isBusyFor(asker: Asker): boolean {
    return (
      this.lines[asker.lane].heldBy(ownerOf(asker)) >
      BUSY_BACKLOG_SECONDS * this.rota.requestsPerSecond * SHARES[asker.lane]
    );
  }

  close(): void {
    clearTimeout(this.timer);
    for (const line of Object.values(this.lines)) {
      while (line.size > 0) {
        line.callNext()?.(new QueuedError());
      }
    }
  }

  /** Gives the way to leave. */
  private standInLine(
    asker: Asker,
    end: Ticket,
    onGiveUp: () => void,
  ): () => void {
    const { lane, signal } = asker;
    const remove = this.lines[lane].add(ownerOf(asker), refusal =>
      end(refusal),
    );
    const onLeave = asker.onLine?.();
    if (signal) {
      setMaxListeners(0, signal);
      signal.addEventListener('abort', onGiveUp);
    }
    return () => {
      remove();
      onLeave?.();
      signal?.removeEventListener('abort', onGiveUp);
    };
  }

  private giveTurns(): void {
    this.timer = undefined;
    const isWaiting = (lane: Lane): boolean => this.lines[lane].size > 0;
    for (let first; (first = LANES.find(isWaiting));) {
      const { number, at, lane } = this.rota.turnAfter(
        this.server,
        this.lastTurn,
      );
      const wait = at - Date.now();
      if (wait > 0) {
        this.timer = setTimeout(() => this.giveTurns(), Math.ceil(wait));
        return;
      }
      this.lastTurn = number;
      this.lines[lane && isWaiting(lane) ? lane : first].callNext()?.();
    }
  }
}
