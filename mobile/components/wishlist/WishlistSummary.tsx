import type { Link } from '@gift-discovery/domain/api/invites';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/ui/AvatarStack';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';
import { joinNames } from '@/utils/joinNames';

interface WishlistSummaryProps {
  count: number;
  link: Link | undefined;
}

function audience(t: TFunction, names: string[] | undefined): string {
  if (!names) return t('wishlist.notShared');
  if (names.length === 0) return t('wishlist.linkActive');
  return t('wishlist.sharedWith', { names: joinNames(t, names) });
}

/** How many wishes there are, and who can see them. */
export function WishlistSummary({ count, link }: WishlistSummaryProps): ReactNode {
  const { t } = useTranslation();
  const names = link?.members.map(({ name }) => name);
  return (
    <View style={styles.line}>
      <View aria-hidden>
        {names?.length ? (
          <AvatarStack names={names} />
        ) : (
          <Icon name={link ? 'link-outline' : 'lock-closed-outline'} size={16} color="faint" />
        )}
      </View>
      <Text variant="label" color="supporting" style={styles.words}>
        {`${t('wishlist.count', { count })} · ${audience(t, names)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
