import type { ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { useTranslation } from '../../i18n';
import { openLink } from '../../services/links';

// React Native's `URL` takes an `@` in the path for the end of a user name, and would name the wrong host.
const WEB_HOST = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/i;

/** A code on the phone's own screen cannot be scanned, so each becomes a button. */
export function QrLinks({
  links,
}: {
  links: readonly string[];
}): ReactElement[] {
  const { t } = useTranslation();
  const webLinks = links.filter(link => WEB_HOST.test(link));
  return webLinks.map((link, index) => (
    <AppButton
      key={link}
      variant="tinted"
      icon="qr-code-outline"
      role="link"
      label={t(
        webLinks.length > 1 ? 'detail.numberedQrLink' : 'detail.qrLink',
        {
          host: WEB_HOST.exec(link)?.[1],
          number: index + 1,
        },
      )}
      onPress={() => openLink(link)}
    />
  ));
}
