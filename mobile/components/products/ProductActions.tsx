import type { Product } from '@gift-discovery/domain/api/products';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/deck/ActionBar';
import { Button } from '@/components/ui/Button';
import { useDeckReaction } from '@/hooks/deck/useDeckReaction';
import { useSave } from '@/hooks/favorites/useSave';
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
  const react = useDeckReaction();
  const { saved, save } = useSave(product);
  const hand = useAppSelector(selectCurrentHand);
  // Decided once, so that the buttons do not change while the screen slides away.
  const [dealtIn] = useState(fromDeck && hand?.queue[0] === product.id ? hand : undefined);

  if (dealtIn) {
    return (
      <ActionBar
        product={product}
        eventId={dealtIn.eventId}
        onReact={(kind) => {
          react(product.id, kind);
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
          onPress={save}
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
