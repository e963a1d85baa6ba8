import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 300;
const SHIELD_SIZE = 48;

interface PagePoint {
  readonly pageX: number;
  readonly pageY: number;
}

const shieldStore = createStore<{ point: PagePoint | null }>(() => ({ point: null }));

/** Absorbs further taps at a point for the length of a double tap. */
export function shieldPoint({ pageX, pageY }: PagePoint): void {
  // A press from a screen reader or a keyboard has no position.
  if (pageX > 0) shieldStore.setState({ point: { pageX, pageY } });
}

/**
 * Keeps the second half of a double tap off whatever the first half put under the finger. Each
 * full-screen layer, the app and a sheet, renders one as its last child.
 */
export function TapShield(): ReactNode {
  const { point } = useStore(shieldStore);
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => shieldStore.setState({ point: null }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[
        styles.shield,
        { left: point.pageX - SHIELD_SIZE / 2, top: point.pageY - SHIELD_SIZE / 2 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
