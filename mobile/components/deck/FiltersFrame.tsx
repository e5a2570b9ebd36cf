import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export interface FiltersProps<Context> {
  context: Context;
  onClose: () => void;
  onQuickIdea: () => void;
}

interface FiltersFrameProps {
  subtitle?: string;
  /** Holds typed text, so that closing asks first. */
  dirty?: boolean;
  onClose: () => void;
  onReset: () => void;
  onApply: () => void;
  children: ReactNode;
}

/** The sheet that both modes put their filters in. */
export function FiltersFrame({ onReset, onApply, ...sheet }: FiltersFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      open
      title={t('deck.filters.title')}
      trailing={
        <Button compact variant="ghost" label={t('deck.filters.reset')} onPress={onReset} />
      }
      footer={<Button label={t('deck.filters.apply')} onPress={onApply} />}
    />
  );
}
