import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/ProductRow';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Giving } from '@/hooks/sharing/useGiving';

/** Asked on coming back from a shop, since tapping Buy proves nothing. */
export function BoughtQuestion({ giving }: { giving: Giving }): ReactNode {
  const { t } = useTranslation();
  const gift = giving.askedAbout;
  if (!gift) return null;

  const close = (): void => giving.askAbout(null);
  const answer = (bought: boolean): void => {
    close();
    giving.reserve(gift, { bought });
  };

  return (
    <Sheet
      open
      title={t('sharing.giving.question')}
      subtitle={t('sharing.giving.questionHint')}
      onClose={close}
      footer={
        <>
          <Button label={t('sharing.giving.yes')} onPress={() => answer(true)} />
          {!gift.reservation && (
            <Button
              variant="soft"
              label={t('sharing.giving.later')}
              onPress={() => answer(false)}
            />
          )}
          <Button variant="neutral" label={t('sharing.giving.no')} onPress={close} />
        </>
      }
    >
      <ProductRow product={gift.product} pictureSize={72} />
    </Sheet>
  );
}
