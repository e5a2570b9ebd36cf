import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useSupport } from '@/hooks/account/useSupport';
import { space } from '@/theme/metrics';

/** Opens the mail composer. The address can be copied, for those who have no mail app. */
export function SupportRow({ subject }: { subject?: string }): ReactNode {
  const { t } = useTranslation();
  const { address, write, copyAddress } = useSupport();
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          icon="mail-outline"
          title={t('settings.support.contact')}
          subtitle={address}
          trailing={false}
          onPress={() => write(subject ?? t('settings.support.mailSubject'))}
        />
      </View>
      <IconButton
        variant="ghost"
        icon="copy-outline"
        label={t('settings.support.copy')}
        onPress={copyAddress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs },
  main: { flex: 1, marginRight: -space.md },
});
