import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { INKS } from '../../constants/theme';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;

export interface PictureProps {
  uri: string;
  name: string;
  aspectRatio: number;
}

/** Starts as wide as the screen and at its top, which is how a long scanned letter is read. */
export function ZoomablePicture({
  uri,
  name,
  aspectRatio,
}: PictureProps): ReactElement {
  const { width, height: screenHeight } = useWindowDimensions();
  const height = width / aspectRatio;
  const view = useSharedValue({
    zoom: 1,
    x: 0,
    y: Math.max(0, height - screenHeight) / 2,
  });

  /** Zooms about a point on the screen, then shifts, and keeps the picture's edges from coming in. */
  function move(
    factor: number,
    aboutX: number,
    aboutY: number,
    shiftX: number,
    shiftY: number,
  ): void {
    'worklet';
    const before = view.get();
    const zoom = clamp(before.zoom * factor, 1, MOST_ZOOM);
    const along = (
      offset: number,
      about: number,
      shift: number,
      length: number,
      screen: number,
    ): number => {
      const pivot = about - screen / 2;
      const slack = Math.max(0, length * zoom - screen) / 2;
      return clamp(
        pivot + ((offset - pivot) * zoom) / before.zoom + shift,
        -slack,
        slack,
      );
    };
    view.set({
      zoom,
      x: along(before.x, aboutX, shiftX, width, width),
      y: along(before.y, aboutY, shiftY, height, screenHeight),
    });
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: event =>
        move(event.scaleChange, event.focalX, event.focalY, 0, 0),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: event => move(1, 0, 0, event.changeX, event.changeY),
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: event =>
        move(view.get().zoom > 1 ? 0 : TAP_ZOOM, event.x, event.y, 0, 0),
    }),
  );
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: view.value.x },
      { translateY: view.value.y },
      { scale: view.value.zoom },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View style={placement}>
          <Image
            source={{ uri }}
            accessible
            aria-label={name}
            resizeMethod="scale"
            style={[styles.picture, { width, height }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: INKS.paper },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
