import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNERS } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { Glyph, type GlyphName } from './Glyph';

interface FieldWellProps {
  icon?: GlyphName;
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outline that typed and picked values share. */
export function FieldWell({
  icon,
  focused,
  invalid,
  children,
}: FieldWellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.well,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon && <Glyph name={icon} color={focused ? 'accent' : 'secondary'} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  well: {
    minHeight: 50,
    flexGrow: 1,
    paddingLeft: 14,
    paddingRight: 4,
    gap: 10,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.field,
  },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 3px ${palette.accentTint}`,
  },
  invalid: { borderColor: palette.danger },
}));
