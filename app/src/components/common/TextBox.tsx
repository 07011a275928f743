import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TYPE } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { FieldWell } from './FieldWell';
import type { GlyphName } from './Glyph';

export interface TextBoxProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  /** What a screen reader calls it. */
  label: string;
  icon?: GlyphName;
  invalid?: boolean;
  trailing?: ReactNode;
}

export function TextBox({
  label,
  icon,
  invalid,
  trailing,
  ...rest
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldWell icon={icon} focused={focused} invalid={invalid}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.text }]}
      />
      {trailing}
    </FieldWell>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 8,
    paddingHorizontal: 0,
    fontSize: TYPE.reading.fontSize,
    // The well's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
