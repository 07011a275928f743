import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { Press } from '../animations/Press';
import { AppText } from './AppText';
import { Pill } from './Pill';

export interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string; unread?: number }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** They share the width, and scroll sideways when they need more. */
export function Segments<Value extends string>({
  options,
  selected,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.row}>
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
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexGrow: 0,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', padding: 3 },
  segment: {
    minHeight: SPACE.target,
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  selected: { backgroundColor: palette.accent },
}));
