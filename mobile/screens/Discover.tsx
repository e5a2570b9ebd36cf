import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Deck } from '@/components/deck/Deck';
import { DeckSheets, type DeckSheet } from '@/components/deck/DeckSheets';
import { DiscoverHeader } from '@/components/deck/DiscoverHeader';
import { EmptyDeck } from '@/components/deck/EmptyDeck';
import { FilterBar } from '@/components/deck/FilterBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useDeckContext } from '@/hooks/deck/useDeckContext';
import { useWindow } from '@/hooks/useWindow';
import { space } from '@/theme/metrics';

/** Below this height, counted in lines of the user's text size, the screen has to scroll. */
const shortestUnscrolled = 540;

export function Discover(): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindow();
  const context = useDeckContext();
  const [sheet, setSheet] = useState<DeckSheet>(null);
  const filtered = context.kind === 'self' || context.kind === 'event';
  const needsEvent = context.kind === 'no event';
  const chooseEvent = (): void => setSheet('events');
  const openFilters = (): void => setSheet('filters');

  useFocusEffect(
    useCallback(() => {
      if (needsEvent) setSheet('events');
      return () => setSheet(null);
    }, [needsEvent]),
  );

  return (
    <>
      <Screen tab scroll={height / fontScale < shortestUnscrolled} contentStyle={styles.content}>
        <DiscoverHeader context={context} onChooseEvent={chooseEvent} />
        {filtered && <FilterBar context={context} onOpenFilters={openFilters} />}
        <OfflineBanner />
        {needsEvent ? (
          <EmptyState
            icon="calendar-outline"
            title={t('deck.picker.noneChosen')}
            message={t('deck.picker.noneChosenHint')}
            action={{ label: t('deck.header.noEvent'), onPress: chooseEvent }}
            style={styles.fill}
          />
        ) : (
          <Deck
            seat={context.seat}
            whenEmpty={filtered && <EmptyDeck context={context} onOpenFilters={openFilters} />}
          />
        )}
      </Screen>
      {/* Outside the screen, whose content is remounted when a keyboard makes it scroll. */}
      <DeckSheets sheet={sheet} context={context} onChange={setSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    overflow: 'hidden',
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  fill: { flexGrow: 1 },
});
