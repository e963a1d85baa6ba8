import { useEffect, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';

const ENTRY_OFFSET = 48;
const SETTLE_DURATION_MS = 180;
const DISMISS_DISTANCE = 80;

interface SheetMotion {
  readonly translateY: Animated.Value;
  readonly dragHandlers: GestureResponderHandlers;
}

function animateToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: SETTLE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged far enough down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => animateToRest(translateY), [translateY]);

  const panResponder = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_event, { dy }) =>
      dy > DISMISS_DISTANCE ? onDismiss() : animateToRest(translateY),
    onPanResponderTerminate: () => animateToRest(translateY),
  });
  return { translateY, dragHandlers: panResponder.panHandlers };
}
