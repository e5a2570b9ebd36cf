import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BuyButton } from '@/components/products/BuyButton';
import type { Gift, Giving } from '@/hooks/sharing/useGiving';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';

import { GiftButton } from './GiftButton';
import { giftStyles } from './GiftCard';

interface GivingButtonsProps {
  gift: Gift;
  giving: Giving;
}

/** Buy, reserve, mark as bought and release. A gift that someone else is getting offers none. */
export function GivingButtons({ gift, giving }: GivingButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useIsAvailable();
  const { product, reservation, place } = gift;
  if (reservation?.mine === false) return null;

  return (
    <>
      {!reservation?.bought && (
        <BuyButton
          product={product}
          icon={undefined}
          variant={reservation ? 'soft' : 'neutral'}
          onReturn={place ? () => giving.askAbout(gift) : undefined}
          style={giftStyles.action}
        />
      )}
      {reservation ? (
        <HolderButtons gift={gift} giving={giving} />
      ) : (
        <GiftButton
          product={product}
          variant="soft"
          label={t('sharing.giving.reserve')}
          disabled={!isAvailable(product) || giving.isBusy(gift)}
          onPress={() => giving.reserve(gift)}
        />
      )}
    </>
  );
}

function HolderButtons({ gift, giving }: GivingButtonsProps): ReactNode {
  const { t } = useTranslation();
  const bought = gift.reservation?.bought;
  return (
    <View style={styles.line}>
      {gift.place && (
        <GiftButton
          product={gift.product}
          icon={bought ? undefined : 'checkmark'}
          label={t(bought ? 'sharing.giving.markUnbought' : 'sharing.giving.markBought')}
          busy={giving.isBusy(gift)}
          onPress={() => giving.reserve(gift, { bought: !bought })}
        />
      )}
      {(!bought || !gift.place) && (
        <GiftButton
          product={gift.product}
          label={t('sharing.giving.release')}
          onPress={() => giving.release(gift)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
