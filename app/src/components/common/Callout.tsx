import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNERS, type Tone } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { usePalette } from '../../hooks/usePalette';
import { useSpoken } from '../../hooks/useSpoken';
import { useTranslation } from '../../i18n';
import { DiscButton } from './DiscButton';
import { Glyph, type GlyphName } from './Glyph';
import { Inline } from './Inline';
import { TextAction, type Action } from './TextAction';
import { TitleAndNote } from './TitleAndNote';

interface CalloutProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: Action | Action[];
  onDismiss?: () => void;
}

/** A banner within the page. */
export function Callout({
  title,
  message,
  tone = 'info',
  icon = 'information-circle',
  action = [],
  onDismiss,
}: CalloutProps): ReactElement {
  const { t } = useTranslation();
  const actions = [action].flat();
  const palette = usePalette();
  const largeText = useLargeText();
  const isUrgent = tone === 'danger';
  useSpoken(isUrgent ? title : undefined);
  return (
    <View
      role={isUrgent ? 'alert' : 'status'}
      style={[
        styles.banner,
        {
          backgroundColor: palette[`${tone}Tint`],
          borderLeftColor: palette[tone],
        },
      ]}
    >
      {!largeText && <Glyph name={icon} color={tone} />}
      <View style={styles.words}>
        <TitleAndNote title={title} note={message} />
        {actions.length > 0 && (
          <Inline wrap gap={20} style={styles.actions}>
            {actions.map(offered => (
              <TextAction key={offered.label} tone={tone} {...offered} />
            ))}
          </Inline>
        )}
      </View>
      {onDismiss && (
        <DiscButton
          icon="close"
          variant="plain"
          label={`${t('common.close')}: ${title}`}
          onPress={() => onDismiss()}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: CORNERS.small,
    borderLeftWidth: 4,
  },
  words: { flex: 1, gap: 2 },
  actions: { rowGap: 0, marginBottom: -10 },
  dismiss: { margin: -10 },
});
