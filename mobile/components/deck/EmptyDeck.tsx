import { limits } from '@gift-discovery/domain/limits';
import { suits } from '@gift-discovery/domain/occasions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { EventContext, SelfContext } from '@/hooks/deck/useDeckContext';
import { useIsCramped } from '@/hooks/useIsCramped';
import { errorText } from '@/locales/errorText';
import { showToast } from '@/services/toast';
import { relationshipApplied, selfFiltersApplied } from '@/store/deck/deckPrefsSlice';
import { showPassedAgain } from '@/store/deck/thunks';
import { useAppDispatch } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { widerBudget } from '@/utils/widerBudget';

interface EmptyDeckProps {
  context: SelfContext | EventContext;
  onOpenFilters: () => void;
}

/** Says why there are no cards, and offers each way to get more. */
export function EmptyDeck({ context, onOpenFilters }: EmptyDeckProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cramped = useIsCramped();
  const widen = useWidening(context);
  const { occasion, relationship } = context;

  function dropMismatch(): void {
    if (context.kind === 'self')
      dispatch(selfFiltersApplied({ ...context.budget, occasion: null }));
    else dispatch(relationshipApplied({ eventId: context.event.id, relationship: 'any' }));
  }

  if (occasion && relationship !== 'any' && !suits(occasion, relationship)) {
    return (
      <EmptyState
        icon="git-compare-outline"
        tone="amber"
        title={t('deck.empty.mismatch', {
          occasion: t(`occasions.names.${occasion}`),
          relationship: t(`common.relationships.${relationship}`),
        })}
        message={cramped ? undefined : t('deck.empty.mismatchHint')}
        action={{
          label: t(`deck.empty.${context.kind === 'self' ? 'anyOccasion' : 'anyRelationship'}`),
          onPress: dropMismatch,
        }}
        style={styles.fill}
      />
    );
  }

  return (
    <EmptyState
      icon="albums-outline"
      title={t('deck.empty.title')}
      message={cramped ? undefined : t('deck.empty.hint')}
      action={
        widen
          ? { label: t('deck.empty.widen'), onPress: widen }
          : { label: t('deck.empty.changeFilters'), onPress: onOpenFilters }
      }
      style={styles.fill}
    >
      <ShowPassedButton eventId={context.seat.eventId} />
    </EmptyState>
  );
}

/** Null where the budget is already the widest, or is not the user's to change. */
function useWidening(context: SelfContext | EventContext): (() => void) | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { occasion, budget } = context;
  if (budget.minCents === 0 && budget.maxCents === limits.budgetCents) return null;
  if (context.kind === 'self') {
    return () => dispatch(selfFiltersApplied({ occasion, ...widerBudget(budget) }));
  }
  if (context.ownerName !== null) return null;
  return () => navigation.navigate('EventEditor', { eventId: context.event.id });
}

function ShowPassedButton({ eventId }: { eventId: string | null }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);

  function showPassed(): void {
    setBusy(true);
    dispatch(showPassedAgain(eventId)).catch((error: unknown) => {
      setBusy(false);
      showToast({ tone: 'error', message: errorText(error, t) });
    });
  }

  return (
    <Button
      compact
      variant="ghost"
      icon="refresh"
      label={t('deck.empty.showPassed')}
      busy={busy}
      onPress={showPassed}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, paddingVertical: space.md } });
