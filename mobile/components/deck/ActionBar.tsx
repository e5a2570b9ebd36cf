import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { PartnerNote } from '@/components/products/PartnerNote';
import type { CardAction } from '@/hooks/deck/useCardActions';
import { radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { reactionLooks } from './reactionLooks';
import { RoundAction } from './RoundAction';

type Aim = SharedValue<ReactionKind | null>;

interface ActionBarProps {
  saved: boolean;
  disabled?: boolean;
  onAct: (action: CardAction) => void;
  aim?: Aim;
}

export function ActionBar({ saved, disabled, onAct, aim }: ActionBarProps): ReactNode {
  const { t } = useTranslation();
  const reacting = { disabled, onAct, aim };

  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        <ReactionButton kind="pass" {...reacting} />
        <RoundAction
          minor
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          tone={saved ? 'brand' : 'plain'}
          label={t(saved ? 'deck.actions.saved' : 'deck.actions.save')}
          disabled={disabled}
          onPress={() => onAct('save')}
        />
        <ReactionButton kind="superlike" {...reacting} />
        <ReactionButton kind="like" {...reacting} />
        <RoundAction
          minor
          icon="bag-handle-outline"
          tone="plain"
          label={t('deck.actions.buy')}
          disabled={disabled}
          onPress={() => onAct('buy')}
        />
      </View>
      <PartnerNote />
    </View>
  );
}

interface ReactionButtonProps extends Omit<ActionBarProps, 'saved'> {
  kind: ReactionKind;
}

function ReactionButton({ kind, disabled, onAct, aim }: ReactionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = reactionLooks[kind];
  return (
    <RoundAction
      silent
      icon={icon}
      tone={tone}
      label={t(`deck.actions.${kind}`)}
      disabled={disabled}
      onPress={() => onAct(kind)}
    >
      {aim && <Halo kind={kind} aim={aim} />}
    </RoundAction>
  );
}

/** Rings a button while letting go of the card would press it. */
function Halo({ kind, aim }: { kind: ReactionKind; aim: Aim }): ReactNode {
  const { colors } = useTheme();
  const glow = useAnimatedStyle(() => ({
    opacity: withTiming(aim.get() === kind ? 0.3 : 0, { duration: 120 }),
  }));
  const paint = { backgroundColor: colors[reactionLooks[kind].ink] };
  return <Animated.View style={[styles.halo, paint, glow]} />;
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  halo: { position: 'absolute', inset: -5, borderRadius: radius.pill },
});
