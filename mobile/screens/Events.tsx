import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgendaList } from '@/components/events/AgendaList';
import { CalendarHint } from '@/components/events/CalendarHint';
import { EventShortcuts } from '@/components/events/EventShortcuts';
import { NextEventBanner } from '@/components/events/NextEventBanner';
import { RemindersRow } from '@/components/events/RemindersRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useAgenda } from '@/hooks/events/useAgenda';
import type { TabProps } from '@/navigation/routes';
import { canRemind } from '@/services/reminders';
import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

const ADD_BUTTON_SIZE = 56;

export function Events({ navigation }: TabProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: agenda, error, isLoading, isRefreshing, refresh } = useAgenda();
  const [next, ...later] = agenda?.upcoming ?? [];
  const addEvent = (): void => navigation.navigate('EventEditor');

  return (
    <Screen tab scroll={false} header={<ScreenHeader title={t('events.heading')} />}>
      <AgendaList
        agenda={agenda && { ...agenda, upcoming: later }}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.top}>
            {agenda && <OfflineBanner />}
            {next && <NextEventBanner event={next} />}
            {agenda && <CalendarHint />}
            <EventShortcuts />
            {isLoading && <SkeletonRows pictureSize={40} />}
            {!agenda && error && <ErrorState error={error} onRetry={refresh} />}
            {agenda && !next && (
              <EmptyState
                icon="calendar-outline"
                title={t('events.empty.title')}
                message={t('events.empty.message')}
                action={{ label: t('events.empty.action'), onPress: addEvent }}
              />
            )}
          </View>
        }
        ListFooterComponent={
          canRemind && next ? (
            <Card padded={false} style={styles.reminders}>
              <RemindersRow />
            </Card>
          ) : null
        }
      />
      <IconButton
        variant="primary"
        icon="add"
        size={ADD_BUTTON_SIZE}
        label={t('events.add')}
        onPress={addEvent}
        style={styles.add}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: space.gutter, paddingBottom: ADD_BUTTON_SIZE + space.xl },
  top: { gap: space.md },
  reminders: { marginTop: space.lg },
  add: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
