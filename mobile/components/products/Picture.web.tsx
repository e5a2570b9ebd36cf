import type { ReactNode } from 'react';

import type { PictureProps } from './Picture';

const filling = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

/** In a browser expo-image renders twice more as a picture arrives, which may be during a drag. */
export function Picture({ url, onError }: PictureProps): ReactNode {
  return <img key={url} src={url} alt="" decoding="async" onError={onError} style={filling} />;
}
