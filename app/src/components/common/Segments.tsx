import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { Press } from '../animations/Press';
import { AppText } from './AppText';
import { Pill } from './Pill';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string; unread?: number }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  selected,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideBySide = !useLargeText();
  return (
    <View role="tablist" style={[styles.track, sideBySide && styles.row]}>
      {options.map(({ value, label, unread = 0 }) => (
        <Press
          key={value}
          role="tab"
          aria-selected={value === selected}
          aria-label={
            unread > 0 ? `${label} ${unread} ${t('notices.unread')}` : label
          }
          onPress={() => onSelect(value)}
          style={[
            styles.segment,
            sideBySide && styles.equal,
            value === selected && styles.selected,
          ]}
        >
          <AppText
            variant="row"
            color={value === selected ? 'onAccent' : 'secondary'}
            centered
          >
            {label}
          </AppText>
          {unread > 0 && <Pill label={String(unread)} />}
        </Press>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    padding: 4,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: SPACE.target,
    padding: 6,
    borderRadius: 14,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  equal: { flex: 1 },
  selected: { backgroundColor: palette.accent },
}));
