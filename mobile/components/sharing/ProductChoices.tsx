import type { SharedList } from '@gift-discovery/domain/api/invites';
import type { Product } from '@gift-discovery/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductPicture } from '@/components/products/ProductPicture';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const SHOWN_PER_TAP = 20;

export interface ChoiceProps {
  list: SharedList;
  onPick: (product: Product) => void;
}

interface ProductChoicesProps extends ChoiceProps {
  products: Product[];
  whenEmpty: string;
}

export function ProductChoices({
  list,
  onPick,
  products,
  whenEmpty,
}: ProductChoicesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_PER_TAP);

  function obstacleTo({ id }: Product): string | undefined {
    if (list.items.some(({ product }) => product.id === id)) return t('sharing.suggest.listed');
    const suggested = list.suggestions.some(({ product, mine }) => mine && product.id === id);
    return suggested ? t('sharing.suggest.suggested') : undefined;
  }

  if (products.length === 0) {
    return (
      <Text role="status" color="faint" center>
        {whenEmpty}
      </Text>
    );
  }
  return (
    <>
      <ListGroup>
        {products.slice(0, shown).map((product) => {
          const obstacle = obstacleTo(product);
          return (
            <ListRow
              key={product.id}
              leading={<ProductPicture product={product} size={56} faded={Boolean(obstacle)} />}
              title={product.title}
              subtitle={obstacle ?? format.price(product.priceCents)}
              onPress={obstacle ? undefined : () => onPick(product)}
            />
          );
        })}
      </ListGroup>
      {products.length > shown && (
        <Button
          compact
          variant="ghost"
          label={t('sharing.suggest.more')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
