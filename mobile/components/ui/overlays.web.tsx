import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlays';

export { Fragment as OverlayHost } from 'react';

const openOverlays: ((covered: boolean) => void)[] = [];

function useIsCovered(): boolean {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    openOverlays.at(-1)?.(true);
    openOverlays.push(setCovered);
    return () => {
      openOverlays.splice(openOverlays.indexOf(setCovered), 1);
      openOverlays.at(-1)?.(false);
    };
  }, []);
  return covered;
}

/** The browser's Modal traps the focus, gives it back afterwards and closes on Escape. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const covered = useIsCovered();
  return (
    <Modal transparent aria-hidden={covered} aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

/** Above any Modal. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000 }}>{children}</div>,
    document.body,
  );
}
