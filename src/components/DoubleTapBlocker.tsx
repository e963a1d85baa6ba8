import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 300;
const BLOCKED_AREA_SIZE = 48;

interface PagePoint {
  readonly pageX: number;
  readonly pageY: number;
}

const blockedPointStore = createStore<{ point: PagePoint | null }>(() => ({ point: null }));

/** Absorbs further taps at a point for the length of a double tap. */
export function blockTapsAt({ pageX, pageY }: PagePoint): void {
  // A press from a screen reader or a keyboard has no position.
  if (pageX > 0) blockedPointStore.setState({ point: { pageX, pageY } });
}

/**
 * Keeps the second half of a double tap off whatever the first half put under the finger. Each
 * full-screen layer, the app and a sheet, renders one as its last child.
 */
export function DoubleTapBlocker(): ReactNode {
  const { point } = useStore(blockedPointStore);
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(
      () => blockedPointStore.setState({ point: null }),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[
        styles.overlay,
        { left: point.pageX - BLOCKED_AREA_SIZE / 2, top: point.pageY - BLOCKED_AREA_SIZE / 2 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: BLOCKED_AREA_SIZE, height: BLOCKED_AREA_SIZE },
});
