import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNERS, SPACE, type Tone } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { usePalette } from '../../hooks/usePalette';
import { useSpoken } from '../../hooks/useSpoken';
import { Press } from '../animations/Press';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { TitleAndNote } from './TitleAndNote';

interface CalloutProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
}

/** A banner within the page. */
export function Callout({
  title,
  message,
  tone = 'info',
  icon = 'information-circle',
  action,
}: CalloutProps): ReactElement {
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
        {action && (
          <Press onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="row" color={tone}>
              {action.label}
            </AppText>
            <Glyph name="chevron-forward" size={16} color={tone} />
          </Press>
        )}
      </View>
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
  action: {
    minHeight: SPACE.target,
    maxWidth: '100%',
    marginBottom: -10,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
