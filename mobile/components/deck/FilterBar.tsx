import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { CompactToasts } from '@/components/ui/Toasts';
import type { EventContext, SelfContext } from '@/hooks/deck/useDeckContext';
import { useFormat } from '@/hooks/useFormat';
import { useWindow } from '@/hooks/useWindow';
import { onToast } from '@/services/toast';
import { size, space } from '@/theme/metrics';

interface FilterBarProps {
  context: SelfContext | EventContext;
  onOpenFilters: () => void;
}

const narrowestForLongChip = 360;
/** Its five seconds, and its fade. */
const toastGoneAfterMs = 5400;

/** The filter chip, which draws back while the undo toast stands beside it. */
export function FilterBar({ context, onOpenFilters }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindow();
  const sharing = useCompactToastShown();

  const { occasion, relationship } = context;
  const budget = format.budget(context.budget.minCents, context.budget.maxCents);
  const what = occasion ? t(`occasions.names.${occasion}`) : t('deck.filters.anyOccasion');
  const who =
    relationship === 'any'
      ? t('deck.filters.anyRelationship')
      : t(`common.relationships.${relationship}`);
  const summary = `${context.kind === 'self' ? what : who} · ${budget}`;
  const narrow = width / fontScale < narrowestForLongChip;
  const budgetAlone = sharing || (narrow && occasion === null);
  const label = t('deck.filters.open', { summary });

  return (
    <View style={styles.bar}>
      {sharing && narrow ? (
        <IconButton icon="options-outline" color="brand" label={label} onPress={onOpenFilters} />
      ) : (
        <Chip
          icon="options-outline"
          trailingIcon={sharing ? undefined : 'chevron-down'}
          label={budgetAlone ? budget : summary}
          accessibilityLabel={label}
          onPress={onOpenFilters}
        />
      )}
      <CompactToasts style={styles.toast} />
    </View>
  );
}

function useCompactToastShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const stopListening = onToast(({ compact }) => {
      if (!compact) return;
      setShown(true);
      clearTimeout(timer);
      timer = setTimeout(() => setShown(false), toastGoneAfterMs);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, []);
  return shown;
}

const styles = StyleSheet.create({
  bar: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  toast: { flex: 1 },
});
