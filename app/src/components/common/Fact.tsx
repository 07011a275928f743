import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Inline } from './Inline';

interface FactProps {
  icon: GlyphName;
  text: string;
  color?: ColorName;
}

/** A short detail, such as a date, led by its icon. */
export function Fact({
  icon,
  text,
  color = 'secondary',
}: FactProps): ReactElement {
  return (
    <Inline gap={3} style={styles.fact}>
      <Glyph name={icon} size={13} color={color} />
      <AppText variant="meta" color={color}>
        {text}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({ fact: { maxWidth: '100%' } });
