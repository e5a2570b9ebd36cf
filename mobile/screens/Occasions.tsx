import {
  type CalendarEntry,
  calendarMonths,
  type Month,
  monthOf,
} from '@gift-discovery/domain/calendar';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarTile, TILE_MARGIN } from '@/components/occasions/CalendarTile';
import { CustomSwitch } from '@/components/occasions/CustomSwitch';
import { MonthStrip } from '@/components/occasions/MonthStrip';
import { NextOccasionCard } from '@/components/occasions/NextOccasionCard';
import { PlanSheet, type PlanSubject } from '@/components/occasions/PlanSheet';
import { UndatedOccasions } from '@/components/occasions/UndatedOccasions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGiftCalendar } from '@/hooks/occasions/useGiftCalendar';
import { useToday } from '@/hooks/useToday';
import { useWindow } from '@/hooks/useWindow';
import type { StackProps } from '@/navigation/routes';
import { space } from '@/theme/metrics';

/** In points of normal-sized text. */
const WIDTH_FOR_TWO_COLUMNS = 350;

export function Occasions({ navigation }: StackProps<'Occasions'>): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindow();
  const today = useToday();
  const entries = useGiftCalendar();
  const [month, setMonth] = useState<Month | null>(null);
  const [planning, setPlanning] = useState<PlanSubject>();
  const [next, ...later] = entries;

  function open(entry: CalendarEntry): void {
    if (entry.event) navigation.navigate('EventDetail', { eventId: entry.event.id });
    else setPlanning(entry);
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader back title={t('occasions.heading')} trailing={<CustomSwitch />} />}
    >
      <View style={styles.strip}>
        <MonthStrip months={calendarMonths(entries, today)} chosen={month} onChoose={setMonth} />
      </View>
      <FlashList
        key={month}
        data={month ? entries.filter(({ date }) => monthOf(date) === month) : later}
        keyExtractor={({ key }) => key}
        numColumns={width / fontScale < WIDTH_FOR_TWO_COLUMNS ? 1 : 2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <CalendarTile entry={item} onPress={open} />}
        ListHeaderComponent={
          next && !month ? <NextOccasionCard entry={next} onPress={open} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-clear-outline"
            title={t('occasions.emptyMonth.title')}
            message={t('occasions.emptyMonth.message')}
            action={{
              label: t('occasions.emptyMonth.action'),
              onPress: () => navigation.navigate('Relations'),
            }}
            style={styles.empty}
          />
        }
        ListFooterComponent={<UndatedOccasions onPress={(occasion) => setPlanning({ occasion })} />}
      />
      {planning && <PlanSheet subject={planning} onClose={() => setPlanning(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  list: { paddingHorizontal: space.gutter - TILE_MARGIN, paddingBottom: space.xl },
  empty: { margin: TILE_MARGIN },
});
