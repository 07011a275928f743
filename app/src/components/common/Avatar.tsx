import { cutToLength } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { childTone, CORNERS } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  /** The child's place in the family. */
  place: number;
}

export function Avatar({ name, place }: AvatarProps): ReactElement | null {
  const palette = usePalette();
  const tone = childTone(place);
  if (useLargeText()) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: palette[tone] }]}>
      <AppText variant="card" color="onAccent" maxFontSizeMultiplier={1.2}>
        {cutToLength(name, 1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    borderRadius: CORNERS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
