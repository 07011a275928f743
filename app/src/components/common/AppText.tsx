import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  TYPE,
  WHOLE_WORDS,
  type ColorName,
  type TypeVariant,
} from '../../constants/theme';
import { useTextColors } from '../../hooks/usePalette';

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
  const colors = useTextColors();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        colors[color],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, ...WHOLE_WORDS },
  centered: { textAlign: 'center' },
});
