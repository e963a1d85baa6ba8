import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A position as fractions of a surface's size. It lies outside 0 to 1 once a drag leaves it. */
export interface RelativePoint {
  readonly x: number;
  readonly y: number;
}

interface DragSurfaceProps extends ViewProps {
  readonly onPoint: (point: RelativePoint) => void;
  readonly onRelease?: () => void;
}

/** Reports the position of a tap or drag, and takes precedence over an enclosing scroll view. */
export function DragSurface({
  onPoint,
  onRelease,
  ...viewProps
}: PropsWithChildren<DragSurfaceProps>): ReactNode {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const reportPoint = ({ x, y }: { x: number; y: number }): void =>
    onPoint({ x: x / size.width, y: y / size.height });
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(reportPoint)
    .onStart(reportPoint)
    .onUpdate(reportPoint)
    .onFinalize(() => onRelease?.());

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...viewProps}
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      />
    </GestureDetector>
  );
}
