import type { EventOutline } from '@gift-discovery/domain/api/events';
import { yearOf } from '@gift-discovery/domain/days';
import { isPast } from '@gift-discovery/domain/planning';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OccasionTile } from '@/components/occasions/OccasionTile';
import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/events/useCountdown';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/metrics';

interface EventRowProps {
  event: EventOutline;
  /** Follows the date. The budget stands there by default. */
  detail?: string;
  /** Something that awaits the user, such as suggestions. */
  news?: string;
  onPress: () => void;
}

export function EventRow({ event, detail, news, onPress }: EventRowProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const countdownTo = useCountdown();
  const past = isPast(event, today);
  const countdown = past ? undefined : countdownTo(event.date);
  const date = format.day(event.date, yearOf(event.date) === yearOf(today) ? 'short' : 'medium');
  const summary = `${date} · ${detail || format.budget(event.budgetMinCents, event.budgetMaxCents)}`;

  return (
    <Tappable
      label={[event.title, summary, countdown, news].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <OccasionTile occasion={event.occasion} tone={past ? 'neutral' : undefined} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text weight="bold" style={styles.title}>
            {event.title}
          </Text>
          <Text variant="caption" color="faint">
            {summary}
          </Text>
          {news ? (
            <Text variant="caption" weight="bold" color="brand">
              {news}
            </Text>
          ) : null}
        </View>
        {countdown ? <Badge tone="amber" label={countdown} /> : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: space.xxs },
  title: { lineHeight: 20 },
});
