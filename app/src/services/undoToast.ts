import { i18n } from '../i18n';
import { postToast } from './toasts';

/** Confirms what one tap did, and lets another take it back. */
export function postUndoToast(title: string, undo: () => void): void {
  postToast({
    tone: 'success',
    icon: 'checkmark',
    title,
    message: i18n.t('common.undo'),
    onPress: undo,
  });
}
