import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';

/** react-native-web's switch holds an input, which would be a second control inside the row. */
export function SwitchFace({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: CORNERS.round,
    backgroundColor: palette.switchOff,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.switchOn },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: CORNERS.round,
    backgroundColor: palette.switchThumb,
  },
}));
