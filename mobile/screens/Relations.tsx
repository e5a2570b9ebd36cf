import type { Relation } from '@gift-discovery/domain/api/relations';
import { foldText } from '@gift-discovery/domain/text';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RelationCard } from '@/components/relations/RelationCard';
import { RelationSheet } from '@/components/relations/RelationSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useIdeaCounts } from '@/hooks/favorites/useIdeaCounts';
import { useList } from '@/hooks/useList';
import type { StackProps } from '@/navigation/routes';
import { space } from '@/theme/metrics';

function byName(first: Relation, second: Relation): number {
  return foldText(first.name) < foldText(second.name) ? -1 : 1;
}

export function Relations({ navigation }: StackProps<'Relations'>): ReactNode {
  const { t } = useTranslation();
  const { data, error, isRefreshing, refresh } = useList('relations');
  const ideaCounts = useIdeaCounts();
  const [editing, setEditing] = useState<{ relation?: Relation }>();
  const add = { label: t('events.relations.add'), onPress: () => setEditing({}) };

  function showIdeas(relationId: string): void {
    navigation.popTo('Tabs', { screen: 'Favorites', params: { relationId } });
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader back title={t('events.relations.heading')} />}
      footer={data?.length ? <Button {...add} icon="person-add-outline" /> : undefined}
    >
      <FlashList
        data={[...(data ?? [])].sort(byName)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        refreshing={isRefreshing}
        onRefresh={refresh}
        renderItem={({ item: relation }) => (
          <RelationCard
            relation={relation}
            ideaCount={ideaCounts.get(relation.id) ?? 0}
            onEdit={() => setEditing({ relation })}
            onShowIdeas={() => showIdeas(relation.id)}
          />
        )}
        ListEmptyComponent={
          data ? (
            <EmptyState
              icon="people-outline"
              title={t('events.relations.emptyTitle')}
              message={t('events.relations.emptyMessage')}
              action={add}
            />
          ) : error ? (
            <ErrorState error={error} onRetry={refresh} />
          ) : (
            <SkeletonRows pictureSize={40} />
          )
        }
      />
      {editing && <RelationSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingTop: space.xs },
});
