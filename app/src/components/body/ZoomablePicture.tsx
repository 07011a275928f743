import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { heightAt, type Size, type Strip } from '../../utils/pictureStrips';
import { StripStack } from './StripStack';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;
/** Without a limit, two quick swipes count as a double tap. */
const MOST_TAP_TRAVEL = 24;

export interface NamedPicture {
  strips: readonly Strip[];
  name: string;
}

/** One direction: the picture's length, the stage's, and how far the picture lies off centre. */
interface Axis {
  length: number;
  stage: number;
  offset: SharedValue<number>;
}

/** How far the picture can shift before its edge comes in. */
function slackOf({ length, stage }: Axis, zoom: number): number {
  'worklet';
  return Math.max(0, length * zoom - stage) / 2;
}

function shift(axis: Axis, distance: number, zoom: number): void {
  'worklet';
  const slack = slackOf(axis, zoom);
  axis.offset.set(clamp(axis.offset.get() + distance, -slack, slack));
}

function glide(axis: Axis, velocity: number, zoom: number): void {
  'worklet';
  const slack = slackOf(axis, zoom);
  axis.offset.set(withDecay({ velocity, clamp: [-slack, slack] }));
}

/** Starts as wide as the stage and at its top, which is how a long scanned letter is read. */
export function ZoomablePicture({
  strips,
  name,
  stage,
}: NamedPicture & { stage: Size }): ReactElement {
  const height = heightAt(stage.width, strips);
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(Math.max(0, height - stage.height) / 2);
  const across = { length: stage.width, stage: stage.width, offset: x };
  const down = { length: height, stage: stage.height, offset: y };

  function zoomAbout(wanted: number, pointX: number, pointY: number): void {
    'worklet';
    const next = clamp(wanted, 1, MOST_ZOOM);
    const growth = next / zoom.get() - 1;
    zoom.set(next);
    shift(across, growth * (x.get() + across.stage / 2 - pointX), next);
    shift(down, growth * (y.get() + down.stage / 2 - pointY), next);
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: event =>
        zoomAbout(zoom.get() * event.scaleChange, event.focalX, event.focalY),
    }),
    usePanGesture({
      averageTouches: true,
      enableTrackpadTwoFingerGesture: true,
      onBegin: () => {
        cancelAnimation(x);
        cancelAnimation(y);
      },
      onUpdate: event => {
        shift(across, event.changeX, zoom.get());
        shift(down, event.changeY, zoom.get());
      },
      onDeactivate: event => {
        glide(across, event.velocityX, zoom.get());
        glide(down, event.velocityY, zoom.get());
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: MOST_TAP_TRAVEL,
      onActivate: event =>
        zoomAbout(zoom.get() > 1 ? 1 : TAP_ZOOM, event.x, event.y),
    }),
  );
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.value },
      { translateY: y.value },
      { scale: zoom.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View style={placement}>
          <StripStack
            accessible
            role="img"
            aria-label={name}
            strips={strips}
            width={stage.width}
            mostZoom={MOST_ZOOM}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
