import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DragSurface, type RelativePoint } from '../../components/DragSurface';
import { defineStyles } from '../../hooks/defineStyles';
import type { Photo } from '../../services/photos';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { Magnifier, SampleMarker } from './Magnifier';

const MAX_WINDOW_HEIGHT_FRACTION = 0.4;
const CENTER: RelativePoint = { x: 0.5, y: 0.5 };

/** Screen reader actions that move the sampled point. */
const POINT_ACTIONS = [
  { name: 'activate', label: 'Sample', deltaX: 0, deltaY: 0 },
  { name: 'left', label: 'Sample further left', deltaX: -0.1, deltaY: 0 },
  { name: 'right', label: 'Sample further right', deltaX: 0.1, deltaY: 0 },
  { name: 'up', label: 'Sample further up', deltaX: 0, deltaY: -0.1 },
  { name: 'down', label: 'Sample further down', deltaX: 0, deltaY: 0.1 },
];

interface PhotoCanvasProps {
  readonly photo: Photo;
  readonly point: RelativePoint | null;
  readonly hex: string | null;
  readonly onPoint: (point: RelativePoint) => void;
}

/** Shows a photo scaled to fit, and reports the points touched inside it. */
export function PhotoCanvas({ photo, point, hex, onPoint }: PhotoCanvasProps): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [maxWidth, setMaxWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  const { width, height } = photo.pixels;
  const scale = Math.min(maxWidth / width, maxHeight / height);
  // A thin panorama is stretched to stay touchable.
  const size = {
    width: Math.max(MIN_TOUCH_SIZE, width * scale),
    height: Math.max(MIN_TOUCH_SIZE, height * scale),
  };

  function reportIfInside({ x, y }: RelativePoint): void {
    if (x >= 0 && x < 1 && y >= 0 && y < 1) onPoint({ x, y });
  }

  function movePoint(actionName: string): void {
    const action = POINT_ACTIONS.find(({ name }) => name === actionName);
    const { x, y } = point ?? CENTER;
    if (action) reportIfInside({ x: x + action.deltaX, y: y + action.deltaY });
  }

  return (
    <View
      style={styles.surround}
      onLayout={(event) => setMaxWidth(event.nativeEvent.layout.width - 2 * SPACING.sm)}
    >
      {maxWidth > 0 && (
        <DragSurface
          accessible
          role="img"
          aria-label="Photo"
          accessibilityActions={POINT_ACTIONS}
          onAccessibilityAction={(event) => movePoint(event.nativeEvent.actionName)}
          style={size}
          onPoint={(nextPoint) => {
            setIsDragging(true);
            reportIfInside(nextPoint);
          }}
          onRelease={() => setIsDragging(false)}
        >
          <View style={[StyleSheet.absoluteFill, styles.layers]}>
            <Image source={{ uri: photo.dataUri }} resizeMode="stretch" style={size} />
            {point && <SampleMarker point={point} />}
            {point && isDragging && (
              <Magnifier uri={photo.dataUri} photoSize={size} point={point} hex={hex} />
            )}
          </View>
        </DragSurface>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  surround: {
    zIndex: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.surround,
  },
  layers: { pointerEvents: 'none' },
}));
