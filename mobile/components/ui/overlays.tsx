import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export { PortalProvider as OverlayHost } from '@gorhom/portal';
export { Fragment as TopLayer } from 'react';

export interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the app with a dialog. It is not a Modal, since iOS presents only one of those at a time
 * and a sheet may hold a picker, open the share panel or hand over to another sheet.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onRequestClose}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
