import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

export type AppPressableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: the button role, the minimum touch target and a pressed state. */
export default function AppPressable({
  style,
  accessibilityRole = 'button',
  ...pressableProps
}: AppPressableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole={pressableProps.role ? undefined : accessibilityRole}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
