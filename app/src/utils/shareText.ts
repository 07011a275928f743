import { cutToLength, LIMITS, type Notice } from '@notice-board/contract';
import { i18n } from '../i18n';

export function shareTextOf(
  schoolName: string,
  { title, bodyText }: Pick<Notice, 'title' | 'bodyText'>,
): string {
  const whole = `[${schoolName}] ${title}\n\n${bodyText}`.normalize('NFC');
  const cut = cutToLength(whole, LIMITS.shareTextLength);
  return cut === whole ? whole : cut + i18n.t('notices.continued');
}
