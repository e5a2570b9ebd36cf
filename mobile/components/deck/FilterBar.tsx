import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { CompactToasts } from '@/components/ui/CompactToasts';
import { IconButton } from '@/components/ui/IconButton';
import type { EventContext, SelfContext } from '@/hooks/deck/useDeckContext';
import { useCompactToast } from '@/hooks/useCompactToast';
import { useFormat } from '@/hooks/useFormat';
import { useWindow } from '@/hooks/useWindow';
import { size, space } from '@/theme/metrics';

interface FilterBarProps {
  context: SelfContext | EventContext;
  onOpenFilters: () => void;
}

const narrowestForLongChip = 360;

/** The filter chip, which draws back while the undo toast stands beside it. */
export function FilterBar({ context, onOpenFilters }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindow();
  const latest = useCompactToast();
  const sharing = latest.isShown;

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
      <CompactToasts latest={latest} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  toast: { flex: 1 },
});
