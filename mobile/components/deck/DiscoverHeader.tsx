import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/events/useCountdown';
import type { DeckContext } from '@/hooks/deck/useDeckContext';
import { useIsCramped } from '@/hooks/useIsCramped';
import { modeToggled } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';
import { space } from '@/theme/metrics';

interface DiscoverHeaderProps {
  context: DeckContext;
  onChooseEvent: () => void;
}

export function DiscoverHeader({ context, onChooseEvent }: DiscoverHeaderProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const forMe = context.kind === 'self';
  return (
    <View style={styles.header}>
      {forMe ? <SelfTitle /> : <EventTitle context={context} onChooseEvent={onChooseEvent} />}
      <IconButton
        icon={forMe ? 'person' : 'calendar'}
        variant={forMe ? 'soft' : 'primary'}
        label={t(forMe ? 'deck.header.toEvent' : 'deck.header.toSelf')}
        onPress={() => dispatch(modeToggled())}
      />
    </View>
  );
}

function SelfTitle(): ReactNode {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectUser(state)?.name);
  return (
    <View style={styles.titles}>
      <Text variant="label" color="supporting">
        {t('deck.header.greeting', { name })}
      </Text>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
        {t('deck.header.self')}
      </Text>
    </View>
  );
}

function EventTitle({ context, onChooseEvent }: DiscoverHeaderProps): ReactNode {
  const { t } = useTranslation();
  const countdown = useCountdown();
  const event = context.kind === 'event' ? context.event : undefined;
  const cramped = useIsCramped();
  const small = cramped ? 'caption' : 'label';
  const title = event?.title ?? t('deck.header.noEvent');
  return (
    <Tappable
      label={event ? t('deck.header.changeEvent', { title }) : title}
      onPress={onChooseEvent}
      style={styles.titles}
    >
      <Text variant={small} color="supporting">
        {t('deck.header.event')}
        {event && ' · '}
        <Text variant={small} weight="bold" color="brand">
          {event && countdown(event.date)}
        </Text>
      </Text>
      <View style={styles.choice}>
        <Text
          variant={cramped ? 'heading' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="chevron-down" size={18} color="faint" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1, lineHeight: 36 },
});
