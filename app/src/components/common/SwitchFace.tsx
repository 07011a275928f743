import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

export function SwitchFace({ value }: { value: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Switch
      value={value}
      focusable={false}
      thumbColor={palette.switchThumb}
      trackColor={{ true: palette.switchOn, false: palette.switchOff }}
      ios_backgroundColor={palette.switchOff}
    />
  );
}
