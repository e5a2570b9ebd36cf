import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton(props: Pick<IconButtonProps, 'variant' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      {...props}
      icon="arrow-back"
      label={t('common.back')}
      onPress={() =>
        navigation.canGoBack()
          ? navigation.goBack()
          : navigation.reset({ routes: [{ name: 'Tabs' }] })
      }
    />
  );
}
