import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { Press, type PressProps } from '../animations/Press';
import { Glyph, type GlyphName } from './Glyph';

const GLYPH_COLORS = {
  disc: 'text',
  plain: 'secondary',
  onAccent: 'onBanner',
} as const;

interface DiscButtonProps extends Omit<PressProps, 'children'> {
  icon: GlyphName;
  label: string;
  variant?: keyof typeof GLYPH_COLORS;
  busy?: boolean;
}

export function DiscButton({
  icon,
  label,
  variant = 'disc',
  busy,
  style,
  ...rest
}: DiscButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = GLYPH_COLORS[variant];
  return (
    <Press
      {...rest}
      aria-label={label}
      aria-busy={busy}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, styles[variant]]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[color]} />
        ) : (
          <Glyph name={icon} color={color} />
        )}
      </View>
    </Press>
  );
}

const useStyles = themedStyles(palette => ({
  target: { width: SPACE.target, height: SPACE.target, padding: 4 },
  circle: {
    flex: 1,
    borderRadius: CORNERS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { backgroundColor: palette.disc },
  plain: {},
  onAccent: { backgroundColor: palette.onBannerDisc },
}));
