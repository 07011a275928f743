import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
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

/** They share the width, and take a second line rather than hide one. */
export function Segments<Value extends string>({
  options,
  selected,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label, unread = 0 }) => (
        <Press
          key={value}
          role="tab"
          aria-selected={value === selected}
          aria-label={
            unread > 0 ? `${label} ${unread} ${t('notices.unread')}` : label
          }
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selected && styles.selected]}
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  segment: {
    minHeight: SPACE.target,
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: 14,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 4,
  },
  selected: { backgroundColor: palette.accent },
}));
