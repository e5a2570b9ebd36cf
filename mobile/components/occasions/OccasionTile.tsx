import { type Occasion, occasionTraits } from '@gift-discovery/domain/occasions';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/theme/palettes';

interface OccasionTileProps {
  occasion: Occasion;
  size?: number;
  /** Replaces the occasion's own tint. */
  tone?: Tone;
}

export function OccasionTile({ occasion, size, tone }: OccasionTileProps): ReactNode {
  const { icon, tint } = occasionTraits[occasion];
  return (
    <IconTile icon={tone === 'solid' ? icon : `${icon}-outline`} tone={tone ?? tint} size={size} />
  );
}
