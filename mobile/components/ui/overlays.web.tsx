import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlays';

export { Fragment as OverlayHost } from 'react';

/** The browser's Modal traps the focus, gives it back afterwards and closes on Escape. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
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
