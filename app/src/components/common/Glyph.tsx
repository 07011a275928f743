import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

export type GlyphName = IoniconsIconName;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** An icon. Screen readers skip it, so what it means belongs in a label nearby. */
export function Glyph({
  name,
  size = 20,
  color = 'secondary',
}: GlyphProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}
