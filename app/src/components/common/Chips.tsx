import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from './Inline';
import { ToggleChip } from './ToggleChip';

interface ChipsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selected: Value | null | undefined;
  disabled?: boolean;
  onSelect: (value: Value) => void;
}

/** One choice among a few, all in sight. */
export function Chips<Value extends string | number>({
  label,
  options,
  selected,
  disabled,
  onSelect,
}: ChipsProps<Value>): ReactElement {
  return (
    <Inline wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <ToggleChip
          key={option.value}
          role="radio"
          label={option.label}
          checked={option.value === selected}
          disabled={disabled}
          onPress={() => onSelect(option.value)}
          style={styles.chip}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  // Three to a row, unless a label needs more.
  chip: { minWidth: '31.3%' },
});
