import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { TitleAndNote } from './TitleAndNote';
import { SwitchFace } from './SwitchFace';

interface SwitchRowProps {
  label: string;
  /** For a screen reader, when the label leans on a heading above it. */
  spokenLabel?: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, since the system's own is too small for a thumb. */
export function SwitchRow({
  label,
  spokenLabel = label,
  hint,
  value,
  disabled,
  onValueChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={spokenLabel}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <TitleAndNote title={label} note={hint} />
      </View>
      <View aria-hidden style={[styles.face, disabled && styles.disabled]}>
        <SwitchFace value={value} />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    borderRadius: CORNERS.row,
    backgroundColor: palette.field,
  },
  pressed: { backgroundColor: palette.disc },
  words: { flex: 1 },
  face: { pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
}));
