import { useState, type ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends Omit<SheetFrameProps, 'onCloseAttempt'> {
  /** Holds unsaved input, so closing asks first. */
  dirty?: boolean;
}

/** A bottom sheet as tall as its content, which is mounted only while it is open. */
export function Sheet({ dirty, ...frame }: SheetProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SheetFrame {...frame} onCloseAttempt={dirty ? () => setAsking(true) : undefined} />
      <DiscardSheet
        open={asking && frame.open}
        onKeep={() => setAsking(false)}
        onDiscard={() => {
          setAsking(false);
          frame.onClose();
        }}
      />
    </>
  );
}
