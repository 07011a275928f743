import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../../constants/theme';
import { Press } from '../animations/Press';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export interface Action {
  label: string;
  /** Leads the label, in place of the chevron after it. */
  icon?: GlyphName;
  onPress: () => void;
}

/** A button of words alone. */
export function TextAction({
  label,
  icon,
  tone = 'accent',
  onPress,
}: Action & { tone?: Tone }): ReactElement {
  return (
    <Press onPress={() => onPress()} style={styles.action}>
      {icon && <Glyph name={icon} size={17} color={tone} />}
      <AppText variant="row" color={tone}>
        {label}
      </AppText>
      {!icon && <Glyph name="chevron-forward" size={16} color={tone} />}
    </Press>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: SPACE.target,
    maxWidth: '100%',
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
