import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => void | Promise<unknown>;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  readonly onPress: PressHandler;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The base of every control: a button role, pressed feedback and a double-tap guard. */
export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!result) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
