import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNERS, SHADOWS, type ColorName } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/usePalette';

interface SurfaceProps extends ViewProps {
  variant?: 'row' | 'detail' | 'large';
  /** Colours the left edge. */
  edge?: ColorName;
}

/** A card. */
export function Surface({
  variant = 'detail',
  edge,
  style,
  ...rest
}: SurfaceProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        styles[variant],
        edge && [styles.edged, { borderLeftColor: palette[edge] }],
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  row: { borderRadius: CORNERS.row, padding: 16, boxShadow: SHADOWS.row },
  detail: {
    borderRadius: CORNERS.detail,
    padding: 20,
    boxShadow: SHADOWS.detail,
  },
  large: { borderRadius: CORNERS.large, padding: 20, boxShadow: SHADOWS.large },
  edged: { borderLeftWidth: 4 },
}));
