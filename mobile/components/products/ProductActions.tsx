import type { Product } from '@gift-discovery/domain/api/products';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/deck/ActionBar';
import { Button } from '@/components/ui/Button';
import { useCardActions } from '@/hooks/deck/useCardActions';
import { useIsSaved, useSave } from '@/hooks/favorites/useSave';
import { selectCurrentHand } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

import { BuyButton } from './BuyButton';
import { PartnerNote } from './PartnerNote';

interface ProductActionsProps {
  product: Product;
  fromDeck: boolean;
}

/** The deck's five actions for its top card. A list has no context to react in: Save and Buy. */
export function ProductActions({ product, fromDeck }: ProductActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useIsSaved(product.id);
  const save = useSave();
  const hand = useAppSelector(selectCurrentHand);
  // Decided once, so that the buttons do not change while the screen slides away.
  const [dealtIn] = useState(fromDeck && hand?.queue[0] === product.id ? hand : undefined);
  const act = useCardActions(dealtIn?.eventId ?? null);

  if (dealtIn) {
    return (
      <ActionBar
        saved={saved}
        onAct={(action) => {
          act(product, action);
          if (action === 'save' || action === 'buy') return;
          navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
        }}
      />
    );
  }

  return (
    <>
      <View style={styles.pair}>
        <Button
          variant="neutral"
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          label={t(saved ? 'deck.actions.saved' : 'deck.actions.save')}
          onPress={() => save(product)}
          style={styles.half}
        />
        <BuyButton product={product} variant="primary" compact={false} style={styles.half} />
      </View>
      <PartnerNote />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
});
