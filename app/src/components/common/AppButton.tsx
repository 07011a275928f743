import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CORNERS, SHADOWS } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { Press, type PressProps } from '../animations/Press';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

const LABEL_COLORS = {
  primary: 'onAccent',
  tinted: 'accent',
  outline: 'text',
  danger: 'danger',
} as const;

export interface AppButtonProps extends Omit<PressProps, 'children'> {
  label: string;
  icon?: GlyphName;
  variant?: keyof typeof LABEL_COLORS;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function AppButton({
  label,
  icon,
  variant = 'primary',
  busy,
  onPress,
  style,
  ...rest
}: AppButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Press
      aria-label={label}
      {...rest}
      aria-busy={busy}
      onPress={event => !busy && onPress?.(event)}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !busy && <Glyph name={icon} color={color} />}
      <AppText variant="row" color={color} centered>
        {label}
      </AppText>
    </Press>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: CORNERS.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  primary: { backgroundColor: palette.accent, boxShadow: SHADOWS.accent },
  tinted: { backgroundColor: palette.accentTint },
  outline: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
  },
  danger: { backgroundColor: palette.dangerTint },
}));
