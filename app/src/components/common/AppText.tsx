import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { TYPE, type ColorName, type TypeVariant } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

// Browsers otherwise break Korean lines in the middle of a word.
const WHOLE_WORDS = {
  wordBreak: 'keep-all',
  overflowWrap: 'anywhere',
} as TextStyle;

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, ...Platform.select({ web: WHOLE_WORDS }) },
  centered: { textAlign: 'center' },
});
