import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNERS, SPACE, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { AppButton, type AppButtonProps } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Glyph, type GlyphName } from '../common/Glyph';

interface StateMessageProps {
  title: string;
  message?: string;
  icon?: GlyphName;
  picture?: ReactNode;
  tone?: Tone;
  action?: AppButtonProps;
}

/** Fills the place of content that is empty or failed, and says what to do next. */
export function StateMessage({
  title,
  message,
  icon,
  picture,
  tone = 'accent',
  action,
}: StateMessageProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      {picture}
      {icon && (
        <View
          style={[styles.disc, { backgroundColor: palette[`${tone}Tint`] }]}
        >
          <Glyph name={icon} size={34} color={tone} />
        </View>
      )}
      <AppText variant="card" centered aria-live="polite">
        {title}
      </AppText>
      {!!message && (
        <AppText color="secondary" centered>
          {message}
        </AppText>
      )}
      {action && <AppButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.section,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: CORNERS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: 16, maxWidth: '100%', paddingHorizontal: 28 },
});
