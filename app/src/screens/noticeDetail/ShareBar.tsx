import type { Notice, School } from '@notice-board/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph, type GlyphName } from '../../components/common/Glyph';
import { Inline } from '../../components/common/Inline';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { postToast } from '../../services/toasts';
import { SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useTranslation } from '../../i18n';
import { shareToKakaoTalk } from '../../services/kakaoTalk';
import { openDialer, openSmsComposer } from '../../services/links';
import { shareTextOf } from '../../utils/shareText';

interface ActionProps {
  icon: GlyphName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Action({ icon, label, ...press }: ActionProps): ReactElement {
  // Three labels in very large text would take half the screen from the notice.
  const iconOnly = useLargeText();
  return (
    <Press aria-label={label} {...press} style={styles.action}>
      <Glyph name={icon} size={iconOnly ? 32 : 22} color="accent" />
      {!iconOnly && (
        <AppText variant="badge" centered>
          {label}
        </AppText>
      )}
    </Press>
  );
}

export function ShareBar({
  notice,
  school,
}: {
  notice: Notice;
  school: School;
}): ReactElement {
  const { t } = useTranslation();
  const [isKakaoMissing, setKakaoMissing] = useState(false);

  function sendSms(): void {
    setKakaoMissing(false);
    openSmsComposer(shareTextOf(school.name, notice));
  }

  function sendKakao(): void {
    shareToKakaoTalk(shareTextOf(school.name, notice)).then(
      isInstalled => setKakaoMissing(!isInstalled),
      () => postToast({ tone: 'danger', title: t('notices.shareFailed') }),
    );
  }

  return (
    <Inline gap={SPACE.gap}>
      <Action
        icon="call"
        label={t('notices.call')}
        disabled={school.phone === ''}
        onPress={() => openDialer(school.phone)}
      />
      <Action
        icon="mail"
        label={t('notices.sms')}
        disabled={notice.withdrawn}
        onPress={sendSms}
      />
      <Action
        icon="chatbubble"
        label={t('notices.kakao')}
        disabled={notice.withdrawn}
        onPress={sendKakao}
      />
      <ConfirmDialog
        visible={isKakaoMissing}
        title={t('notices.noKakao')}
        message={t('notices.noKakaoTip')}
        confirmLabel={t('notices.sms')}
        onConfirm={sendSms}
        onCancel={() => setKakaoMissing(false)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SPACE.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
