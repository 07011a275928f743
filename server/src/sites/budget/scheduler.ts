import { setMaxListeners } from 'node:events';
import { SECOND } from '@notice-board/contract';
import { clamp, mapValues } from 'es-toolkit';
import { QueuedError } from '../errors';
import {
  JointDemand,
  LANES,
  type Asker,
  type Demand,
  type Lane,
} from './demand';
import { FairLine, TURNS_PER_VISIT, type Owner } from './fairLine';
import { SHARES, type Shares, type Wants } from './shares';

const BUSY_BACKLOG_SECONDS = 2;
// Timers fire late. A turn may be taken this long after its time, and the gaps are wider to make up for it.
const LATENESS_MS = 25;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** A server's turns are evenly spaced and numbered by the wall clock, so all processes count them alike. */
interface Turns {
  perSecond: number;
  isOurs(turn: number, at: number): boolean;
  shares(): Shares;
}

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

  constructor(private readonly turns: Turns) {}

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
      BUSY_BACKLOG_SECONDS * this.turns.perSecond * SHARES[asker.lane]
    );
  }

  wants(): Wants {
    return mapValues(this.lines, (line, lane) => {
      // A parent's request is usually the first of a few.
      const coming = line.size * (lane === 'parent' ? TURNS_PER_VISIT : 1);
      return {
        part: (line.callsPerSecond() + coming) / this.turns.perSecond,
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
    const gap = (SECOND + LATENESS_MS) / this.turns.perSecond;
    for (let first; (first = LANES.find(isWaiting));) {
      const now = Date.now();
      const upcoming = Math.floor(now / gap) + 1;
      const turn = clamp(
        this.nextTurn,
        Math.ceil((now - LATENESS_MS) / gap),
        upcoming,
      );
      this.nextTurn = Math.min(turn + 1, upcoming);
      if (turn === upcoming || !this.turns.isOurs(turn, turn * gap)) {
        this.timer = setTimeout(
          () => this.giveTurns(),
          Math.max(1, Math.ceil(this.nextTurn * gap - now)),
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
    const shares = this.turns.shares();
    this.pointer = (this.pointer + GOLDEN_RATIO) % 1;
    let left = this.pointer;
    return LANES.find(lane => (left -= shares[lane]) < 0);
  }
}
