import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { Tone } from '../constants/theme';

interface ToastContent {
  /** A toast with the same key is reworded in place. */
  key?: string;
  title: string;
  message?: string;
  /** The start of a longer text, cut to two lines. */
  excerpt?: string;
  tone?: Tone;
  icon?: IoniconsIconName;
  /** Makes the toast a button. */
  onPress?: () => void;
  /** `Infinity` keeps it until it is tapped or closed. */
  durationMs?: number;
}

export interface PostedToast extends ToastContent {
  key: string;
  isLeaving?: boolean;
}

export const LEAVING_MS = 300;

let posted: readonly PostedToast[] = [];
let nextKey = 0;
const hosts = new Map<string, () => void>();
let measuredHeight = 0;
const heightWatchers = new Set<() => void>();

function publish(toasts: readonly PostedToast[]): void {
  posted = toasts;
  [...hosts.values(), ...heightWatchers].forEach(onChange => onChange());
}

/** Shows a toast, from inside React or outside it. */
export function postToast(content: ToastContent): void {
  const toast = { ...content, key: content.key ?? String(nextKey++) };
  publish(
    posted.some(other => other.key === toast.key)
      ? posted.map(other => (other.key === toast.key ? toast : other))
      : [toast, ...posted],
  );
}

export function isPosted(key: string): boolean {
  return posted.some(toast => toast.key === key && !toast.isLeaving);
}

export function dismissToast(key: string): void {
  const shown = posted.find(toast => toast.key === key && !toast.isLeaving);
  if (shown) {
    const leaving = { ...shown, isLeaving: true };
    publish(posted.map(toast => (toast === shown ? leaving : toast)));
    setTimeout(() => {
      // By now it may have been posted again, or gone with its host.
      if (posted.includes(leaving)) {
        publish(posted.filter(toast => toast !== leaving));
      }
    }, LEAVING_MS);
  }
}

/** Adds a place where toasts are drawn, and gives the way to remove it. The toasts go with the last one. */
export function hostToasts(hostId: string, onChange: () => void): () => void {
  hosts.set(hostId, onChange);
  publish(posted);
  return () => {
    hosts.delete(hostId);
    publish(hosts.size > 0 ? posted : []);
  };
}

/** Newest first, and only for the latest host, which lies over the others. */
export function toastsFor(hostId: string): readonly PostedToast[] | undefined {
  return [...hosts.keys()].at(-1) === hostId ? posted : undefined;
}

export const isLasting = (toast: PostedToast): boolean =>
  toast.durationMs === Infinity;

/** How tall the toasts that stay are together. */
export const lastingHeight = (): number =>
  posted.some(isLasting) ? measuredHeight : 0;

export function noteLastingHeight(height: number): void {
  measuredHeight = height;
  heightWatchers.forEach(onChange => onChange());
}

export function watchLastingHeight(onChange: () => void): () => void {
  heightWatchers.add(onChange);
  return () => heightWatchers.delete(onChange);
}
