import { cutToLength, LIMITS, type Notice } from '@notice-board/contract';
import { i18n } from '../i18n';

/** The body's text, or else its letters', or else what leads to them. */
export function shareTextOf(
  schoolName: string,
  notice: Pick<Notice, 'title' | 'bodyText' | 'attachments' | 'sourceUrl'>,
  letterTexts: readonly string[] = [],
): string {
  const text =
    notice.bodyText ||
    letterTexts.filter(Boolean).join('\n\n') ||
    [...notice.attachments.map(file => file.name), notice.sourceUrl].join('\n');
  const whole = `[${schoolName}] ${notice.title}\n\n${text}`.normalize('NFC');
  const cut = cutToLength(whole, LIMITS.shareTextLength);
  return cut === whole ? whole : cut + i18n.t('detail.continued');
}
