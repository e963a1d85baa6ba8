import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { convertHsvToHex, type Hsv } from '../../domain/color/hsv';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { DragSurface, type RelativePoint } from '../DragSurface';
import { Column } from '../layout/Flex';

const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360];
const THUMB_DIAMETER = 28;
const HUE_TRACK_HEIGHT = 20;

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function getPureHueHex(hue: number): string {
  return convertHsvToHex({ hue, saturation: 1, value: 1 });
}

function Thumb({ x, y, hex }: RelativePoint & { readonly hex: string }): ReactNode {
  return (
    <View
      style={[styles.thumb, { left: `${x * 100}%`, top: `${y * 100}%`, backgroundColor: hex }]}
    />
  );
}

interface ColorPickerProps {
  readonly color: Hsv;
  readonly onChange: (color: Hsv) => void;
}

/** A saturation and value field over a hue slider. Screen reader users type a hex instead. */
export function ColorPicker({ color, onChange }: ColorPickerProps): ReactNode {
  const hueHex = getPureHueHex(color.hue);
  return (
    <Column aria-hidden gap="xs">
      <DragSurface
        testID="saturation-value-field"
        style={styles.field}
        onPoint={({ x, y }) =>
          onChange({ ...color, saturation: clampFraction(x), value: 1 - clampFraction(y) })
        }
      >
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="saturation" x1="0" y1="0" x2="1" y2="0">
              <Stop offset={0} stopColor="#FFFFFF" />
              <Stop offset={1} stopColor={hueHex} />
            </LinearGradient>
            <LinearGradient id="value" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor="#000000" stopOpacity={0} />
              <Stop offset={1} stopColor="#000000" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" rx={RADII.md} fill="url(#saturation)" />
          <Rect width="100%" height="100%" rx={RADII.md} fill="url(#value)" />
        </Svg>
        <Thumb x={color.saturation} y={1 - color.value} hex={convertHsvToHex(color)} />
      </DragSurface>
      <DragSurface
        testID="hue-slider"
        style={styles.slider}
        onPoint={({ x }) => onChange({ ...color, hue: 360 * clampFraction(x) })}
      >
        <Svg width="100%" height={HUE_TRACK_HEIGHT}>
          <Defs>
            <LinearGradient id="hue" x1="0" y1="0" x2="1" y2="0">
              {HUE_STOPS.map((hue) => (
                <Stop key={hue} offset={hue / 360} stopColor={getPureHueHex(hue)} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" rx={HUE_TRACK_HEIGHT / 2} fill="url(#hue)" />
        </Svg>
        <Thumb x={color.hue / 360} y={0.5} hex={hueHex} />
      </DragSurface>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { height: 180 },
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginLeft: -THUMB_DIAMETER / 2,
    marginTop: -THUMB_DIAMETER / 2,
    borderRadius: THUMB_DIAMETER / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.6)',
  },
});
