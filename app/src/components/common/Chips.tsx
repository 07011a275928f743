import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { Press } from '../animations/Press';
import { AppText } from './AppText';

interface ChipsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selected: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** One choice among a few, all in sight. */
export function Chips<Value extends string>({
  label,
  options,
  selected,
  onSelect,
}: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selected;
        return (
          <Press
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText
              variant="row"
              color={isSelected ? 'onAccent' : 'neutral'}
              centered
            >
              {option.label}
            </AppText>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: SPACE.target,
    // Three to a row, unless a label needs more.
    minWidth: '31.3%',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    justifyContent: 'center',
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
