import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import type { RelativePoint } from '../../components/DragSurface';
import { defineStyles } from '../../hooks/defineStyles';
import { SHADOWS } from '../../theme/metrics';

const DIAMETER = 104;
const RING_WIDTH = 8;
const ZOOM = 4;
/** From the touch to the magnifier's center, far enough to clear a fingertip. */
const TOUCH_OFFSET = 92;
const MARKER_SIZE = 16;

interface MagnifierProps {
  readonly uri: string;
  readonly photoSize: { readonly width: number; readonly height: number };
  readonly point: RelativePoint;
  readonly hex: string | null;
}

export function SampleMarker({ point }: { readonly point: RelativePoint }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.marker, { left: `${point.x * 100}%`, top: `${point.y * 100}%` }]} />;
}

/** Sits above the touch, or beside it near the top of the photo, so that the finger never hides it. */
export function Magnifier({
  uri,
  photoSize: { width, height },
  point,
  hex,
}: MagnifierProps): ReactNode {
  const styles = useStyles();
  const radius = DIAMETER / 2;
  const touchX = point.x * width;
  const touchY = point.y * height;
  const center =
    touchY >= TOUCH_OFFSET
      ? { x: Math.min(Math.max(touchX, radius), width - radius), y: touchY - TOUCH_OFFSET }
      : { x: touchX + (point.x < 0.5 ? TOUCH_OFFSET : -TOUCH_OFFSET), y: 0 };
  const imageFrame = {
    width: width * ZOOM,
    height: height * ZOOM,
    left: radius - RING_WIDTH - touchX * ZOOM,
    top: radius - RING_WIDTH - touchY * ZOOM,
  };

  return (
    <View
      testID="magnifier"
      style={[
        styles.ring,
        { left: center.x - radius, top: center.y - radius },
        hex !== null && { backgroundColor: hex },
      ]}
    >
      <View style={styles.lens}>
        <Image
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.image, imageFrame]}
        />
        <SampleMarker point={{ x: 0.5, y: 0.5 }} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  ring: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    padding: RING_WIDTH,
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.surround,
    boxShadow: `0 0 0 2px #FFFFFF, ${SHADOWS.high}`,
  },
  lens: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.surround,
  },
  image: { position: 'absolute' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: '#FFFFFF',
    boxShadow: '0 0 0 1px #000000',
  },
}));
