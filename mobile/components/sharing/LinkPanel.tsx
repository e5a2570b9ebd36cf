import type { Link } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLinkSharing } from '@/hooks/sharing/useLinkSharing';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { QrCode } from './QrCode';

/** The three ways to hand a link over: copy it, share it, or have it scanned. */
export function LinkPanel({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copy, share } = useLinkSharing(link);

  return (
    <View style={styles.panel}>
      <View style={styles.address}>
        <Icon name="link-outline" size={18} color="faint" />
        <Text selectable variant="label" numberOfLines={1} style={styles.url}>
          {link.url}
        </Text>
        <Button
          compact
          variant="inverse"
          icon="copy-outline"
          label={t('sharing.invite.copy')}
          onPress={copy}
        />
      </View>
      <Button icon="share-outline" label={t('sharing.invite.share')} onPress={share} />
      <View style={styles.code}>
        <QrCode text={link.url} label={t('sharing.invite.qr')} />
        <View style={styles.words}>
          <Text variant="subheading">{t('sharing.invite.qrTitle')}</Text>
          <Text variant="label" color="supporting">
            {t('sharing.invite.qrHint')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.md },
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  url: { flex: 1 },
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.well,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: space.xs },
}));
