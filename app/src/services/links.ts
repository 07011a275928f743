import { Linking } from 'react-native';
import { isTablet } from 'react-native-device-info';
import { composeSms } from './sms';
import { postToast } from './toasts';
import { i18n } from '../i18n';

function complain(title: string): void {
  postToast({ tone: 'warning', title });
}

async function handOver(
  open: () => Promise<unknown>,
  complaint: string,
): Promise<void> {
  try {
    await open();
  } catch {
    complain(complaint);
  }
}

/** Hands an attachment, the original post or a link in a body to the system. */
export function openLink(url: string): Promise<void> {
  return handOver(() => Linking.openURL(url), i18n.t('detail.cannotOpen'));
}

/** A tel: link fills in the dialer, and the parent starts the call. */
export async function openDialer(phone: string): Promise<void> {
  const complaint = i18n.t('detail.cannotCall');
  return isTablet()
    ? complain(complaint)
    : handOver(
        () => Linking.openURL(`tel:${phone.replace(/\D/g, '')}`),
        complaint,
      );
}

export function openSmsComposer(text: string): Promise<void> {
  return handOver(() => composeSms(text), i18n.t('detail.cannotSms'));
}
