import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { OwnEvent } from '@/hooks/events/useAgenda';
import { useCountdown } from '@/hooks/events/useCountdown';
import { useFindIdeas } from '@/hooks/deck/useFindIdeas';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/metrics';
import { capitalize } from '@/utils/eventWording';

export function NextEventBanner({ event }: { event: OwnEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const findIdeas = useFindIdeas();
  const countdown = useCountdown()(event.date);
  const budget = format.budget(event.budgetMinCents, event.budgetMaxCents);
  const summary = `${capitalize(format.day(event.date, 'weekday'))} · ${budget}`;
  const news =
    event.suggestionCount > 0 && t('events.suggestions', { count: event.suggestionCount });

  return (
    <Banner>
      <Tappable
        label={[event.title, summary, countdown, news].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.words}
      >
        <Text variant="label">{summary}</Text>
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {event.title}
        </Text>
        {news ? <Badge tone="accent" icon="bulb-outline" label={news} style={styles.news} /> : null}
      </Tappable>
      <View style={styles.footer}>
        <Text variant="subheading" aria-hidden>
          {countdown}
        </Text>
        <Button
          compact
          variant="inverse"
          label={t('events.findIdeas')}
          onPress={() => findIdeas(event.id)}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  // The banner's padding is part of what can be tapped.
  words: { margin: -space.lg, marginBottom: 0, padding: space.lg, paddingBottom: space.xs },
  news: { alignSelf: 'flex-start', marginTop: space.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
