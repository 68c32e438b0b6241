import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { acceptTap } from './tapThrough';
import { TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and visibly pressed. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactNode {
  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (acceptTap({ label, timeMs: Date.now(), pageX, pageY })) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
