import type { Tone } from '../constants/theme';
import type { GlyphName } from '../components/common/Glyph';

export interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: GlyphName;
  /** Makes the toast a button. */
  onPress?: () => void;
  /** `Infinity` keeps it until it is tapped or closed. */
  durationMs?: number;
}

export interface PostedToast extends ToastContent {
  key: number;
  dismiss: () => void;
}

let posted: readonly PostedToast[] = [];
let nextKey = 0;
const watchers = new Set<() => void>();

function publish(toasts: readonly PostedToast[]): void {
  posted = toasts;
  watchers.forEach(watcher => watcher());
}

/** Shows a toast, from inside React or outside it. Gives the function that takes it away. */
export function postToast(content: ToastContent): () => void {
  const key = nextKey++;
  const dismiss = (): void =>
    publish(posted.filter(toast => toast.key !== key));
  publish([{ ...content, key, dismiss }, ...posted]);
  return dismiss;
}

export function dismissToasts(): void {
  publish([]);
}

/** Newest first. */
export function postedToasts(): readonly PostedToast[] {
  return posted;
}

export function watchToasts(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}
