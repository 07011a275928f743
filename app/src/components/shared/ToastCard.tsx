import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS, SHADOWS, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { useSpoken } from '../../hooks/useSpoken';
import { useTranslation } from '../../i18n';
import { Entrance } from '../animations/Entrance';
import { Press } from '../animations/Press';
import { AppText } from '../common/AppText';
import { TitleAndNote } from '../common/TitleAndNote';
import { DiscButton } from '../common/DiscButton';
import { Glyph } from '../common/Glyph';
import { dismissToast, type PostedToast } from '../../services/toasts';

const USUAL_DURATION_MS = 3500;

export function ToastCard({ toast }: { toast: PostedToast }): ReactElement {
  const {
    key,
    title,
    message,
    excerpt,
    tone = 'success',
    onPress,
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
      const timer = setTimeout(() => dismissToast(key), durationMs);
      return () => clearTimeout(timer);
    }
  }, [key, durationMs]);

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
        {!!excerpt && (
          <AppText variant="meta" color="secondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <Entrance
      role="alert"
      rise={-24}
      style={[styles.card, { borderLeftColor: palette[tone] }]}
    >
      {onPress ? (
        <Press
          style={styles.content}
          onPress={() => {
            if (!toast.isLeaving) {
              dismissToast(key);
              onPress();
            }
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
        onPress={() => dismissToast(key)}
      />
    </Entrance>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: CORNERS.tile,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
    // The ring parts the coloured edge from an indigo hero behind it.
    boxShadow: `0 0 0 1px ${palette.card}, ${SHADOWS.toast}`,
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
