import type { SharedList } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventHeader } from '@/components/events/EventHeader';
import { Avatar } from '@/components/ui/Avatar';
import { BannerHeader } from '@/components/ui/BannerHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';
import { ownerPhrase } from '@/utils/eventWording';

interface SharedBannerProps {
  list: SharedList;
  onLeave: () => void;
}

export function SharedBanner({ list, onLeave }: SharedBannerProps): ReactNode {
  const { t } = useTranslation();
  const { event, ownerName, items } = list;
  const leave = (
    <IconButton
      variant="onBrand"
      icon="exit-outline"
      label={t('sharing.list.leave')}
      onPress={onLeave}
    />
  );
  if (event) return <EventHeader event={event} ownerName={ownerName} trailing={leave} />;

  return (
    <BannerHeader trailing={leave}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {t('sharing.list.title', { owner: ownerPhrase(t, ownerName) })}
          </Text>
          <Text variant="label">
            {`${t('wishlist.count', { count: items.length })} · ${t('sharing.list.sharedWithYou')}`}
          </Text>
        </View>
        <Avatar name={ownerName} size={52} tone="accent" />
      </View>
    </BannerHeader>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xs },
  words: { flex: 1 },
});
