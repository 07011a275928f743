import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';

interface LateButtonsProps {
  /** On a turned page they would blink. */
  atOnce: boolean;
  children: ReactNode;
}

/** Leaves the screen's first frame to the notice's words, and keeps a button's room meanwhile. */
export function LateButtons({ atOnce, children }: LateButtonsProps): ReactNode {
  const isPainted = useAfterFirstFrame({ isUrgent: true });
  return isPainted || atOnce ? children : <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: SPACE.target } });
