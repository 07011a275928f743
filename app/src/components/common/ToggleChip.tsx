import type { ReactElement } from 'react';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { Press, type PressProps } from '../animations/Press';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface ToggleChipProps extends Omit<PressProps, 'children'> {
  label: string;
  icon?: GlyphName;
  checked: boolean;
}

export function ToggleChip({
  label,
  icon,
  checked,
  style,
  ...rest
}: ToggleChipProps): ReactElement {
  const styles = useStyles();
  const color = checked ? 'onAccent' : 'neutral';
  return (
    <Press
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      {...rest}
      style={[styles.chip, checked && styles.checked, style]}
    >
      {icon && <Glyph name={icon} size={17} color={color} />}
      <AppText variant="row" color={color} centered>
        {label}
      </AppText>
    </Press>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    minHeight: SPACE.target,
    minWidth: SPACE.target,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
