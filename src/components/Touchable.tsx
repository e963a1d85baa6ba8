import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { blockTapsAt } from './DoubleTapBlocker';

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => void | Promise<unknown>;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  readonly onPress: PressHandler;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  /** Set for a button that users tap repeatedly on purpose, such as a stepper's. */
  readonly isRepeatable?: boolean;
}

/** The base of every control: a button role, pressed feedback and a double-tap guard. */
export function Touchable({
  onPress,
  role = 'button',
  isRepeatable,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isPendingRef = useRef(false);

  function handlePress(event?: GestureResponderEvent): void {
    if (isPendingRef.current) return;
    if (event && role === 'button' && !isRepeatable) blockTapsAt(event.nativeEvent);
    const result = onPress();
    if (!result) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      role={role}
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
