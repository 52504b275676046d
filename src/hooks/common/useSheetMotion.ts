import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const INITIAL_OFFSET = 120;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in and lets it be dragged down. Reanimated skips the slide under Reduce Motion. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(INITIAL_OFFSET);

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      // The sheet returns in either case, because `onDismiss` may ask first and keep it open.
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, animatedStyle };
}
