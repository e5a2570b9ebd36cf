import { type CalendarEntry, entryToHintAt } from '@gift-discovery/domain/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OccasionTile } from '@/components/occasions/OccasionTile';
import { PlanSheet } from '@/components/occasions/PlanSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useEntryWording } from '@/hooks/occasions/useEntryWording';
import { useGiftCalendar } from '@/hooks/occasions/useGiftCalendar';
import { useToday } from '@/hooks/useToday';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { hintDismissed } from '@/store/slices/calendarPrefsSlice';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { capitalize } from '@/utils/eventWording';

/** Points at a feast or a birthday that is near and has no event yet. */
export function CalendarHint(): ReactNode {
  const dismissedKeys = useAppSelector((state) => state.calendarPrefs.dismissedHints);
  const entry = entryToHintAt(useGiftCalendar(), dismissedKeys, useToday());
  const [planning, setPlanning] = useState<CalendarEntry>();
  return (
    <>
      {entry && <Hint entry={entry} onPlan={() => setPlanning(entry)} />}
      {planning && <PlanSheet subject={planning} onClose={() => setPlanning(undefined)} />}
    </>
  );
}

function Hint({ entry, onPlan }: { entry: CalendarEntry; onPlan: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { title, countdown, label } = useEntryWording(entry);
  return (
    <View style={styles.card}>
      <Tappable
        label={`${label}, ${t('occasions.plan.action')}`}
        onPress={onPlan}
        style={styles.hint}
      >
        <OccasionTile occasion={entry.occasion} tone="accent" />
        <View style={styles.words}>
          <Text variant="label" weight="bold">
            {title}
          </Text>
          <View style={styles.line}>
            <Text variant="label" color="supporting">
              {capitalize(countdown)}
            </Text>
            <Text variant="label" weight="bold" color="amber">
              {t('occasions.plan.action')}
            </Text>
          </View>
        </View>
      </Tappable>
      <IconButton
        variant="ghost"
        color="amber"
        icon="close"
        label={t('events.dismissHint')}
        onPress={() => dispatch(hintDismissed(entry.key))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.amberWash,
  },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
