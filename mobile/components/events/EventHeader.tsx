import type { EventOutline } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { BannerHeader } from '@/components/ui/BannerHeader';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/events/useCountdown';
import { useFormat } from '@/hooks/useFormat';
import { usePeopleNames } from '@/hooks/events/usePeopleNames';
import { space } from '@/theme/metrics';
import { capitalize } from '@/utils/eventWording';

interface EventHeaderProps {
  event: EventOutline;
  /** For its owner: the linked people, in order. */
  people?: readonly Relation[];
  /** For a member, who never learns the people. */
  ownerName?: string;
  trailing?: ReactNode;
}

export function EventHeader({
  event,
  people = [],
  ownerName,
  trailing,
}: EventHeaderProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const countdownTo = useCountdown();
  const namesOf = usePeopleNames();
  const budget = format.budget(event.budgetMinCents, event.budgetMaxCents);
  const [first] = people;

  return (
    <BannerHeader trailing={trailing}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
        {event.title}
      </Text>
      <Text variant="label">
        {`${capitalize(format.day(event.date, 'weekday'))} · ${t('events.budget', { budget })}`}
      </Text>
      <View style={styles.footer}>
        {first && (
          <Person
            name={first.name}
            line={t('events.for', { names: namesOf(people.map(({ id }) => id)) })}
            note={people.length === 1 ? t(`common.relationships.${first.relationship}`) : undefined}
          />
        )}
        {ownerName ? (
          <Person
            name={ownerName}
            line={capitalize(t('events.organizedBy', { name: ownerName }))}
          />
        ) : null}
        <Text variant="subheading" maxFontSizeMultiplier={1.3}>
          {countdownTo(event.date)}
        </Text>
      </View>
    </BannerHeader>
  );
}

function Person({ name, line, note }: { name: string; line: string; note?: string }): ReactNode {
  return (
    <View accessible style={styles.person}>
      <Avatar name={name} tone="accent" />
      <View style={styles.words}>
        <Text variant="label" weight="bold" numberOfLines={4} maxFontSizeMultiplier={1.3}>
          {line}
        </Text>
        {note ? (
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flex: 1 },
});
