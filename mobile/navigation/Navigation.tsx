import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayHost } from '@/components/ui/overlays';
import { Toasts } from '@/components/ui/Toasts';
import { useTheme } from '@/theme/useTheme';

import { linking } from './linking';

interface NavigationProps {
  children: ReactNode;
  /** Takes the place of the link that the app was opened with. */
  initialState?: InitialState;
}

export function Navigation({ children, initialState }: NavigationProps): ReactNode {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const navigator = useNavigationContainerRef();
  const [stacked, setStacked] = useState(false);
  const follow = (): void => setStacked((navigator.getRootState()?.index ?? 0) > 0);

  return (
    <NavigationContainer
      ref={navigator}
      onReady={follow}
      onStateChange={follow}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
      }}
    >
      <OverlayHost>{children}</OverlayHost>
      <Toasts clearBackButton={stacked} />
    </NavigationContainer>
  );
}
