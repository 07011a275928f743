import { setMaxListeners } from 'node:events';
import { mapValues } from 'es-toolkit';
import { QueuedError } from '../errors';
import {
  JointDemand,
  LANES,
  type Asker,
  type Demand,
  type Lane,
} from './demand';
import { FairLine, TURNS_PER_VISIT, type Owner } from './fairLine';
import type { Pace } from './pace';
import { SHARES, type Shares, type Wants } from './shares';

const BUSY_BACKLOG_SECONDS = 2;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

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
  private nextTurn = 0;
  private pointer = 0;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly pace: Pace,
    private readonly shares: () => Shares,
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
        this.giveTurns(Date.now());
      }
    });
  }

  /** The asker has seconds of requests in line, were its lane held to its share. */
  isBusyFor(asker: Asker): boolean {
    return (
      this.lines[asker.lane].heldBy(ownerOf(asker)) >
      BUSY_BACKLOG_SECONDS * this.pace.perSecond * SHARES[asker.lane]
    );
  }

  wants(): Wants {
    return mapValues(this.lines, (line, lane) => {
      // A parent's request is usually the first of a few.
      const coming = line.size * (lane === 'parent' ? TURNS_PER_VISIT : 1);
      return {
        part: (line.callsPerSecond() + coming) / this.pace.perSecond,
        owners: Math.max(1, line.countOwners()),
      };
    });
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
    if (signal) {
      setMaxListeners(0, signal);
      signal.addEventListener('abort', onGiveUp);
    }
    return () => {
      remove();
      signal?.removeEventListener('abort', onGiveUp);
    };
  }

  private giveTurns(wantedSince: number): void {
    this.timer = undefined;
    const isWaiting = (lane: Lane): boolean => this.lines[lane].size > 0;
    for (let first; (first = LANES.find(isWaiting));) {
      const wait = this.pace.take(wantedSince);
      if (wait > 0) {
        this.timer = setTimeout(
          () => this.giveTurns(wantedSince),
          Math.ceil(wait),
        );
        return;
      }
      const entitled = this.nextEntitledLane();
      this.lines[
        entitled && isWaiting(entitled) ? entitled : first
      ].callNext()?.();
    }
  }

  /** Steps of the golden ratio fall evenly on any division of the circle. */
  private nextEntitledLane(): Lane | undefined {
    const shares = this.shares();
    this.pointer = (this.pointer + GOLDEN_RATIO) % 1;
    let left = this.pointer;
    return LANES.find(lane => (left -= shares[lane]) < 0);
  }
}
