import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export { Fragment as TopLayer } from 'react';

export interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** The ids of the open overlays, from the lowest up. Screen readers meet only the last. */
const OpenOverlays = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const open = useState<string[]>([]);
  return (
    <OpenOverlays value={open}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={open[0].length > 0} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </PortalProvider>
    </OpenOverlays>
  );
}

/**
 * Covers the app with a dialog. It is not a Modal, since iOS presents only one of those at a time
 * and a sheet may hold a picker, open the share panel or hand over to another sheet.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [open, setOpen] = useContext(OpenOverlays);
  const id = useId();
  const onTop = open.at(-1) === id;

  // A sheet rises only for its own fields: a keyboard left open by another would cover it.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (onTop) onRequestClose();
      return onTop;
    });
    return () => subscription.remove();
  }, [onRequestClose, onTop]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            collapsable={false}
            aria-hidden={!onTop}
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
