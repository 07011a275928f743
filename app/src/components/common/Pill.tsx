import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNERS, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
  solid?: boolean;
}

export function Pill({
  label,
  tone = 'accent',
  solid,
}: PillProps): ReactElement {
  const palette = usePalette();
  const color = solid ? 'onAccent' : tone;
  const backgroundColor = solid ? palette[tone] : palette[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: CORNERS.detail,
  },
});
