import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton(props: Pick<IconButtonProps, 'variant' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    const home = navigation.getState()?.routeNames[0];
    // A screen opened from a link may have nothing beneath it.
    if (navigation.canGoBack()) navigation.goBack();
    else if (home) navigation.dispatch(StackActions.replace(home));
  }

  return <IconButton {...props} icon="arrow-back" label={t('common.back')} onPress={goBack} />;
}
