import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Press } from '../animations/Press';
import { AppText } from './AppText';
import { FieldWell } from './FieldWell';
import { Glyph, type GlyphName } from './Glyph';

interface PickerBoxProps {
  /** What a screen reader calls it. */
  label: string;
  icon: GlyphName;
  value?: string;
  detail?: string;
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A field whose value is picked elsewhere, such as in a sheet. */
export function PickerBox({
  label,
  icon,
  value,
  detail,
  placeholder,
  invalid,
  disabled,
  onPress,
}: PickerBoxProps): ReactElement {
  const shown = value ?? placeholder;
  return (
    <Press
      aria-label={`${label}: ${shown} ${detail ?? ''}`.trim()}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <FieldWell icon={icon} invalid={invalid}>
        <View style={styles.words}>
          <AppText variant="reading" color={value ? 'text' : 'secondary'}>
            {shown}
          </AppText>
          {!!detail && (
            <AppText variant="meta" color="secondary">
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.chevron}>
          <Glyph name="chevron-down" size={18} />
        </View>
      </FieldWell>
    </Press>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: 10 },
  chevron: { paddingRight: 10 },
});
