import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SimilarButton } from '@/components/favorites/SimilarButton';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useBuy } from '@/hooks/products/useBuy';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Price } from './Price';

const occasionsShown = 4;

/** All that the catalog says of a product, but for its picture. */
export function ProductFacts({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const buy = useBuy();
  const isAvailable = useIsAvailable();
  const available = isAvailable(product);
  return (
    <>
      <View>
        <Text variant="title" role="heading">
          {product.title}
        </Text>
        <View style={styles.byline}>
          <Text color="supporting" style={styles.brand}>
            {product.brand}
          </Text>
          {available && <Price cents={product.priceCents} large />}
        </View>
      </View>
      {!available && <Notice icon="alert-circle" tone="amber" title={t('common.unavailable')} />}
      {!available && <SimilarButton product={product} />}
      <ChipRow wrap>
        {product.occasions.slice(0, occasionsShown).map((occasion) => (
          <Badge key={occasion} label={t(`occasions.names.${occasion}`)} />
        ))}
      </ChipRow>
      {product.description !== '' && (
        <View style={styles.description}>
          <SectionHeader title={t('deck.detail.description')} />
          <Text color="supporting">{product.description}</Text>
        </View>
      )}
      {available && (
        <View style={styles.retailer}>
          <ListRow
            icon="storefront-outline"
            tone="accent"
            title={t('deck.detail.soldBy', { retailer: product.retailerName })}
            subtitle={t('deck.detail.atRetailer')}
            trailing={<Icon name="open-outline" color="faint" />}
            onPress={() => buy(product)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  brand: { flexGrow: 1 },
  description: { gap: space.xs },
  retailer: { borderRadius: radius.card, backgroundColor: colors.well },
}));
