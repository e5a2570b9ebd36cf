import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface PriceProps {
  cents: number;
  large?: boolean;
}

/** Never in the serif, whose euro sign reads as a strike-through. */
export function Price({ cents, large }: PriceProps): ReactNode {
  const format = useFormat();
  return (
    <Text variant={large ? 'heading' : 'body'} weight="bold" color="brand">
      {format.price(cents)}
    </Text>
  );
}
