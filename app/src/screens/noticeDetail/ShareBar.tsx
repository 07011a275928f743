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
import { useTranslation } from '../../i18n';
import { shareToKakaoTalk } from '../../services/kakaoTalk';
import { openDialer, openSmsComposer } from '../../services/links';
import { shareTextOf } from '../../utils/shareText';
import type { Letter } from './letters';

interface ActionProps {
  icon: GlyphName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Action({ icon, label, ...press }: ActionProps): ReactElement {
  return (
    <Press aria-label={label} {...press} style={styles.action}>
      <Glyph name={icon} size={22} color="accent" />
      <AppText variant="badge" centered maxFontSizeMultiplier={1.75}>
        {label}
      </AppText>
    </Press>
  );
}

export function ShareBar({
  notice,
  letters,
  school,
}: {
  notice: Notice;
  letters: Letter[];
  school: School;
}): ReactElement {
  const { t } = useTranslation();
  const [isKakaoMissing, setKakaoMissing] = useState(false);

  const shareText = (): string =>
    shareTextOf(
      school.name,
      notice,
      letters.map(letter =>
        letter.state === 'ready' ? letter.content.text : '',
      ),
    );

  function sendSms(): void {
    setKakaoMissing(false);
    openSmsComposer(shareText());
  }

  function sendKakao(): void {
    shareToKakaoTalk(shareText()).then(
      isInstalled => setKakaoMissing(!isInstalled),
      () => postToast({ tone: 'danger', title: t('detail.shareFailed') }),
    );
  }

  return (
    <Inline gap={SPACE.gap}>
      <Action
        icon="call"
        label={t('detail.call')}
        disabled={school.phone === ''}
        onPress={() => openDialer(school.phone)}
      />
      <Action
        icon="mail"
        label={t('detail.sms')}
        disabled={notice.withdrawn}
        onPress={sendSms}
      />
      <Action
        icon="chatbubble"
        label={t('detail.kakao')}
        disabled={notice.withdrawn}
        onPress={sendKakao}
      />
      <ConfirmDialog
        visible={isKakaoMissing}
        title={t('detail.noKakao')}
        message={t('detail.noKakaoTip')}
        confirmLabel={t('detail.sms')}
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
