import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS, SHADOWS, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { useSpoken } from '../../hooks/useSpoken';
import { useTranslation } from '../../i18n';
import { Entrance } from '../animations/Entrance';
import { Press } from '../animations/Press';
import { TitleAndNote } from '../common/TitleAndNote';
import { DiscButton } from '../common/DiscButton';
import { Glyph } from '../common/Glyph';
import type { PostedToast } from '../../services/toasts';

const USUAL_DURATION_MS = 3500;

interface ToastSlipProps {
  toast: PostedToast;
}

export function ToastCard({ toast }: ToastSlipProps): ReactElement {
  const {
    title,
    message,
    tone = 'success',
    onPress,
    dismiss,
    durationMs = USUAL_DURATION_MS,
  } = toast;
  const icon =
    toast.icon ?? (tone === 'success' ? 'checkmark-circle' : 'alert-circle');
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const largeText = useLargeText();
  useSpoken(message ? `${title}. ${message}` : title);

  useEffect(() => {
    if (Number.isFinite(durationMs)) {
      const timer = setTimeout(dismiss, durationMs);
      return () => clearTimeout(timer);
    }
  }, [dismiss, durationMs]);

  const content = (
    <>
      {!largeText && (
        <View
          style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}
        >
          <Glyph name={icon} size={22} color={tone} />
        </View>
      )}
      <View style={styles.words}>
        <TitleAndNote title={title} note={message} />
      </View>
    </>
  );

  return (
    <Entrance
      role="alert"
      rise={-24}
      style={[styles.slip, { borderLeftColor: palette[tone] }]}
    >
      {onPress ? (
        <Press
          style={styles.content}
          onPress={() => {
            dismiss();
            onPress();
          }}
        >
          {content}
        </Press>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <DiscButton
        icon="close"
        variant="plain"
        label={t('common.close')}
        onPress={dismiss}
      />
    </Entrance>
  );
}

const useStyles = themedStyles(palette => ({
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: CORNERS.tile,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.toast,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.gap,
    paddingRight: 0,
  },
  tile: { padding: 11, borderRadius: CORNERS.row },
  words: { flex: 1 },
}));
