import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { commitment, leaningOf, type Offset } from '@/utils/swipe';

import { reactionLooks } from './reactionLooks';

interface StampProps {
  kind: ReactionKind;
  offset: SharedValue<Offset>;
}

/** Names a reaction, and outlines the card in its colour, as the card leans towards it. */
export function Stamp({ kind, offset }: StampProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ink } = reactionLooks[kind];
  const fade = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { opacity: leaningOf(x, y) === kind ? commitment(x, y) : 0 };
  });
  return (
    <Animated.View aria-hidden style={[styles.outline, { borderColor: colors[ink] }, fade]}>
      <View
        style={[
          styles.stamp,
          styles[kind],
          { borderColor: colors[ink], backgroundColor: colors.card },
        ]}
      >
        <Text variant="title" color={ink} allowFontScaling={false} style={styles.word}>
          {t(`deck.actions.${kind}`)}
        </Text>
      </View>
    </Animated.View>
  );
}

// Each stamp sits on the side of the card that stays in view the longest.
const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    padding: space.xxl,
    borderWidth: 2,
    borderRadius: radius.deck,
    pointerEvents: 'none',
  },
  stamp: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 4,
    borderRadius: radius.input,
  },
  like: { alignSelf: 'flex-start', transform: [{ rotate: '-14deg' }] },
  pass: { alignSelf: 'flex-end', transform: [{ rotate: '14deg' }] },
  superlike: { alignSelf: 'center', top: '50%', transform: [{ rotate: '-6deg' }] },
  word: { textTransform: 'uppercase', letterSpacing: 1 },
});
