import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { haptics } from '@/services/haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** For a button that stays on, such as a chip. */
  selected?: boolean;
  /** For a control whose action gives its own haptic. */
  silent?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const spring = { duration: 180, dampingRatio: 0.8 };

export function Tappable({
  label,
  onPress,
  selected,
  silent,
  disabled,
  style,
  ...rest
}: TappableProps): ReactNode {
  const pressure = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.03 * pressure.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      // Phones read the first of these two, and browsers the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      disabled={disabled}
      onPressIn={() => pressure.set(withSpring(1, spring))}
      onPressOut={() => pressure.set(withSpring(0, spring))}
      onPress={() => {
        if (!silent) haptics.tap();
        onPress();
      }}
      {...rest}
      style={[style, disabled && { opacity: 0.45 }, feedback]}
    />
  );
}
