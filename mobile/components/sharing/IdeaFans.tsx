import type { Entry } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/ui/AvatarStack';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';
import { joinNames } from '@/utils/joinNames';

import { giftStyles } from './GiftCard';

/** Who likes an idea, on one line: their initials, then the strongest thing to say of it. */
export function IdeaFans({ idea }: { idea: Entry }): ReactNode {
  const { t } = useTranslation();
  const myName = useAppSelector((state) => selectUser(state)?.name ?? '');
  const { likedBy, likedByAll, myLike, top } = idea;
  const mine = myLike ? likedBy.indexOf(myName) : -1;
  const others = likedBy.filter((_name, index) => index !== mine);
  const names = joinNames(t, myLike ? [t('sharing.names.you'), ...others] : others);
  const sentence = t('sharing.ideas.likedBy', { names });
  // Beside "everyone likes it", only the badge's star says that this is a top idea.
  const spoken = likedByAll && top ? `${sentence}. ${t('sharing.ideas.top')}` : sentence;

  return (
    <View style={giftStyles.badges}>
      <View accessible role="img" aria-label={spoken}>
        <View aria-hidden>
          <AvatarStack names={likedBy} />
        </View>
      </View>
      {likedByAll || top ? (
        <Badge
          tone={likedByAll ? 'brand' : 'amber'}
          icon={top ? 'star' : 'heart'}
          label={t(likedByAll ? 'sharing.ideas.everyone' : 'sharing.ideas.top')}
        />
      ) : (
        <Text aria-hidden variant="caption" color="supporting" style={styles.names}>
          {sentence}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ names: { flexGrow: 1, flexShrink: 1, flexBasis: 90 } });
