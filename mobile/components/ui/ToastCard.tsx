import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { TOAST_LIFETIME_MS, type ShownToast } from '@/services/toast';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToastCardProps extends ShownToast {
  onDone: () => void;
}

const drain = { from: { transform: [{ scaleX: 1 }] }, to: { transform: [{ scaleX: 0 }] } };

export function ToastCard({
  message,
  action,
  tone,
  compact,
  number,
  onDone,
}: ToastCardProps): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  const scale = compact ? 1.2 : undefined;

  return (
    <View style={[styles.toast, compact ? styles.compact : styles.wide]}>
      {tone && (
        <Icon name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
      )}
      <Text
        variant="label"
        weight="medium"
        color="onInverse"
        numberOfLines={compact ? 1 : undefined}
        maxFontSizeMultiplier={scale}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Tappable
          label={action.label}
          onPress={() => {
            onDone();
            action.onPress();
          }}
          style={[styles.action, !compact && styles.wrappingAction]}
        >
          <Text variant="label" weight="bold" color="brandOnInverse" maxFontSizeMultiplier={scale}>
            {action.label}
          </Text>
        </Tappable>
      )}
      {action && !still && (
        <Animated.View
          key={number}
          style={[
            styles.timer,
            {
              animationName: drain,
              animationDuration: TOAST_LIFETIME_MS,
              animationTimingFunction: 'linear',
              animationFillMode: 'forwards',
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  wide: {
    minHeight: 52,
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  compact: { gap: space.xs, paddingHorizontal: space.md },
  message: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  wrappingAction: { maxWidth: '45%' },
  timer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.brand,
  },
}));
