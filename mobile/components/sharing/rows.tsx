import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { LoadedList } from '@/hooks/useList';

/** One block of a `RowList`. Rows of the same `kind` are recycled into each other. */
export interface Row {
  key: string;
  kind: string;
  content: ReactElement;
}

export function row(kind: string, content: ReactNode): Row[] {
  return content ? [{ key: kind, kind, content: <>{content}</> }] : [];
}

export function productRows<Item extends { product: { id: string } }>(
  kind: string,
  items: readonly Item[],
  draw: (item: Item) => ReactElement,
): Row[] {
  return items.map((item) => ({ key: `${kind}/${item.product.id}`, kind, content: draw(item) }));
}

/** Stands for a list of which the device has no copy: its skeleton, or why it did not load. */
export function awaitedRows({ error, refresh }: LoadedList<unknown>): Row[] {
  return error
    ? row('failure', <ErrorState error={error} onRetry={refresh} />)
    : row('skeleton', <SkeletonRows count={3} pictureSize={72} />);
}
