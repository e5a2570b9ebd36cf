import type { Relation } from '@gift-discovery/domain/api/relations';
import { LEAP_YEAR } from '@gift-discovery/domain/birthdays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/metrics';

const NO_BREAK_SPACE = '\u00a0';

interface RelationCardProps {
  relation: Relation;
  ideaCount: number;
  onEdit: () => void;
  onShowIdeas: () => void;
}

export function RelationCard({
  relation: { name, relationship, birthday },
  ideaCount,
  onEdit,
  onShowIdeas,
}: RelationCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ideas = t('events.relations.ideas', { count: ideaCount });
  const facts = [
    t(`common.relationships.${relationship}`),
    birthday && format.day(`${LEAP_YEAR}-${birthday}`, 'dayMonth').replace(' ', NO_BREAK_SPACE),
  ];

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.person}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={facts.filter(Boolean).join(' · ')}
          trailing={ideaCount > 0 ? false : undefined}
          onPress={onEdit}
        />
      </View>
      {ideaCount > 0 && (
        <Button
          compact
          variant="soft"
          label={ideas}
          accessibilityLabel={t('events.relations.ideasFor', { ideas, name })}
          onPress={onShowIdeas}
          style={styles.ideas}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.md,
    paddingVertical: space.xs,
  },
  person: { flex: 1 },
  ideas: { maxWidth: '40%', marginRight: space.md },
});
